import {
  GEOMETRY_KINDS_BY_TYPE,
  OBJECT_TYPES,
  type ObjectType,
} from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermissions } from '../../store';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { createStyles } from './NewObjectSheet.styles';
import { ObjectTypeTile } from './ObjectTypeTile';

function isPointType(type: ObjectType): boolean {
  return GEOMETRY_KINDS_BY_TYPE[type][0] === 'point';
}

const SECTIONS = [
  { key: 'areas', types: OBJECT_TYPES.filter((type) => !isPointType(type)) },
  { key: 'points', types: OBJECT_TYPES.filter(isPointType) },
] as const;

interface NewObjectSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Asks which type to draw, then opens the drawing screen. */
export function NewObjectSheet({
  isOpen,
  onClose,
}: NewObjectSheetProps): ReactElement {
  const { t } = useTranslation('drawing');
  const styles = useStyles(createStyles);
  const router = useRouter();
  const { can } = usePermissions();
  const checkPermission = usePermissionGuard();
  // A field role would otherwise scroll past locked tiles for each record.
  const canDrawAreas = SECTIONS[0].types.some((type) => can(type, 'c'));
  const sections = canDrawAreas ? SECTIONS : [...SECTIONS].reverse();

  function openDrawing(type?: ObjectType): void {
    if (type && !checkPermission([type], 'c')) return;
    onClose();
    router.push({ pathname: '/draw', params: type ? { type } : {} });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('picker.title')}>
      {sections.map(({ key, types }) => (
        <View key={key} style={styles.section}>
          <Text variant="label">{t(`picker.${key}`)}</Text>
          <View style={styles.grid}>
            {types.map((type) => (
              <ObjectTypeTile
                key={type}
                type={type}
                isLocked={!can(type, 'c')}
                onPress={() => openDrawing(type)}
              />
            ))}
          </View>
        </View>
      ))}
      <Button
        variant="outline"
        icon="mci:ruler"
        label={t('picker.measure')}
        onPress={() => openDrawing()}
      />
    </Sheet>
  );
}
