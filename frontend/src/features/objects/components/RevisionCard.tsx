import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  FieldChanges,
  ListRow,
  MiniMap,
  Text,
  type IconName,
} from '../../../components';
import { useFormat } from '../../../locales';
import type { RevisionEntry, RevisionEvent } from '../lib/revisionEntries';

const EVENT_ICONS: Record<RevisionEvent, IconName> = {
  created: 'add',
  edited: 'create-outline',
  deleted: 'trash-outline',
  archived: 'archive-outline',
  restored: 'arrow-undo-outline',
};

interface RevisionCardProps {
  entry: RevisionEntry;
  authorName: string;
  /** Absent when this version cannot be restored. */
  onRestore?: () => unknown;
}

export function RevisionCard({
  entry,
  authorName,
  onRestore,
}: RevisionCardProps): ReactElement {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { object, base, event, hasGeometryChanged, isCurrent, isLosing } =
    entry;

  return (
    <Card testID="revision">
      <ListRow
        icon={EVENT_ICONS[event]}
        title={t(`event.${event}`, { author: authorName })}
        subtitle={format.dateTime(object.updatedAt)}
        trailing={
          (isCurrent || isLosing) && (
            <View>
              <Badge
                tone={isLosing ? 'warning' : 'success'}
                label={t(isLosing ? 'conflict' : 'current')}
              />
            </View>
          )
        }
      />
      {isLosing && (
        <Text variant="caption" color="warning">
          {t('conflictMessage')}
        </Text>
      )}
      {base && <FieldChanges before={base} after={object} />}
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
    </Card>
  );
}
