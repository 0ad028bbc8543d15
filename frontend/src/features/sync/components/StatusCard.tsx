import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  KeyValueRow,
  ListRow,
  useSyncSummary,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useTheme } from '../../../theme';

export function StatusCard(): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { colors } = useTheme();
  const { status, icon, color } = useSyncSummary();
  const situation = status.kind === 'error' ? status.reason : status.kind;

  return (
    <Card testID="sync-status-card">
      <ListRow
        icon={icon}
        iconTint={
          status.kind === 'offline' || color !== 'textMuted'
            ? colors[color]
            : undefined
        }
        title={t(`situation.${situation}.title`)}
        subtitle={t(`situation.${situation}.message`)}
      />
      <Divider />
      <KeyValueRow
        label={t('lastSync')}
        value={
          status.lastSyncedAt
            ? format.dateTime(status.lastSyncedAt)
            : t('never')
        }
      />
      <KeyValueRow
        label={t('pending.label')}
        value={format.number(status.pendingCount)}
      />
      {status.kind === 'syncing' && status.downloadedCount !== null && (
        <KeyValueRow
          label={t('received')}
          value={format.number(status.downloadedCount)}
        />
      )}
    </Card>
  );
}
