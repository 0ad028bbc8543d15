import type { BuiltinRoleKey } from '../vocabulary';
import {
  createPermissionMatrix,
  type PermissionMatrix,
  type PermissionSubject,
} from './permission-matrix';

function createFieldMatrix(
  hiddenSubjects: PermissionSubject[],
): PermissionMatrix {
  const recordedSubjects: PermissionSubject[] = [
    'calamity',
    'boundaryStone',
    'huntingFacility',
    'habitatTree',
    'valuableTimber',
    'marker',
  ];
  return createPermissionMatrix((subject, action) => {
    if (hiddenSubjects.includes(subject) || action === 'd') {
      return false;
    }
    if (subject === 'workflow') {
      return action !== 'c';
    }
    return action === 'r' || recordedSubjects.includes(subject);
  });
}

export const BUILTIN_ROLE_PERMISSIONS: Record<
  BuiltinRoleKey,
  PermissionMatrix
> = {
  administrator: createPermissionMatrix(() => true),
  forester: createPermissionMatrix(() => true),
  fieldWorker: createFieldMatrix(['parcel', 'contract']),
  contractor: createFieldMatrix([
    'parcel',
    'contract',
    'huntingFacility',
    'valuableTimber',
  ]),
};
