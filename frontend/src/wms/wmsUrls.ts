import {
  WMS_VERSIONS,
  wmsUrlSchema,
  type WmsLayer,
  type WmsVersion,
} from '@standbook/domain';

export const WEB_MERCATOR = 'EPSG:3857';

/** The app sets these. Any other parameter, such as `map` or a key, belongs to the service. */
const WMS_PARAMETERS = new Set([
  'BBOX',
  'CRS',
  'EXCEPTIONS',
  'FORMAT',
  'HEIGHT',
  'LAYER',
  'LAYERS',
  'REQUEST',
  'SERVICE',
  'SRS',
  'STYLE',
  'STYLES',
  'TRANSPARENT',
  'VERSION',
  'WIDTH',
]);

export interface WmsAddress {
  url: string;
  version: WmsVersion;
}

export interface PastedAddress extends WmsAddress {
  /** The first layer that a GetMap address names, or empty. */
  layerName: string;
}

export type WmsSource = WmsAddress &
  Pick<WmsLayer, 'layerName' | 'style' | 'imageFormat'>;

export function findWmsVersion(text: string): WmsVersion | undefined {
  return WMS_VERSIONS.find((version) => version === text);
}

/** Keeps the service's own parameters as they were encoded, since a key may be signed. */
function buildUrl(url: string, parameters: string[]): string {
  const [base = '', ...query] = (new URL(url).href.split('#')[0] ?? '').split(
    '?',
  );
  const ownParameters = query
    .join('?')
    .split('&')
    .filter((parameter) => {
      const [name = ''] = parameter.split('=');
      return name !== '' && !WMS_PARAMETERS.has(name.toUpperCase());
    });
  const allParameters = [...ownParameters, ...parameters];
  return allParameters.length > 0 ? `${base}?${allParameters.join('&')}` : base;
}

function getParameter(url: string, name: string): string {
  const entries = [...new URL(url).searchParams];
  return entries.find(([key]) => key.toUpperCase() === name)?.[1] ?? '';
}

/** Accepts a bare, GetCapabilities or GetMap address. Returns null for any other text. */
export function parseWmsAddress(text: string): PastedAddress | null {
  // An address copied from XML or HTML source has its ampersands escaped.
  const address = text.trim().replaceAll('&amp;', '&');
  const url = /^[a-z]+:\/\//i.test(address) ? address : `https://${address}`;
  const hasValidHost = /^https?:\/\/[^\s/?#]+([/?#]|$)/i.test(url);
  if (!hasValidHost || !wmsUrlSchema.safeParse(url).success) return null;
  return {
    url: buildUrl(url, []),
    version: findWmsVersion(getParameter(url, 'VERSION')) ?? '1.3.0',
    layerName: getParameter(url, 'LAYERS').split(',')[0] ?? '',
  };
}

export function getHostName(url: string): string {
  return new URL(url).hostname;
}

/** A server that lacks `version` answers with one that it has. */
export function buildCapabilitiesUrl({ url, version }: WmsAddress): string {
  return buildUrl(url, [
    'SERVICE=WMS',
    'REQUEST=GetCapabilities',
    `VERSION=${version}`,
  ]);
}

/** The GetMap address, with the unencoded placeholders of `MapTileLayer`. */
export function buildTileUrlTemplate(source: WmsSource): string {
  return buildUrl(source.url, [
    'SERVICE=WMS',
    'REQUEST=GetMap',
    `VERSION=${source.version}`,
    `LAYERS=${encodeURIComponent(source.layerName)}`,
    `STYLES=${encodeURIComponent(source.style)}`,
    `FORMAT=${encodeURIComponent(source.imageFormat)}`,
    'TRANSPARENT=TRUE',
    `${source.version === '1.3.0' ? 'CRS' : 'SRS'}=${WEB_MERCATOR}`,
    'BBOX={minX},{minY},{maxX},{maxY}',
    'WIDTH={width}',
    'HEIGHT={height}',
  ]);
}
