import {
  compareSortKeys,
  DomainError,
  EXPORT_PAGE_SIZE,
  getGeometryKind,
  loadExportFeatures,
  splitIntoPages,
  type ExportFeature,
  type GeometryKind,
  type MemberActor,
} from '@standbook/domain';
import type { Executor } from '../database/database';
import { createDocumentReader } from '../documents/documents.repository';
import { listExportEntries, type ExportEntry } from './exports.repository';

const ENTRY_PAGE_SIZE = 1000;

/** The objects of one export. Only their ids stay in memory. */
export interface ExportSource {
  companyId: string;
  /** The kinds that occur. */
  kinds: GeometryKind[];
  /** In the order of the names; by default of all kinds. */
  readFeatures(kinds?: GeometryKind[]): AsyncGenerator<ExportFeature>;
}

function getKind({ geometryType }: ExportEntry): GeometryKind {
  return getGeometryKind({ type: geometryType });
}

async function* readFeatures(
  executor: Executor,
  companyId: string,
  objectIds: string[],
): AsyncGenerator<ExportFeature> {
  const reader = createDocumentReader(executor, companyId);
  for (const ids of splitIntoPages(objectIds, EXPORT_PAGE_SIZE)) {
    yield* await loadExportFeatures(reader, ids);
  }
}

/** Throws unless `actor` may read all of `objectIds`, so that a file is never silently incomplete. */
export async function openExportSource(
  executor: Executor,
  access: { companyId: string; actor: MemberActor },
  objectIds: string[],
): Promise<ExportSource> {
  const { companyId } = access;
  const entries: ExportEntry[] = [];
  for (const ids of splitIntoPages([...new Set(objectIds)], ENTRY_PAGE_SIZE)) {
    const page = await listExportEntries(executor, access, ids);
    if (page.length < ids.length) {
      throw new DomainError('EXPORT_OBJECTS_MISSING');
    }
    entries.push(...page);
  }
  entries.sort(compareSortKeys);
  const allKinds = [...new Set(entries.map(getKind))];
  return {
    companyId,
    kinds: allKinds,
    readFeatures: (kinds = allKinds) =>
      readFeatures(
        executor,
        companyId,
        entries
          .filter((entry) => kinds.includes(getKind(entry)))
          .map(({ id }) => id),
      ),
  };
}
