import type { ObjectType } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getObjectIcon, useStyles, useTheme } from '../../theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './NewObjectSheet.styles';

interface ObjectTypeTileProps {
  type: ObjectType;
  /** Shows a lock. The tile stays pressable, so that it can explain the denial. */
  isLocked: boolean;
  onPress: () => void;
}

export function ObjectTypeTile({
  type,
  isLocked,
  onPress,
}: ObjectTypeTileProps): ReactElement {
  const { t } = useTranslation('terms');
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const label = t(`objectType.${type}`);

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.wideTile]}
    >
      <IconTile
        icon={getObjectIcon(type)}
        tint={isLocked ? theme.colors.textMuted : theme.objectIconColors[type]}
        size={44}
      />
      <Text
        variant="captionStrong"
        align="center"
        color={isLocked ? 'textMuted' : 'text'}
      >
        {label}
      </Text>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={14} color="textMuted" />
        </View>
      )}
    </Touchable>
  );
}
