import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { useFormat } from '../../../locales';
import { useCollapsedList } from '../hooks/useCollapsedList';
import type { LicenceOverview } from '../lib/loadLicenceOverview';

export function NoticesCard({
  notices,
}: Pick<LicenceOverview, 'notices'>): ReactElement {
  const { t } = useTranslation('licence');
  const format = useFormat();
  const { visibleItems, expandButton } = useCollapsedList(notices);

  return (
    <Card variant="list" label={t('notices.title')} testID="licence-notices">
      {visibleItems.map(({ id, kind, activeHa, createdAt }) => (
        <ListRow
          key={id}
          icon={kind === 'increase' ? 'trending-up' : 'trending-down'}
          title={t(`notices.${kind}`)}
          subtitle={format.dateTime(createdAt)}
          value={format.hectares(activeHa)}
        />
      ))}
      {expandButton}
      {notices.length === 0 && (
        <ListRow
          icon="mail-outline"
          title={t('notices.none')}
          subtitle={t('notices.noneHint')}
        />
      )}
    </Card>
  );
}
