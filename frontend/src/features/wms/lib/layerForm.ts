import {
  createSearchKey,
  LIMITS,
  wmsLayerSchema,
  type WmsLayer,
} from '@standbook/domain';
import type { z } from 'zod';

import type { OfferedLayer, WmsCapabilities, WmsSource } from '../../../wms';

export const layerFormSchema = wmsLayerSchema
  .pick({ title: true, style: true, opacity: true, visible: true })
  .required();

export type LayerFormValues = z.output<typeof layerFormSchema>;

type NewLayerContent = WmsSource &
  LayerFormValues &
  Pick<WmsLayer, 'attribution' | 'minZoom'>;

export function describeNewLayer(
  url: string,
  { version, imageFormat }: WmsCapabilities,
  layer: OfferedLayer,
): NewLayerContent {
  const style =
    layer.styles.find(({ isInherited }) => !isInherited) ?? layer.styles[0];
  return {
    url,
    version,
    imageFormat,
    layerName: layer.name,
    title: layer.title.slice(0, LIMITS.nameLength),
    attribution: layer.attribution.slice(0, LIMITS.shortTextLength),
    minZoom: layer.minZoom,
    style: style?.name ?? '',
    opacity: 100,
    visible: true,
  };
}

/** The layers that contain every word of `searchText`, whatever the case and accents. */
export function searchLayers(
  layers: OfferedLayer[],
  searchText: string,
): OfferedLayer[] {
  const words = createSearchKey(searchText).split(' ').filter(Boolean);
  if (words.length === 0) return layers;
  return layers.filter(({ name, title, groupTitle }) => {
    const searchKey = createSearchKey(`${title} ${name} ${groupTitle}`);
    return words.every((word) => searchKey.includes(word));
  });
}
