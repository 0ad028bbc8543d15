import { checkChangeSet, createMemoryReader } from '../changes';
import type { AnyDocument, DocumentDraft } from '../documents';
import type { Actor } from '../permissions';
import {
  buildActor,
  buildChangeSet,
  buildStoredDocument,
  TEST_COMPANY_ID,
  TEST_OPERATION_ID,
  TEST_REGION_ID,
} from './builders';

export const TEST_REGION = buildStoredDocument({
  entity: 'region',
  id: TEST_REGION_ID,
  operationId: TEST_OPERATION_ID,
  name: 'North range',
});

interface CheckOptions {
  actor?: Actor;
  /** Stored in addition to `TEST_REGION`. */
  storedDocuments?: AnyDocument[];
}

/** Runs all checks on `drafts` and returns the documents that would be stored. */
export async function checkDrafts(
  drafts: DocumentDraft[],
  { actor = buildActor(), storedDocuments = [] }: CheckOptions = {},
): Promise<AnyDocument[]> {
  const changes = await checkChangeSet(buildChangeSet(drafts), {
    companyId: TEST_COMPANY_ID,
    actor,
    reader: createMemoryReader([TEST_REGION, ...storedDocuments]),
  });
  return changes.map(({ next }) => next);
}
