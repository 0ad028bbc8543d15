import {
  escapeHtml,
  getPaths,
  OBJECT_COLUMNS,
  type ExportFeature,
  type GeometryKind,
  type Position,
} from '@standbook/domain';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { ExportSource } from './export-source';

/** GDAL's namespace, whose extensions QGIS shows as columns. */
const EXTENSION_NAMESPACE = 'http://osgeo.org/gdal';
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;
/** GPX requires waypoints before tracks. */
const KINDS_IN_SCHEMA_ORDER: GeometryKind[][] = [['point'], ['line', 'area']];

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
function renderFeature(feature: ExportFeature): string {
  const { geometry } = feature;
  const properties = renderProperties(feature);
  return geometry.type === 'Point'
    ? `<wpt ${renderCoordinates(geometry.coordinates)}>${properties}</wpt>\n`
    : `<trk>${properties}${getPaths(geometry).map(renderSegment).join('')}</trk>\n`;
}

export function writeGpx(
  filePath: string,
  source: ExportSource,
): Promise<void> {
  async function* renderDocument(): AsyncGenerator<string> {
    yield '<?xml version="1.0" encoding="UTF-8"?>\n';
    yield `<gpx version="1.1" creator="Standbook" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ogr="${EXTENSION_NAMESPACE}">\n`;
    for (const kinds of KINDS_IN_SCHEMA_ORDER) {
      for await (const feature of source.readFeatures(kinds)) {
        yield renderFeature(feature);
      }
    }
    yield '</gpx>\n';
  }
  return pipeline(renderDocument, createWriteStream(filePath));
}
