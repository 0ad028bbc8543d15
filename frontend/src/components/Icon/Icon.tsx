import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../../theme';

const MATERIAL_PREFIX = 'mci:';

type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;
type PrefixedMaterialName = `${typeof MATERIAL_PREFIX}${MaterialName}`;

/** An Ionicons name, or a MaterialCommunityIcons name with the prefix `mci:`. */
export type IconName = keyof typeof Ionicons.glyphMap | PrefixedMaterialName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value from the theme, such as an object type's; overrides `color`. */
  tint?: string;
}

function isMaterialName(name: IconName): name is PrefixedMaterialName {
  return name.startsWith(MATERIAL_PREFIX);
}

/** A decorative icon; the control around it carries the accessible label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
  tint,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const iconProps = { size, color: tint ?? colors[color], 'aria-hidden': true };

  if (!isMaterialName(name)) return <Ionicons name={name} {...iconProps} />;
  const glyphName = name.slice(MATERIAL_PREFIX.length) as MaterialName;
  return <MaterialCommunityIcons name={glyphName} {...iconProps} />;
}
