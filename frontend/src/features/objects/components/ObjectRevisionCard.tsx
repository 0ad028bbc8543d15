import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldChanges,
  MiniMap,
  RevisionCard,
  Text,
  useFieldChanges,
  type IconName,
} from '../../../components';
import type { RevisionEntry, RevisionEvent } from '../lib/revisionEntries';

const EVENT_ICONS: Record<RevisionEvent, IconName> = {
  created: 'add',
  edited: 'create-outline',
  deleted: 'trash-outline',
  archived: 'archive-outline',
  restored: 'arrow-undo-outline',
};

interface ObjectRevisionCardProps {
  entry: RevisionEntry;
  authorName: string;
  /** Absent when this version cannot be restored. */
  onRestore?: () => unknown;
}

export function ObjectRevisionCard({
  entry: { object, base, event, hasGeometryChanged, isCurrent, isLosing },
  authorName,
  onRestore,
}: ObjectRevisionCardProps): ReactElement {
  const { t } = useTranslation('history');
  const listChanges = useFieldChanges();

  return (
    <RevisionCard
      icon={EVENT_ICONS[event]}
      title={t(`event.${event}`, { author: authorName })}
      updatedAt={object.updatedAt}
      isCurrent={isCurrent}
      isLosing={isLosing}
    >
      {base && <FieldChanges changes={listChanges(base, object)} />}
      {base && hasGeometryChanged && (
        <>
          <MiniMap object={object} previousGeometry={base.geometry} />
          <Text variant="caption" color="textMuted">
            {t('previousOutline')}
          </Text>
        </>
      )}
      {onRestore && (
        <Button variant="outline" label={t('restore')} onPress={onRestore} />
      )}
    </RevisionCard>
  );
}
