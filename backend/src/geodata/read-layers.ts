import {
  DomainError,
  type ReadOptions,
  type SourceFeature,
  type SourceLayer,
} from '@standbook/domain';
import { getFeatureFilePath, writeJsonLines } from './feature-files';
import { LayerSummary } from './readers/layer-summary';
import { normaliseGeometry } from './readers/normalise-geometry';
import {
  QuestionError,
  type Question,
  type RawLayer,
  type ReadContext,
  type Reader,
  type SourceFile,
} from './readers/raw-layer';
import { readCsv } from './readers/read-csv';
import {
  getStem,
  readGeoPackage,
  readShapefile,
  SHAPEFILE_SIDECAR_EXTENSIONS,
} from './readers/read-gdal-formats';
import { readGeoJson } from './readers/read-geojson';
import { readGpx } from './readers/read-gpx';
import { readKml } from './readers/read-kml';
import {
  checkFeatureCount,
  getExtension,
  unpackArchives,
} from './readers/source-files';

export interface ReadLayersInput extends ReadOptions {
  files: SourceFile[];
  /** Receives one feature file per layer. */
  outputDirectory: string;
  /** The caller removes it, because the worker may be killed. */
  scratchDirectory: string;
}

export type ReadLayersResult =
  Question | { status: 'ready'; layers: SourceLayer[] };

const READERS: Record<string, Reader> = {
  '.shp': readShapefile,
  '.gpkg': readGeoPackage,
  '.geojson': readGeoJson,
  '.kml': readKml,
  '.gpx': readGpx,
};

/** Beside a geodata file, these are usually its documentation. */
const FALLBACK_READERS: Record<string, Reader> = {
  '.json': readGeoJson,
  '.csv': readCsv,
  '.tsv': readCsv,
  '.txt': readCsv,
};

function selectReadable(
  files: SourceFile[],
  readers: Record<string, Reader>,
): [SourceFile, Reader][] {
  return files.flatMap((file) => {
    const reader = readers[getExtension(file.name)];
    return reader ? [[file, reader]] : [];
  });
}

function listDatasets(files: SourceFile[]): [SourceFile, Reader][] {
  const datasets = selectReadable(files, READERS);
  if (datasets.length > 0) return datasets;
  const sidecar = files.find(({ name }) =>
    SHAPEFILE_SIDECAR_EXTENSIONS.includes(getExtension(name)),
  );
  const fallbacks = selectReadable(files, FALLBACK_READERS);
  if (fallbacks.length > 0) return fallbacks;
  throw sidecar
    ? new DomainError('IMPORT_FILE_MISSING', {
        fileName: `${getStem(sidecar)}.shp`,
      })
    : new DomainError('IMPORT_FORMAT_UNSUPPORTED');
}

async function writeLayer(
  rawLayer: RawLayer,
  filePath: string,
): Promise<SourceLayer | null> {
  const summary = new LayerSummary();
  async function* createFeatures(): AsyncGenerator<SourceFeature> {
    for await (const { properties, geometry } of rawLayer.features) {
      for (const part of normaliseGeometry(geometry)) {
        yield { values: summary.addFeature(properties, part), geometry: part };
      }
    }
  }
  await writeJsonLines(filePath, createFeatures());
  return summary.toLayer(rawLayer);
}

async function writeLayers(
  context: ReadContext,
  outputDirectory: string,
): Promise<SourceLayer[]> {
  const layers: SourceLayer[] = [];
  for (const [file, read] of listDatasets(context.files)) {
    for (const rawLayer of await read(file, context)) {
      const filePath = getFeatureFilePath(outputDirectory, layers.length);
      const layer = await writeLayer(rawLayer, filePath);
      if (layer) layers.push(layer);
      checkFeatureCount(
        layers.reduce((sum, { featureCount }) => sum + featureCount, 0),
      );
    }
  }
  if (layers.length === 0) throw new DomainError('IMPORT_EMPTY');
  return layers;
}

/** Reads uploaded files into WGS 84 feature files, or returns what the user must answer first. */
export async function readLayers(
  input: ReadLayersInput,
): Promise<ReadLayersResult> {
  const extensions = [
    ...Object.keys({ ...READERS, ...FALLBACK_READERS }),
    ...SHAPEFILE_SIDECAR_EXTENSIONS,
  ];
  const files = await unpackArchives(
    input.files,
    extensions,
    input.scratchDirectory,
  );
  try {
    const layers = await writeLayers(
      { ...input, files },
      input.outputDirectory,
    );
    return { status: 'ready', layers };
  } catch (error) {
    if (error instanceof QuestionError) return error.question;
    throw error;
  }
}
