import { routeContext } from '@standbook/frontend/src/routeContext';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openPath, renameRegion, setUpApp, waitForSyncStatus } from './support';

const app = setUpApp();

/** Lists the path of every route file behind the session gate. */
function listSignedInPaths(parameterValue: string): string[] {
  return routeContext
    .keys()
    .filter((key) => key.startsWith('./(app)/') && !key.endsWith('_layout.tsx'))
    .map((key) =>
      key
        .replace(/^\.|\/\(\w+\)|(index)?\.tsx$/g, '')
        .replace(/\[\w+\]/g, parameterValue),
    );
}

describe('without a connection', () => {
  it('syncs with no tap when the connection returns after a restart', async () => {
    const device = await app.openDevice(app.company.administrator);
    app.setOnline(false);
    await renameRegion('East range');
    await device.restart();
    await waitForSyncStatus('offline');

    app.setOnline(true);

    await waitForSyncStatus('synced');
    expect(await app.company.pullDocuments('region')).toMatchObject([
      { name: 'East range' },
    ]);
  });

  it('keeps the session and the unsent work on every screen', async () => {
    const [stand] = await app.company.addObjects([{ name: '12 a' }]);
    const device = await app.openDevice(app.company.administrator);
    app.setOnline(false);
    await renameRegion('East range');
    await device.restart();
    await waitForSyncStatus('offline');

    for (const path of listSignedInPaths(stand.id)) {
      openPath(path);
      await waitFor(() =>
        expect(screen.queryAllByText('Loading…')).toHaveLength(0),
      );
      act(() => router.dismissTo('/'));
    }

    expect(await screen.findByLabelText('Map of East range')).toBeOnTheScreen();
    expect(screen.getByText(/1 change waiting/)).toBeOnTheScreen();
  });
});
