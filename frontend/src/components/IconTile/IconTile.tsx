import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity, useStyles, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { createStyles } from './IconTile.styles';

interface IconTileProps {
  icon: IconName;
  /** A `#rrggbb` value from the theme, such as `theme.objectIconColors[type]`. */
  tint?: string;
  size?: number;
}

export function IconTile({
  icon,
  tint,
  size = 40,
}: IconTileProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const color = tint ?? theme.colors.primary;
  const appearance = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: applyOpacity(color, theme.opacity.tint),
  };

  return (
    <View style={[styles.tile, appearance]}>
      <Icon name={icon} tint={color} size={Math.round(size * 0.55)} />
    </View>
  );
}
