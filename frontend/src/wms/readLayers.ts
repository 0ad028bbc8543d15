import {
  EQUATOR_LENGTH_M,
  MAX_ZOOM,
  TILE_SIZE,
  wmsUrlSchema,
  type Bounds,
} from '@standbook/domain';

import { WEB_MERCATOR } from './wmsUrls';
import {
  getAttribute,
  getText,
  listElements,
  type XmlElement,
} from './xmlDocument';

/** The pixel size from which WMS 1.3.0 derives a scale. */
const STANDARD_PIXEL_SIZE_M = 0.00028;

export interface OfferedStyle {
  name: string;
  title: string;
  legendUrl: string | null;
  isInherited: boolean;
}

/** What a layer passes on to the layers inside it. */
interface InheritedProperties {
  /** The ancestors' styles first. */
  styles: OfferedStyle[];
  supportsWebMercator: boolean;
  attribution: string;
  bounds: Bounds | null;
  minZoom: number;
  maxZoom: number;
}

export interface OfferedLayer extends InheritedProperties {
  name: string;
  title: string;
  description: string;
  /** The title of the enclosing layer, or empty. */
  groupTitle: string;
}

function readStyle(element: XmlElement): OfferedStyle {
  const name = getText(element, 'Name');
  const [resource] = listElements(element, 'LegendURL', 'OnlineResource');
  return {
    name,
    title: getText(element, 'Title') || name,
    legendUrl:
      wmsUrlSchema.safeParse(getAttribute(resource, 'href')).data ?? null,
    isInherited: false,
  };
}

function readStyles(
  element: XmlElement,
  parentStyles: OfferedStyle[],
): OfferedStyle[] {
  const styles = [
    ...parentStyles.map((style) => ({ ...style, isInherited: true })),
    ...listElements(element, 'Style').map(readStyle),
  ].filter(({ name }) => name !== '');
  return [...new Map(styles.map((style) => [style.name, style])).values()];
}

/** WMS 1.1.0 lists several codes in one element. */
function listsWebMercator(element: XmlElement): boolean {
  return [...listElements(element, 'CRS'), ...listElements(element, 'SRS')]
    .flatMap((crs) => getText(crs).toUpperCase().split(' '))
    .includes(WEB_MERCATOR);
}

function readBounds(element: XmlElement): Bounds | null {
  const [box] = listElements(element, 'EX_GeographicBoundingBox');
  const [legacyBox] = listElements(element, 'LatLonBoundingBox');
  const readEdge = (name: string, legacyName: string): number =>
    parseFloat(getText(box, name) || getAttribute(legacyBox, legacyName));
  const west = readEdge('westBoundLongitude', 'minx');
  const south = readEdge('southBoundLatitude', 'miny');
  const east = readEdge('eastBoundLongitude', 'maxx');
  const north = readEdge('northBoundLatitude', 'maxy');
  return west < east && south < north ? [west, south, east, north] : null;
}

/** WMS 1.3.0 gives a scale denominator; 1.1 gives the ground length of a pixel's diagonal. */
function readZoomLimit(
  element: XmlElement,
  denominatorName: string,
  hintName: string,
): number | null {
  const [hint] = listElements(element, 'ScaleHint');
  const metersPerPixel =
    Number(getText(element, denominatorName)) * STANDARD_PIXEL_SIZE_M ||
    Number(getAttribute(hint, hintName)) / Math.SQRT2;
  if (!(metersPerPixel > 0)) return null;
  const zoom = Math.log2(EQUATOR_LENGTH_M / TILE_SIZE / metersPerPixel);
  return Math.min(Math.max(zoom, 0), MAX_ZOOM);
}

function readLayerTree(
  element: XmlElement,
  parent: InheritedProperties & { title: string },
): OfferedLayer[] {
  const name = getText(element, 'Name');
  const layer: OfferedLayer = {
    name,
    title: getText(element, 'Title') || name,
    description: getText(element, 'Abstract'),
    groupTitle: parent.title,
    styles: readStyles(element, parent.styles),
    supportsWebMercator:
      parent.supportsWebMercator || listsWebMercator(element),
    attribution: getText(element, 'Attribution', 'Title') || parent.attribution,
    bounds: readBounds(element) ?? parent.bounds,
    minZoom:
      readZoomLimit(element, 'MaxScaleDenominator', 'max') ?? parent.minZoom,
    maxZoom:
      readZoomLimit(element, 'MinScaleDenominator', 'min') ?? parent.maxZoom,
  };
  const descendants = listElements(element, 'Layer').flatMap((child) =>
    readLayerTree(child, layer),
  );
  return name === '' ? descendants : [layer, ...descendants];
}

/** The layers that can be requested, which are those with a name, in document order. */
export function readLayers(
  rootLayers: XmlElement[],
  defaultAttribution: string,
): OfferedLayer[] {
  return rootLayers.flatMap((element) =>
    readLayerTree(element, {
      title: '',
      styles: [],
      supportsWebMercator: false,
      attribution: defaultAttribution,
      bounds: null,
      minZoom: 0,
      maxZoom: MAX_ZOOM,
    }),
  );
}
