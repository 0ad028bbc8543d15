import {
  escapeHtml,
  getPaths,
  OBJECT_COLUMNS,
  type ExportFeature,
  type Position,
} from '@standbook/domain';

/** GDAL's namespace, whose extensions QGIS shows as columns. */
const EXTENSION_NAMESPACE = 'http://osgeo.org/gdal';
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;

function escapeXml(value: unknown): string {
  return escapeHtml(String(value).replace(NON_XML_CHARACTERS, ''));
}

function renderCoordinates([longitude, latitude]: Position): string {
  return `lat="${latitude}" lon="${longitude}"`;
}

function renderProperties({ properties }: ExportFeature): string {
  const { [OBJECT_COLUMNS.name]: name, ...columns } = properties;
  const extensions = Object.entries(columns).map(
    ([column, value]) => `<ogr:${column}>${escapeXml(value)}</ogr:${column}>`,
  );
  return `<name>${escapeXml(name)}</name><extensions>${extensions.join('')}</extensions>`;
}

function renderSegment(path: Position[]): string {
  const points = path.map(
    (position) => `<trkpt ${renderCoordinates(position)}/>`,
  );
  return `<trkseg>${points.join('')}</trkseg>`;
}

/** GPX has no areas, so each ring becomes a closed segment of a track. */
export function serialiseGpx(features: ExportFeature[]): string {
  const waypoints: string[] = [];
  const tracks: string[] = [];
  for (const feature of features) {
    const { geometry } = feature;
    const properties = renderProperties(feature);
    if (geometry.type === 'Point') {
      const coordinates = renderCoordinates(geometry.coordinates);
      waypoints.push(`<wpt ${coordinates}>${properties}</wpt>`);
    } else {
      const segments = getPaths(geometry).map(renderSegment);
      tracks.push(`<trk>${properties}${segments.join('')}</trk>`);
    }
  }
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Standbook" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ogr="${EXTENSION_NAMESPACE}">`,
    ...waypoints,
    ...tracks,
    '</gpx>',
  ].join('\n');
}
