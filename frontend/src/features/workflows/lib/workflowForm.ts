import {
  workflowSchema,
  type Workflow,
  type WorkflowType,
} from '@standbook/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export type WorkflowFields = Pick<
  Workflow,
  'type' | 'mode' | 'objectIds' | 'status' | 'dueDate' | 'notes' | 'assigneeId'
>;

export type WorkflowFormValues = Omit<WorkflowFields, 'type'> & {
  type: WorkflowType | null;
};

export function createFormSchema(
  t: TFunction<['workflows', 'terms', 'common']>,
): z.ZodType<WorkflowFields, WorkflowFormValues> {
  const { type, mode, objectIds, status, dueDate, notes, assigneeId } =
    workflowSchema.shape;
  return z.object({
    type: type.nullable().pipe(z.enum(type.options, t('form.typeRequired'))),
    mode,
    objectIds: z
      .array(z.string())
      .min(1, t('form.targetsRequired'))
      .pipe(objectIds),
    status: status.unwrap(),
    dueDate: dueDate.unwrap(),
    notes: notes.unwrap(),
    assigneeId: assigneeId.unwrap(),
  });
}

export function getNewFormValues(
  objectIds: string[],
  type: WorkflowType | null,
): WorkflowFormValues {
  return {
    type,
    mode: 'collective',
    objectIds,
    status: 'planned',
    dueDate: null,
    notes: '',
    assigneeId: null,
  };
}

export function getFormValues(workflow: Workflow): WorkflowFormValues {
  const { type, mode, objectIds, status, dueDate, notes, assigneeId } =
    workflow;
  return { type, mode, objectIds, status, dueDate, notes, assigneeId };
}
