import {
  createPermissionMatrix,
  type PermissionSubject,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { Demo } from '../demo';

const READABLE_SUBJECTS: PermissionSubject[] = [
  'stand',
  'otherArea',
  'forestTrack',
];
const WRITABLE_SUBJECTS: PermissionSubject[] = ['huntingFacility', 'marker'];

export async function seedRoles({ company }: Demo): Promise<void> {
  await company.push([
    {
      entity: 'role',
      id: randomUUID(),
      name: 'Hunting tenant',
      perms: createPermissionMatrix(
        (subject, action) =>
          WRITABLE_SUBJECTS.includes(subject) ||
          (action === 'r' && READABLE_SUBJECTS.includes(subject)),
      ),
    },
  ]);
}
