import type { DraftOf } from '../documents';

type WorkflowDraft = DraftOf<'workflow'>;

/** One workflow for all targets in collective mode, otherwise one for each target. */
export function createWorkflowDrafts(
  fields: Omit<WorkflowDraft, 'entity' | 'id'>,
  createId: () => string,
): WorkflowDraft[] {
  const targetIds = [...new Set(fields.objectIds)];
  const isCollective = fields.mode === 'collective' && targetIds.length > 1;
  const groups = isCollective ? [targetIds] : targetIds.map((id) => [id]);
  return groups.map((objectIds) => ({
    ...fields,
    entity: 'workflow',
    id: createId(),
    mode: isCollective ? 'collective' : 'individual',
    objectIds,
  }));
}
