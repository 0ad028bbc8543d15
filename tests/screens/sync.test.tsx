import { screen, waitFor } from '@testing-library/react-native';
import { listRegionNames } from '../e2e/support/sync-scenarios';
import {
  fillField,
  openPath,
  pressButton,
  setUpApp,
  type TestDevice,
} from './support';

const app = setUpApp();

async function openRejectedRename(): Promise<TestDevice> {
  const device = await app.openDevice(app.company.administrator);
  app.server.setFaults({ isRefusing: true });
  await pressButton('Open menu');
  await pressButton('Rename region');
  await fillField('Region name', 'Upper range');
  await pressButton('Save');
  openPath('/sync');
  await screen.findByTestId('rejected-item');
  app.server.setFaults({ isRefusing: false });
  return device;
}

describe('a rejected change', () => {
  it('is sent again with the corrected name', async () => {
    await openRejectedRename();

    await pressButton('Correct');
    await fillField('Name', 'High range');
    await pressButton('Save and send again');

    await screen.findByText('Everything is synced');
    expect(await listRegionNames(app.company)).toEqual(['High range']);
  });

  it('is discarded after a confirmation that names it', async () => {
    await openRejectedRename();

    await pressButton('Discard');
    await screen.findByText('Discard your change to Upper range?');
    await pressButton('Discard');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  it('is exported with its content', async () => {
    const { services } = await openRejectedRename();

    await pressButton('More actions');
    await pressButton(/^Export unsent work/);

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toHaveLength(1),
    );
    expect(
      new TextDecoder().decode(services.shareSheet.sharedFiles[0]?.bytes),
    ).toContain('Upper range');
  });
});

describe('an edit that lost a conflict', () => {
  it('is compared with the current object', async () => {
    const [stand] = await app.company.addObjects([
      { type: 'stand', name: 'Stand 33 b' },
    ]);
    await app.openDevice(app.company.administrator, {
      path: `/objects/${stand.id}`,
    });
    app.setOnline(false);
    await pressButton('More actions');
    await pressButton('Rename');
    await fillField('Name', 'Beech slope');
    await pressButton('Save');
    openPath('/sync');
    await screen.findByTestId('pending-items');
    app.server.setFaults({ isOffline: false });
    await app.company.push([{ ...stand, name: 'Fir slope' }]);
    app.setOnline(true);

    await pressButton('Compare');

    expect(await screen.findByLabelText('Fir slope')).toHaveTextContent(
      /NameYoursBeech slopeCurrentFir slope/,
    );
  });
});
