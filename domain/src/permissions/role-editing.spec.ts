import { createPermissionMatrix } from './permission-matrix';
import { togglePermission } from './role-editing';

const NO_PERMISSIONS = createPermissionMatrix(() => false);
const ALL_PERMISSIONS = createPermissionMatrix(() => true);

it('grants read together with a write permission', () => {
  const { marker } = togglePermission(NO_PERMISSIONS, 'marker', 'u');

  expect(marker).toEqual({ c: false, r: true, u: true, d: false });
});

it('revokes the whole row together with read', () => {
  const { marker } = togglePermission(ALL_PERMISSIONS, 'marker', 'r');

  expect(marker).toEqual({ c: false, r: false, u: false, d: false });
});

it('revokes a write permission alone', () => {
  const { marker } = togglePermission(ALL_PERMISSIONS, 'marker', 'd');

  expect(marker).toEqual({ c: true, r: true, u: true, d: false });
});
