import type { Bounds, MapSize, WmsLayer } from '@standbook/domain';
import { useTranslation } from 'react-i18next';

import type { PdfContext } from '../../pdf';
import { useServices } from '../../platform';
import {
  selectLayerSettings,
  selectIsOffline,
  useAppSelector,
  useVisibleWmsLayers,
} from '../../store';
import { useTheme } from '../../theme';
import {
  buildGetMapUrl,
  fetchImage,
  formatAttribution,
  WmsError,
} from '../../wms';
import { useComposeImages } from '../ImageCompositor';
import { showToast } from '../Toast';

/** About 190 dpi, and within the 2,048 pixels to which many servers limit an image. */
const PRINT_SCALE = 2;

interface LayerImage {
  layer: WmsLayer;
  dataUri: string;
  opacity: number;
}

/** Returns a factory of `loadBackground` for one document. A layer that fails is left out of it. */
export function useCreateBackgroundLoader(): () => PdfContext['loadBackground'] {
  const { t } = useTranslation('wms');
  const { colors } = useTheme();
  const { crashReporter } = useServices();
  const composeImages = useComposeImages();
  const visibleLayers = useVisibleWmsLayers();
  const isEnabled = useAppSelector(
    (state) =>
      selectLayerSettings(state).printsWmsLayers && !selectIsOffline(state),
  );

  return () => {
    const remainingLayers = new Set(isEnabled ? visibleLayers : []);

    function omitLayers(layers: WmsLayer[], error: unknown): void {
      if (!(error instanceof WmsError)) crashReporter.reportError(error);
      for (const layer of layers) remainingLayers.delete(layer);
      const title = layers.map((layer) => layer.title).join(', ');
      showToast({ message: t('map.omittedFromPdf', { title }) });
    }

    async function loadImages(
      bounds: Bounds,
      size: MapSize,
    ): Promise<LayerImage[]> {
      const images = await Promise.all(
        [...remainingLayers].map(async (layer) => {
          try {
            const dataUri = await fetchImage(
              buildGetMapUrl(layer, bounds, size),
            );
            return [{ layer, dataUri, opacity: layer.opacity / 100 }];
          } catch (error) {
            omitLayers([layer], error);
            return [];
          }
        }),
      );
      return images.flat();
    }

    return async (bounds, { width, height }) => {
      const size = { width: width * PRINT_SCALE, height: height * PRINT_SCALE };
      const images = await loadImages(bounds, size);
      if (images.length === 0) return null;
      const layers = images.map(({ layer }) => layer);
      try {
        const backgroundColor = colors.paper;
        return {
          dataUri: await composeImages({ images, size, backgroundColor }),
          attribution: formatAttribution(layers),
        };
      } catch (error) {
        omitLayers(layers, error);
        return null;
      }
    };
  };
}
