import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconButton, ObjectRow, Text } from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { useRestrictions } from '../../../store';
import { useStyles } from '../../../theme';
import type { Targets } from '../hooks/useTargets';
import { createStyles } from './TargetsCard.styles';

interface TargetsCardProps {
  targets: Targets;
  onRemove?: (objectId: string) => void;
  /** The card's last row. */
  action?: ReactNode;
}

export function TargetsCard({
  targets: { list, showMore },
  onRemove,
  action,
}: TargetsCardProps): ReactElement | null {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const router = useRouter();
  const restrictions = useRestrictions(
    list?.objects.map(({ id }) => id) ?? null,
  );
  if (!list) return null;

  return (
    <Card
      variant="list"
      label={t('field.targets')}
      accessory={
        <Text variant="label">
          {format.number(list.visibleIds.length + list.hiddenCount)}
        </Text>
      }
    >
      {list.objects.map((object) => (
        <View key={object.id} style={styles.row}>
          <ObjectRow
            object={object}
            isRestricted={restrictions?.[object.id] !== undefined}
            onPress={() => router.push(`/objects/${object.id}`)}
            style={styles.object}
          />
          {onRemove && (
            <IconButton
              variant="plain"
              icon="close"
              color="textMuted"
              label={t('form.removeTarget', { name: object.name })}
              onPress={() => onRemove(object.id)}
            />
          )}
        </View>
      ))}
      {list.visibleIds.length > list.objects.length && (
        <Button variant="text" label={t('showMore')} onPress={showMore} />
      )}
      {list.hiddenCount > 0 && (
        <Text variant="caption" color="textMuted" style={styles.hiddenCount}>
          {t('hiddenTargets', toCountOptions(format, list.hiddenCount))}
        </Text>
      )}
      {action}
    </Card>
  );
}
