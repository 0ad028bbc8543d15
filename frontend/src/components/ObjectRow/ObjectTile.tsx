import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { getObjectIcon, useTheme } from '../../theme';
import { IconTile } from '../IconTile';

interface ObjectTileProps {
  object: Pick<GeoObject, 'type' | 'attrs'>;
  size?: number;
}

export function ObjectTile({
  object: { type, attrs },
  size,
}: ObjectTileProps): ReactElement {
  const { objectIconColors } = useTheme();
  const icon = getObjectIcon(type, 'kind' in attrs ? attrs.kind : null);

  return <IconTile icon={icon} tint={objectIconColors[type]} size={size} />;
}
