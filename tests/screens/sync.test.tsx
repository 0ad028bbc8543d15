import { act, screen, waitFor } from '@testing-library/react-native';
import { listRegionNames } from '../e2e/support/sync-scenarios';
import {
  fillField,
  openPath,
  pressButton,
  renameRegion,
  setUpApp,
  takePhoto,
  type TestDevice,
} from './support';

const app = setUpApp();

async function openRejectedRename(): Promise<TestDevice> {
  const device = await app.openDevice(app.company.administrator);
  app.server.setFaults({ isRefusing: true });
  await renameRegion('Upper range');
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

describe('a rejected calamity with a photo', () => {
  async function openCorrection(): Promise<TestDevice> {
    const device = await app.openDevice(app.company.administrator, {
      path: '/draw?type=calamity',
    });
    app.server.setFaults({ isRefusing: true });
    await screen.findByRole('button', { name: 'My position' });
    act(() => device.services.map.tapPosition([11, 48]));
    await pressButton('Save');
    await fillField('Estimated volume', '40');
    await takePhoto(device);
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Save and next');
    await screen.findByText(/Calamity 1 saved|Your role cannot do this/);
    openPath('/sync');
    await pressButton('Correct');
    await screen.findByText('What you saved');
    app.server.setFaults({ isRefusing: false });
    return device;
  }

  it('is sent again whole, with a corrected detail', async () => {
    await openCorrection();

    await pressButton(/^Calamity 1/);
    await fillField('Notes', 'Across the road');
    await pressButton('Save and send again');

    await screen.findByText('Everything is synced');
    const calamity = await app.company.getObject('Calamity 1');
    expect(calamity.attrs).toMatchObject({
      estimatedVolumeM3: 40,
      notes: 'Across the road',
    });
    expect(await app.company.pullDocuments('photo')).toMatchObject([
      { objectId: calamity.id },
    ]);
  });

  it('lets the user share its photo', async () => {
    const { services } = await openCorrection();

    await pressButton(/^Photo/);
    await pressButton('Share');

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toMatchObject([
        { mimeType: 'image/jpeg' },
      ]),
    );
  });
});

describe('the sync banner', () => {
  it('shows the time of the last sync while changes wait offline', async () => {
    await app.openDevice(app.company.administrator);
    app.setOnline(false);

    await renameRegion('Upper range');

    await waitFor(() =>
      expect(
        screen.getByTestId('sync-banner', { includeHiddenElements: true }),
      ).toHaveTextContent(/Offline · 1 change waitinglast synced \d\d:\d\d/),
    );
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
