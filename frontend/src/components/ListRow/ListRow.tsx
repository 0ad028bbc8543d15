import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './ListRow.styles';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  iconTint?: string;
  /** Shown in the place of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  /** A badge or control at the end of the row; it is outside the pressable area. */
  trailing?: ReactNode;
  isLocked?: boolean;
  hasChevron?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTint,
  leading,
  value,
  trailing,
  isLocked = false,
  hasChevron = false,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {icon ? <IconTile icon={icon} tint={iconTint} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {isLocked && <Icon name="lock-closed" size={14} color="warning" />}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? <Text variant="bodyStrong">{value}</Text> : null}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </>
  );

  return (
    <View style={[styles.row, style]} testID={testID}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
