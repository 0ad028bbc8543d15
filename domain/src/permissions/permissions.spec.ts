import { buildActor } from '../testing';
import {
  createPermissionMatrix,
  PERMISSION_SUBJECTS,
} from './permission-matrix';
import { hasPermission, listReadableSubjects } from './permissions';

it('derives read from any other permission', () => {
  const perms = createPermissionMatrix(
    (subject, action) => subject === 'marker' && action === 'u',
  );

  expect(listReadableSubjects({ builtinKey: null, perms })).toEqual(['marker']);
});

it.each([
  ['forester', 'r', []],
  ['fieldWorker', 'r', ['parcel', 'contract']],
  [
    'contractor',
    'r',
    ['parcel', 'valuableTimber', 'huntingFacility', 'contract'],
  ],
  [
    'fieldWorker',
    'u',
    [
      'stand',
      'subArea',
      'otherArea',
      'parcel',
      'fellingSite',
      'forestTrack',
      'contract',
    ],
  ],
  [
    'fieldWorker',
    'c',
    [
      'stand',
      'subArea',
      'otherArea',
      'parcel',
      'fellingSite',
      'forestTrack',
      'workflow',
      'contract',
    ],
  ],
  ['fieldWorker', 'd', PERMISSION_SUBJECTS],
] as const)(
  'denies the built-in role %s action %s on %j',
  (builtinKey, action, expectedSubjects) => {
    const { role } = buildActor(builtinKey);

    const deniedSubjects = PERMISSION_SUBJECTS.filter(
      (subject) => !hasPermission(role, subject, action),
    );

    expect(deniedSubjects).toEqual(expectedSubjects);
  },
);
