import { z } from 'zod';
import { LIMITS } from '../limits';
import { WORKFLOW_STATUSES, WORKFLOW_TYPES } from '../vocabulary';
import {
  dateSchema,
  idSchema,
  longTextSchema,
  regionScopedShape,
} from './field-schemas';

export const workflowSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('workflow'),
  type: z.enum(WORKFLOW_TYPES),
  mode: z.enum(['collective', 'individual']),
  objectIds: z.array(idSchema).min(1).max(LIMITS.workflowTargetCount),
  status: z.enum(WORKFLOW_STATUSES).default('planned'),
  dueDate: dateSchema.nullable().default(null),
  notes: longTextSchema.default(''),
  /** A member id, so that invited people can be assigned too. */
  assigneeId: idSchema.nullable().default(null),
});
