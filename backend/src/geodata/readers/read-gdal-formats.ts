import { DomainError } from '@standbook/domain';
import { copyFile, mkdtemp, open } from 'node:fs/promises';
import path from 'node:path';
import { GPX_ELEMENT_BY_LAYER, readExtensionTexts } from './gpx-extensions';
import type {
  RawFeature,
  RawLayer,
  ReadContext,
  SourceFile,
} from './raw-layer';
import { readGdalDataset } from './read-gdal-dataset';
import { createDamagedError, getBaseName, getExtension } from './source-files';

const REQUIRED_SIDECAR_EXTENSIONS = ['.dbf', '.shx'];
export const SHAPEFILE_SIDECAR_EXTENSIONS = [
  ...REQUIRED_SIDECAR_EXTENSIONS,
  '.prj',
  '.cpg',
];

const HEADER_BYTES = 32;

/** The size that a file of each kind declares in its header. */
const DECLARED_SIZE_READERS: Record<string, (header: Buffer) => number> = {
  '.shp': (header) => header.readUInt32BE(24) * 2,
  '.shx': (header) => header.readUInt32BE(24) * 2,
  '.dbf': (header) =>
    header.readUInt16LE(8) + header.readUInt32LE(4) * header.readUInt16LE(10),
  '.gpkg': (header) => header.readUInt16BE(16) * header.readUInt32BE(28),
};

/** GDAL would read a truncated file as features without geometries. */
async function checkFileSize(file: SourceFile): Promise<void> {
  const getDeclaredSize = DECLARED_SIZE_READERS[getExtension(file.name)];
  if (!getDeclaredSize) return;
  const handle = await open(file.path);
  try {
    const { size } = await handle.stat();
    const { buffer } = await handle.read(Buffer.alloc(HEADER_BYTES));
    if (size < Math.max(HEADER_BYTES, getDeclaredSize(buffer))) {
      throw createDamagedError(file);
    }
  } finally {
    await handle.close();
  }
}

/** Copies the files of one dataset under neutral names into the only directory that GDAL sees. */
async function stageDataset(
  file: SourceFile,
  sidecars: SourceFile[],
  { scratchDirectory }: ReadContext,
): Promise<string> {
  const directory = await mkdtemp(path.join(scratchDirectory, 'dataset-'));
  const getStagedPath = ({ name }: SourceFile): string =>
    path.join(directory, `dataset${getExtension(name)}`);
  for (const member of [file, ...sidecars]) {
    await checkFileSize(member);
    await copyFile(member.path, getStagedPath(member));
  }
  return getStagedPath(file);
}

export function getStem({ name }: SourceFile): string {
  return name.slice(0, -getExtension(name).length);
}

export async function readShapefile(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const sidecars = context.files.filter(
    (other) =>
      getStem(other).toLowerCase() === getStem(file).toLowerCase() &&
      SHAPEFILE_SIDECAR_EXTENSIONS.includes(getExtension(other.name)),
  );
  const missingExtension = REQUIRED_SIDECAR_EXTENSIONS.find(
    (extension) =>
      !sidecars.some(({ name }) => getExtension(name) === extension),
  );
  if (missingExtension) {
    throw new DomainError('IMPORT_FILE_MISSING', {
      fileName: getStem(file) + missingExtension,
    });
  }
  const datasetPath = await stageDataset(file, sidecars, context);
  const openOptions = context.encoding
    ? [`ENCODING=${context.encoding.replace('windows-', 'CP')}`]
    : [];
  const layers = await readGdalDataset(
    { file, datasetPath, openOptions },
    context,
  );
  return layers.map((layer) => ({ ...layer, name: getBaseName(file) }));
}

export async function readGeoPackage(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const datasetPath = await stageDataset(file, [], context);
  return readGdalDataset({ file, datasetPath }, context);
}

/** GDAL prefixes the fields that it reads from, or wrote to, GPX extensions. */
async function* restoreExtensions(
  features: RawLayer['features'],
  extensionTexts: Record<string, string>[] = [],
): AsyncGenerator<RawFeature> {
  let featureIndex = 0;
  for await (const { properties, geometry } of features) {
    const entries = Object.entries(properties)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name.replace(/^ogr_/, ''), value] as const);
    yield {
      properties: {
        ...Object.fromEntries(entries),
        ...extensionTexts[featureIndex++],
      },
      geometry,
    };
  }
}

export async function readGpx(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const datasetPath = await stageDataset(file, [], context);
  const layers = await readGdalDataset(
    { file, datasetPath, layerNames: Object.keys(GPX_ELEMENT_BY_LAYER) },
    context,
  );
  const extensionTexts = await readExtensionTexts(file.path);
  return layers.map(({ name, features }) => ({
    name,
    features: restoreExtensions(features, extensionTexts.get(name)),
  }));
}
