import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormat } from '../../../locales';
import type { QueueItem } from '../../../sync';
import { DocumentRow } from './DocumentRow';

export function QueueItemRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const details = [
    t(`action.${item.action}`, { time: format.recentTime(item.editedAt) }),
  ];
  if (item.documentCount > 1)
    details.push(t('withOthers', { count: item.documentCount - 1 }));

  if (!item.document)
    return (
      <ListRow
        icon="attach-outline"
        title={t('file')}
        subtitle={details.join(' · ')}
      />
    );
  return <DocumentRow content={item.document} details={details} />;
}
