import type { WmsLayer } from '@standbook/domain';
import { useMemo } from 'react';

import type { MapScene } from '../../platform';
import { buildTileUrlTemplate } from '../../wms';

export function useWmsScene(layers: WmsLayer[]): MapScene {
  return useMemo(() => {
    const tileLayers = layers.map((layer) => ({
      urlTemplate: buildTileUrlTemplate(layer),
      opacity: layer.opacity / 100,
    }));
    // The template identifies a tile layer, so only the upper of two equal layers is drawn.
    return {
      tileLayers: tileLayers.filter(
        ({ urlTemplate }, index) =>
          !tileLayers
            .slice(index + 1)
            .some((upperLayer) => upperLayer.urlTemplate === urlTemplate),
      ),
    };
  }, [layers]);
}
