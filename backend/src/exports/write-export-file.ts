import {
  EXPORT_FILE_TYPES,
  getGeometryKind,
  serialiseGeoJson,
  type ExportFeature,
  type ExportFormat,
} from '@standbook/domain';
import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { runGeodataTask } from '../geodata/run-geodata-task';
import { listLongTexts, spreadLongExtraDetails } from './shapefile-columns';
import { serialiseGpx } from './write-gpx';

const LAYER_NAME = 'objects';
const GEOMETRY_KINDS = ['area', 'line', 'point'] as const;

interface ExportLayer {
  name: string;
  features: ExportFeature[];
}

/** Returns the files that ogr2ogr writes for `layers`, by name. */
async function convertLayers(
  layers: ExportLayer[],
  options: string[],
): Promise<Map<string, Buffer>> {
  const directory = await mkdtemp(path.join(tmpdir(), 'standbook-export-'));
  try {
    const outputDirectory = path.join(directory, 'output');
    await mkdir(outputDirectory);
    const conversions = [];
    for (const { name, features } of layers) {
      const inputPath = path.join(directory, `${name}.geojson`);
      await writeFile(inputPath, serialiseGeoJson(features));
      conversions.push({
        inputPath,
        // Otherwise a name such as "12:30" would become a time.
        openOptions: ['DATE_AS_STRING=YES'],
        outputDirectory,
        outputName: name,
        options,
      });
    }
    await runGeodataTask('convertFiles', conversions);
    const files = new Map<string, Buffer>();
    for (const name of await readdir(outputDirectory)) {
      files.set(name, await readFile(path.join(outputDirectory, name)));
    }
    return files;
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

async function writeSingleLayer(
  features: ExportFeature[],
  driver: string,
  extension: string,
): Promise<Buffer> {
  const fileName = `${LAYER_NAME}.${extension}`;
  const files = await convertLayers(
    [{ name: LAYER_NAME, features }],
    ['-f', driver],
  );
  const file = files.get(fileName);
  if (!file) throw new Error(`The ${driver} driver did not write ${fileName}`);
  return file;
}

/** A Shapefile holds one kind of geometry, so the ZIP file has up to three. */
async function writeShapefiles(features: ExportFeature[]): Promise<Buffer> {
  const rows = features.map(spreadLongExtraDetails);
  const layers = GEOMETRY_KINDS.map((kind) => ({
    name: `${kind}s`,
    features: rows.filter(({ geometry }) => getGeometryKind(geometry) === kind),
  })).filter((layer) => layer.features.length > 0);
  const files = await convertLayers(layers, [
    ...['-f', 'ESRI Shapefile'],
    ...['-lco', 'ENCODING=UTF-8'],
  ]);
  const longTexts = listLongTexts(rows);
  if (longTexts !== '') files.set('long-texts.md', Buffer.from(longTexts));

  const zipFile = new ZipFile();
  for (const [name, bytes] of files) zipFile.addBuffer(bytes, name);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export async function writeExportFile(
  format: ExportFormat,
  features: ExportFeature[],
): Promise<Buffer> {
  const { extension } = EXPORT_FILE_TYPES[format];
  switch (format) {
    case 'geopackage':
      return writeSingleLayer(features, 'GPKG', extension);
    case 'kml':
      return writeSingleLayer(features, 'KML', extension);
    case 'shapefile':
      return writeShapefiles(features);
    case 'geojson':
      return Buffer.from(serialiseGeoJson(features));
    case 'gpx':
      return Buffer.from(serialiseGpx(features));
  }
}
