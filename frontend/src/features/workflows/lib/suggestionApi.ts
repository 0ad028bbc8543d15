import {
  isEntity,
  suggestWorkflowType,
  type WorkflowType,
} from '@standbook/domain';

import {
  createDocumentReader,
  findRestrictions,
  getDocuments,
  type DatabaseReader,
} from '../../../database';
import { localApi } from '../../../store';

/** Bounds the geometries that are loaded before the editor opens. */
const MAX_TARGET_COUNT = 50;

async function findSuggestedType(
  reader: DatabaseReader,
  objectIds: string[],
): Promise<WorkflowType | null> {
  if (objectIds.length > MAX_TARGET_COUNT) return null;
  const targets = (await getDocuments(reader, objectIds)).filter((document) =>
    isEntity(document, 'geoObject'),
  );
  const restrictions = await findRestrictions(reader, targets);
  if (!targets[0] || Object.keys(restrictions).length > 0) return null;
  return suggestWorkflowType(
    createDocumentReader(reader, targets[0].companyId),
    targets,
  );
}

export const { useFindSuggestedTypeQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    findSuggestedType: build.query<WorkflowType | null, string[]>({
      query: (objectIds) => (reader) => findSuggestedType(reader, objectIds),
    }),
  }),
});
