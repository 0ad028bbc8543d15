import {
  GEOMETRY_KINDS_BY_TYPE,
  OBJECT_TYPES,
  type ObjectType,
  type PermissionAction,
  type PermissionSubject,
} from '@standbook/domain';

function isAlwaysArea(type: ObjectType): boolean {
  return GEOMETRY_KINDS_BY_TYPE[type].every((kind) => kind === 'area');
}

/** Short enough that a group's column headings stay on screen with its rows. */
export const PERMISSION_GROUPS: {
  key: 'areas' | 'points' | 'work';
  subjects: PermissionSubject[];
}[] = [
  { key: 'areas', subjects: OBJECT_TYPES.filter(isAlwaysArea) },
  {
    key: 'points',
    subjects: OBJECT_TYPES.filter((type) => !isAlwaysArea(type)),
  },
  { key: 'work', subjects: ['workflow', 'contract'] },
];

/** Read comes first, because every other action implies it. */
export const PERMISSION_COLUMNS: PermissionAction[] = ['r', 'c', 'u', 'd'];
