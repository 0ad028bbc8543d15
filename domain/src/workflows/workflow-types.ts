import type { WorkflowType } from '../vocabulary';

const TYPES_ALLOWED_WHEN_RESTRICTED: readonly WorkflowType[] = [
  'boundaryCheck',
  'survey',
  'huntingMaintenance',
];

export function isAllowedWhenRestricted(type: WorkflowType): boolean {
  return TYPES_ALLOWED_WHEN_RESTRICTED.includes(type);
}
