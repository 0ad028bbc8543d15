import {
  DomainError,
  type ReadOptions,
  type SourceFeature,
  type SourceLayer,
} from '@standbook/domain';
import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config/config';
import { readFeatureFile } from '../geodata/feature-files';
import type { ReadLayersResult } from '../geodata/read-layers';
import { readSourceFiles } from '../geodata/read-source-files';
import type { SourceFile } from '../geodata/readers/raw-layer';
import type { ImportRecord } from './imports.repository';

const SUMMARY_FILE_NAME = 'layers.json';

export interface OpenedLayer {
  layer: SourceLayer;
  readFeatures(): AsyncIterable<SourceFeature>;
}

/** Inside the media directory, which all server instances share. */
function getImportPath(
  { mediaDirectory }: Config,
  importId: string,
  name = '',
): string {
  return path.join(mediaDirectory, 'imports', importId, name);
}

function getUploadPath(
  config: Config,
  importId: string,
  index: number,
): string {
  return getImportPath(config, importId, `upload-${index}`);
}

export async function storeUploads(
  config: Config,
  importId: string,
  uploads: SourceFile[],
): Promise<void> {
  await mkdir(getImportPath(config, importId), { recursive: true });
  for (const [index, upload] of uploads.entries()) {
    await copyFile(upload.path, getUploadPath(config, importId, index));
  }
}

/** Each reading has its own directory, so it never alters the files of a running import. */
export async function readUploads(
  config: Config,
  { id, companyId, fileNames }: ImportRecord,
  readingId: string,
  options: ReadOptions,
): Promise<ReadLayersResult> {
  const outputDirectory = getImportPath(config, id, readingId);
  await mkdir(outputDirectory);
  const files = fileNames.map((name, index) => ({
    name,
    path: getUploadPath(config, id, index),
  }));
  const result = await readSourceFiles(
    { ...options, files, outputDirectory },
    { companyId },
  );
  if (result.status === 'ready') {
    await writeFile(
      path.join(outputDirectory, SUMMARY_FILE_NAME),
      JSON.stringify(result.layers),
    );
  }
  return result;
}

export async function openLayer(
  config: Config,
  { id, readingId }: ImportRecord,
  layerIndex: number,
): Promise<OpenedLayer> {
  if (readingId === null) throw new DomainError('IMPORT_STATUS_CONFLICT');
  const directory = getImportPath(config, id, readingId);
  const summary = await readFile(
    path.join(directory, SUMMARY_FILE_NAME),
    'utf8',
  );
  const layer = (JSON.parse(summary) as SourceLayer[])[layerIndex];
  if (!layer) throw new DomainError('NOT_FOUND', { layerIndex });
  return { layer, readFeatures: () => readFeatureFile(directory, layerIndex) };
}

export function removeImportFiles(
  config: Config,
  importId: string,
): Promise<void> {
  return rm(getImportPath(config, importId), { recursive: true, force: true });
}
