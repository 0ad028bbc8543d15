import {
  adaptMapping,
  getBoundsCenter,
  isEntity,
  listGeometryKinds,
  measureDistanceM,
  suggestMapping,
  type Language,
  type SourceLayer,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context';
import { findDocument } from '../documents/documents.repository';
import type { CrsSuggestion } from '../geodata/readers/raw-layer';
import { computeSha256 } from '../media/media-storage';
import type { ReadRequestDto, ReadResultDto } from './dto/import.dto';
import { checkStatus, getImportAccess } from './import-access';
import { readUploads } from './import-files';
import { runImportTransaction } from './import-transaction';
import {
  findRememberedMapping,
  updateImport,
  type ImportRecord,
} from './imports.repository';

type MappedLayer = Extract<
  ReadResultDto,
  { status: 'ready' }
>['layers'][number];

/** A system that puts the data this close to the region's objects is the likeliest. */
const NEARBY_DISTANCE_M = 100_000;

export function createLayerSignature(layer: SourceLayer): string {
  const columnNames = layer.columns.map(({ name }) => name).sort();
  return computeSha256(
    JSON.stringify([listGeometryKinds(layer, false), columnNames]),
  );
}

async function addMapping(
  { database }: AppContext,
  companyId: string,
  layer: SourceLayer,
  language: Language,
): Promise<MappedLayer> {
  const signature = createLayerSignature(layer);
  const remembered = await findRememberedMapping(
    database,
    companyId,
    signature,
  );
  const currentYear = new Date().getUTCFullYear();
  const mapping = remembered
    ? { ...adaptMapping(layer, remembered), language }
    : suggestMapping(layer, { language, currentYear });
  return { ...layer, mapping, isMappingRemembered: remembered !== null };
}

async function rankSuggestions(
  { database }: AppContext,
  { companyId, regionId }: ImportRecord,
  suggestions: CrsSuggestion[],
): Promise<CrsSuggestion[]> {
  const region = await findDocument(database, companyId, regionId);
  if (!isEntity(region, 'region') || !region.bbox) return suggestions;
  const center = getBoundsCenter(region.bbox);
  const getRank = ({ position }: CrsSuggestion): number =>
    measureDistanceM(center, position) < NEARBY_DISTANCE_M ? 0 : 1;
  return suggestions.toSorted(
    (first, second) => getRank(first) - getRank(second),
  );
}

/** Returns the layers with a mapping for each, or a question. It can be repeated with other options. */
export async function readImport(
  context: AppContext,
  userId: string,
  importId: string,
  { language, ...options }: ReadRequestDto,
): Promise<ReadResultDto> {
  const { record } = await getImportAccess(context, userId, importId);
  checkStatus(record, ['draft']);
  const readingId = randomUUID();
  const result = await readUploads(context.config, record, readingId, options);
  if (result.status === 'needsEncoding') return result;
  if (result.status === 'needsCrs') {
    const suggestions = await rankSuggestions(
      context,
      record,
      result.suggestions,
    );
    return { ...result, suggestions };
  }

  await runImportTransaction(context, importId, ({ executor }, current) => {
    checkStatus(current, ['draft']);
    return updateImport(executor, { ...current, readingId });
  });
  const layers: MappedLayer[] = [];
  for (const layer of result.layers) {
    layers.push(await addMapping(context, record.companyId, layer, language));
  }
  return { status: 'ready', layers };
}
