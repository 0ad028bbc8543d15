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
import type { sync } from '../../../locales/en/sync';
import type { SyncStatus } from '../../../sync';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './StatusCard.styles';

function getSituation(status: SyncStatus): keyof typeof sync.situation {
  if (status.kind === 'error') return status.reason;
  return status.kind === 'synced' && status.conflictCount > 0
    ? 'conflict'
    : status.kind;
}

export function StatusCard(): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { status, icon, color } = useSyncSummary();
  const situation = getSituation(status);

  return (
    <Card style={styles.card}>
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
            ? format.recentTime(status.lastSyncedAt)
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
