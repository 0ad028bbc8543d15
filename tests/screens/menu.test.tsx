import { screen, waitFor } from '@testing-library/react-native';
import { listRegionNames } from '../e2e/support/sync-scenarios';
import { fillField, pressButton, setUpApp } from './support';

const app = setUpApp();

async function renameRegion(name: string): Promise<void> {
  await pressButton('Open menu');
  await pressButton('Rename region');
  await fillField('Region name', name);
  await pressButton('Save');
}

async function chooseRegionAction(
  regionName: string,
  action: string,
): Promise<void> {
  await pressButton(`Actions for ${regionName}`);
  await pressButton(action);
}

async function openRegionSheet(): Promise<void> {
  await app.openDevice(app.company.administrator);
  await pressButton('Open menu');
  await pressButton('Switch region');
}

describe('side menu', () => {
  it('denies renaming to a forester', async () => {
    await app.openDevice(await app.company.addMember('forester'));
    await pressButton('Open menu');

    await pressButton('Rename company');

    expect(
      await screen.findByText('Your role cannot do this'),
    ).toBeOnTheScreen();
  });

  it('refuses a name of 81 characters', async () => {
    await app.openDevice(app.company.administrator);

    await renameRegion('x'.repeat(81));

    expect(
      await screen.findByText('Use at most 80 characters.'),
    ).toBeOnTheScreen();
  });

  it('says how much is unsent before signing out', async () => {
    await app.openDevice(app.company.administrator);
    app.setOnline(false);
    await renameRegion('Upper range');
    await screen.findByText(/1 change waiting/, {
      includeHiddenElements: true,
    });

    await pressButton('Sign out');

    expect(
      await screen.findByText(/^1 change has not been sent/),
    ).toBeOnTheScreen();
  });

  it('offers no invitation shortcut once the company has a second member', async () => {
    await app.openDevice(app.company.administrator);
    await pressButton('Open menu');
    await screen.findByText('Invite a member');

    await app.company.addMember('forester');

    await waitFor(() =>
      expect(screen.queryByText('Invite a member')).toBeNull(),
    );
  });

  it('removes an empty region', async () => {
    await app.company.addRegion('River woods');
    await openRegionSheet();

    await chooseRegionAction('River woods', 'Remove region');
    await screen.findByText('Remove River woods?');
    await pressButton('Remove region');

    await waitFor(async () =>
      expect(await listRegionNames(app.company)).toEqual(['North range']),
    );
  });

  it('keeps a region that has objects', async () => {
    await app.company.addRegion('River woods');
    await app.company.addObjects([{ type: 'stand' }]);
    await openRegionSheet();

    await chooseRegionAction('North range', 'Remove region');

    expect(
      await screen.findByText(/^North range still has objects/),
    ).toBeOnTheScreen();
  });

  it('removes the download of a region', async () => {
    await app.company.addRegion('River woods');
    await openRegionSheet();
    await chooseRegionAction('River woods', 'Download');
    await waitFor(() =>
      expect(screen.getAllByText('On this device')).toHaveLength(2),
    );

    await chooseRegionAction('River woods', 'Remove download');
    await screen.findByText('Remove River woods from this device?');
    await pressButton('Remove download');

    expect(await screen.findByText('Not on this device')).toBeOnTheScreen();
  });
});
