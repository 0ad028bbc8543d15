import {
  DomainError,
  findDefaultParent,
  isEntity,
  validateGeometry,
  type DocumentDraft,
  type DocumentReader,
  type GeoObject,
  type ImportAccount,
  type ImportedObject,
  type ImportMapping,
  type SkipReason,
} from '@standbook/domain';
import type { FeatureBatch, MatchedFeature } from './feature-batches';
import { createInsertDrafts, createUpdateDrafts } from './feature-drafts';
import { recordSkip, recordWrite } from './import-accounting';
import type { FeatureWrite } from './imports.repository';
import type { ParentIndex } from './parent-index';
import { writeGroups, type DraftWriter } from './write-groups';

export interface BatchContext {
  regionId: string;
  onMatch: ImportMapping['onMatch'];
  reader: DocumentReader;
  write: DraftWriter;
  parentIndex: ParentIndex;
}

type DraftBuilder = (feature: MatchedFeature) => DocumentDraft[] | SkipReason;

async function getObjects(
  reader: DocumentReader,
  ids: string[],
): Promise<GeoObject[]> {
  const documents = ids.length > 0 ? await reader.getDocuments(ids) : [];
  return documents
    .filter((document) => isEntity(document, 'geoObject'))
    .filter(({ deleted }) => !deleted);
}

function getParentCandidates(
  features: MatchedFeature[],
  { reader, parentIndex }: BatchContext,
): Promise<GeoObject[]> {
  const ids = features
    .filter(({ matchId }) => matchId === null)
    .flatMap(({ object }) => parentIndex.listCandidateIds(object.geometry));
  return getObjects(reader, [...new Set(ids)]);
}

function findParentId(
  { type, geometry }: ImportedObject,
  candidates: GeoObject[],
): string | null {
  // Clipping needs a valid outline; the write then rejects an invalid one.
  if (candidates.length === 0 || validateGeometry(geometry)) return null;
  return findDefaultParent({ id: '', type, geometry }, candidates)?.id ?? null;
}

async function createDraftBuilder(
  features: MatchedFeature[],
  context: BatchContext,
): Promise<DraftBuilder> {
  const { reader, regionId, onMatch } = context;
  const matchIds = features.flatMap(({ matchId }) => matchId ?? []);
  const matches = await getObjects(reader, matchIds);
  const landUses =
    matchIds.length > 0 ? await reader.listByOwner('landUse', matchIds) : [];
  const parentCandidates = await getParentCandidates(features, context);

  return ({ object, matchId }) => {
    const current = matches.find(({ id }) => id === matchId);
    if (!current) {
      const parentId = findParentId(object, parentCandidates);
      return createInsertDrafts(object, regionId, parentId);
    }
    if (onMatch === 'skip') return 'alreadyPresent';
    const currentLandUses = landUses.filter(
      ({ parcelId }) => parcelId === matchId,
    );
    const drafts = createUpdateDrafts(object, current, currentLandUses);
    return drafts.length > 0 ? drafts : 'unchanged';
  };
}

/** Writes the features of one batch, adds each to `account`, and returns what was written. */
export async function processBatch(
  { features }: FeatureBatch,
  account: ImportAccount,
  context: BatchContext,
): Promise<FeatureWrite[]> {
  const buildDrafts = await createDraftBuilder(
    features.filter((feature) => 'object' in feature),
    context,
  );
  const pending: (MatchedFeature & { drafts: DocumentDraft[] })[] = [];
  for (const feature of features) {
    if ('reason' in feature) {
      recordSkip(account, feature);
      continue;
    }
    const drafts = buildDrafts(feature);
    if (Array.isArray(drafts)) pending.push({ ...feature, drafts });
    else recordSkip(account, { ...feature, reason: drafts });
  }

  const results = await writeGroups(
    pending.map(({ drafts }) => drafts),
    context.write,
  );
  return pending.flatMap((feature, index) => {
    const result = results[index] ?? [];
    if (result instanceof DomainError) {
      const { code, details } = result;
      recordSkip(
        account,
        { ...feature, reason: 'rejected' },
        { code, details },
      );
      return [];
    }
    recordWrite(account, feature.object, result);
    return [
      result.map(({ baseRev, next: { id, rev } }) => ({ id, rev, baseRev })),
    ];
  });
}
