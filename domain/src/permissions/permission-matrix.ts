import { z } from 'zod';
import { OBJECT_TYPES } from '../vocabulary';

/** The rows of a role's permission matrix. */
export const PERMISSION_SUBJECTS = [
  ...OBJECT_TYPES,
  'workflow',
  'contract',
] as const;
export type PermissionSubject = (typeof PERMISSION_SUBJECTS)[number];

/** Create, read, update and delete. */
export const PERMISSION_ACTIONS = ['c', 'r', 'u', 'd'] as const;
export type PermissionAction = (typeof PERMISSION_ACTIONS)[number];

export const permissionMatrixSchema = z.record(
  z.enum(PERMISSION_SUBJECTS),
  z.record(z.enum(PERMISSION_ACTIONS), z.boolean()),
);
export type PermissionMatrix = z.infer<typeof permissionMatrixSchema>;

export function createPermissionMatrix(
  isAllowed: (subject: PermissionSubject, action: PermissionAction) => boolean,
): PermissionMatrix {
  const rows = PERMISSION_SUBJECTS.map((subject) => [
    subject,
    Object.fromEntries(
      PERMISSION_ACTIONS.map((action) => [action, isAllowed(subject, action)]),
    ),
  ]);
  return permissionMatrixSchema.parse(Object.fromEntries(rows));
}
