import type { ListedObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './ObjectRow.styles';
import { ObjectTile } from './ObjectTile';
import { useObjectText } from './useObjectText';

interface ObjectRowProps {
  object: ListedObject;
  onPress: () => void;
  onLongPress?: () => void;
  isRestricted?: boolean;
  /** True or false turns the row into a checkbox. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ObjectRow({
  object,
  onPress,
  onLongPress,
  isRestricted = false,
  isSelected,
  style,
}: ObjectRowProps): ReactElement {
  const { t } = useTranslation('objects');
  const styles = useStyles(createStyles);
  const { getSummary, getKeyFigure } = useObjectText();
  const keyFigure = getKeyFigure(object);
  const isSelectable = isSelected !== undefined;
  const summary = [
    getSummary(object),
    isRestricted && t('summary.restricted'),
    object.archived && t('summary.archived'),
    object.deleted && t('summary.deleted'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[object.name, keyFigure, summary].filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, style]}
    >
      {isSelectable && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      )}
      <ObjectTile object={object} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {object.name}
          </Text>
          {isRestricted && (
            <Icon name="lock-closed" size={14} color="warning" />
          )}
          {keyFigure !== undefined && (
            <Text variant="bodyStrong" align="right" style={styles.keyFigure}>
              {keyFigure}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}
