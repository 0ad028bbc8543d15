import { createPermissionMatrix, type DraftOf } from '@standbook/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton, setUpApp } from './support';

const app = setUpApp();

async function addReaderRole(): Promise<string> {
  const role: DraftOf<'role'> = {
    entity: 'role',
    id: randomUUID(),
    name: 'Reader',
    perms: createPermissionMatrix((_subject, action) => action === 'r'),
  };
  await app.company.push([role]);
  return role.id;
}

async function waitForServerRole(
  roleId: string,
  expected: object,
): Promise<void> {
  await waitFor(async () => {
    const roles = await app.company.pullDocuments('role');
    expect(roles.find(({ id }) => id === roleId)).toMatchObject(expected);
  });
}

describe('a custom role', () => {
  it('is edited offline and sent later', async () => {
    const roleId = await addReaderRole();
    await app.openDevice(app.company.administrator, {
      path: `/settings/roles/${roleId}/edit`,
    });
    app.setOnline(false);
    fireEvent.press(
      await screen.findByRole('checkbox', { name: 'Marker: Create' }),
    );
    await pressButton('Save');
    await screen.findByText('Reader saved');

    app.setOnline(true);

    await waitForServerRole(roleId, {
      perms: { marker: { c: true, r: true, u: false, d: false } },
    });
  });

  it('is not deleted while a member has it', async () => {
    const roleId = await addReaderRole();
    await app.company.addMember(roleId);
    await app.openDevice(app.company.administrator, {
      path: `/settings/roles/${roleId}`,
    });

    await pressButton('Delete role');

    expect(
      await screen.findByText(/^1 member has this role/),
    ).toBeOnTheScreen();
  });

  it('is deleted once confirmed', async () => {
    const roleId = await addReaderRole();
    await app.openDevice(app.company.administrator, {
      path: `/settings/roles/${roleId}`,
    });

    await pressButton('Delete role');
    await pressButton('Delete');

    await screen.findByText('Your own roles');
    await waitFor(async () => {
      const roles = await app.company.pullDocuments('role');
      expect(
        roles.filter(({ builtin, deleted }) => !builtin && !deleted),
      ).toEqual([]);
    });
  });

  it('cannot be edited by a forester', async () => {
    const roleId = await addReaderRole();

    await app.openDevice(await app.company.addMember('forester'), {
      path: `/settings/roles/${roleId}/edit`,
    });

    expect(
      await screen.findByText('Your role cannot do this'),
    ).toBeOnTheScreen();
  });
});
