import { DomainError } from '@standbook/domain';
import type { RawLayer, ReadContext, SourceFile } from './raw-layer';
import { readGdalDataset } from './read-gdal-dataset';
import { restoreLongTexts } from './restore-long-texts';
import { getBaseName, getExtension } from './source-files';
import { stageDataset } from './stage-dataset';

const REQUIRED_SIDECAR_EXTENSIONS = ['.dbf', '.shx'];
export const SHAPEFILE_SIDECAR_EXTENSIONS = [
  ...REQUIRED_SIDECAR_EXTENSIONS,
  '.prj',
  '.cpg',
];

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
  return layers.map(({ features }) => ({
    name: getBaseName(file),
    features: restoreLongTexts(features, context.files),
  }));
}

export async function readGeoPackage(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const datasetPath = await stageDataset(file, [], context);
  return readGdalDataset({ file, datasetPath }, context);
}
