import type { Position } from '@standbook/domain';
import {
  toPosition,
  toPositions,
} from '@standbook/frontend/src/features/drawing/lib/sketchFixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  openPath,
  pressButton,
  setUpApp,
  submitSignIn,
} from './support';
import type { TestDevice } from './support/TestDevice';

const app = setUpApp();

async function openDrawing(path: string): Promise<TestDevice> {
  const device = await app.openDevice(app.company.administrator, { path });
  await screen.findByRole('button', { name: 'Add point' });
  aimAt(device, toPosition(50, 50));
  return device;
}

function aimAt(device: TestDevice, center: Position): void {
  act(() => device.services.map.setCamera({ center, zoom: 17 }));
}

function tapMap(device: TestDevice, ...offsetsM: Position[]): void {
  for (const position of toPositions(...offsetsM)) {
    act(() => device.services.map.tapPosition(position));
  }
}

async function walkThrough(
  { services: { location } }: TestDevice,
  ...offsetsM: Position[]
): Promise<void> {
  fireEvent.press(await screen.findByRole('switch', { name: 'Walk' }));
  await waitFor(() => expect(location.getWatchModes()).toContain('walk'));
  for (const position of toPositions(...offsetsM)) {
    act(() => location.emitFix(position));
  }
}

function waitForArea(text: string): Promise<void> {
  return waitFor(() =>
    expect(screen.getByTestId('drawing-area')).toHaveTextContent(text),
  );
}

function listMarkerIcons(device: TestDevice): string[] {
  return device.services.map.getScene().markers.map(({ icon }) => icon);
}

describe('drawing', () => {
  it('marks a crossing of the closing edge until a vertex is moved', async () => {
    const device = await openDrawing('/draw?type=stand');
    tapMap(device, [0, 0], [0, 100], [100, 0], [100, 100]);
    await waitFor(() => expect(listMarkerIcons(device)).toHaveLength(4));

    await pressButton('Save');
    expect(await screen.findByText('Outline crosses itself')).toBeOnTheScreen();
    expect(listMarkerIcons(device)).toContain('crossing');

    tapMap(device, [100, 100]);
    aimAt(device, toPosition(50, -50));
    await pressButton('Move here');
    await waitForArea('0.75 ha');
    expect(screen.queryByText('Outline crosses itself')).toBeNull();
    expect(listMarkerIcons(device)).not.toContain('crossing');
  });

  it('keeps adding vertices after one is touched by accident', async () => {
    const device = await openDrawing('/draw?type=stand');
    tapMap(device, [0, 0], [100, 0], [100, 100]);
    await waitForArea('0.50 ha');

    tapMap(device, [102, 2], [0, 100]);
    await waitForArea('1.00 ha');

    await pressButton('Undo');
    await waitForArea('0.50 ha');
  });

  it('plays haptic feedback for each added vertex', async () => {
    const device = await openDrawing('/draw?type=stand');

    tapMap(device, [0, 0], [100, 0]);

    expect(device.services.haptics.playedFeedback).toEqual(['tap', 'tap']);
  });

  it('moves a selected vertex that is dragged', async () => {
    const device = await openDrawing('/draw?type=stand');
    tapMap(device, [0, 0], [100, 0], [100, 100], [100, 100]);

    act(() =>
      device.services.map.dragMarker(
        'sketch-selectedVertex-0-2',
        toPosition(100, 50),
      ),
    );

    await waitForArea('0.25 ha');
  });

  it('ends a walk when the GPS fails', async () => {
    const device = await openDrawing('/draw?type=stand');
    await walkThrough(device, [0, 0]);

    act(() => device.services.location.emitError('GPS is off'));

    expect(screen.getByRole('switch', { name: 'Walk' })).not.toBeChecked();
  });

  it('keeps the typed name when the save sheet is closed', async () => {
    const device = await openDrawing('/draw?type=stand');
    tapMap(device, [0, 0], [100, 0], [100, 100]);
    await waitForArea('0.50 ha');
    await pressButton('Save');
    await fillField('Name', 'Beech slope');

    await pressButton('Close');
    await pressButton('Save');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
      'Beech slope',
    );
  });

  it('keeps an unfinished outline through a sign-out', async () => {
    const device = await openDrawing('/draw?type=stand');
    tapMap(device, [0, 0], [100, 0], [100, 100], [0, 100]);
    await device.restart();
    await pressButton('Open menu');
    await pressButton('Sign out');
    await screen.findByText(/^1 draft is unfinished/);
    await pressButton('Sign out');

    await submitSignIn(app.company.administrator);
    await screen.findByLabelText('Map of North range');
    openPath('/draw?type=stand');

    await waitForArea('1.00 ha');
  });

  it('keeps the screen awake only during a walk', async () => {
    const device = await openDrawing('/draw?type=stand');

    await walkThrough(device, [0, 0]);
    expect(device.services.keepAwake.isActive()).toBe(true);

    fireEvent.press(screen.getByRole('switch', { name: 'Walk' }));
    expect(device.services.keepAwake.isActive()).toBe(false);
  });

  it('resumes a walk after a restart and marks the gap', async () => {
    const device = await openDrawing('/draw?type=stand');
    await walkThrough(device, [0, 0], [25, 0], [50, 0], [50, 25], [50, 50]);

    await device.restart();
    await pressButton(/Continue drawing/);
    await walkThrough(device, [0, 50], [0, 25]);

    await waitForArea('0.25 ha');
    expect(screen.getByText(/The walk was interrupted once/)).toBeOnTheScreen();
  });

  it('saves a track that was drawn with the crosshair', async () => {
    const device = await openDrawing('/draw?type=forestTrack');
    for (const position of toPositions([0, 0], [100, 0], [100, 50])) {
      aimAt(device, position);
      await pressButton('Add point');
    }

    await pressButton('Save');
    await screen.findByLabelText('Name');
    await waitFor(() =>
      expect(screen.queryByRole('button', { busy: true })).toBeNull(),
    );
    await pressButton('Save');

    await waitFor(async () =>
      expect(await app.company.pullDocuments('geoObject')).toMatchObject([
        { name: 'Forest track 1', perimeterM: 150 },
      ]),
    );
  });

  it('measures a distance and leaves no draft', async () => {
    const device = await openDrawing('/draw');
    fireEvent.press(screen.getByRole('radio', { name: 'Distance' }));

    tapMap(device, [0, 0], [120, 0]);
    expect(screen.getByTestId('drawing-length')).toHaveTextContent('120 m');

    await pressButton('Done');
    await screen.findByRole('button', { name: 'Add an object' });
    expect(screen.queryByText('Continue drawing')).toBeNull();
  });

  it('hides walking when location is denied', async () => {
    const device = await openDrawing('/draw?type=stand');
    await screen.findByRole('switch', { name: 'Walk' });
    device.services.location.setPermission('denied');

    fireEvent.press(screen.getByRole('switch', { name: 'Walk' }));

    await waitFor(() =>
      expect(screen.queryByRole('switch', { name: 'Walk' })).toBeNull(),
    );
  });

  it('refuses a type that the role cannot create', async () => {
    await app.openDevice(await app.company.addMember('fieldWorker'));

    await pressButton('Add an object');
    await pressButton('Stand');

    expect(
      await screen.findByText('Your role cannot do this'),
    ).toBeOnTheScreen();
  });
});
