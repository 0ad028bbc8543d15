import { screen } from '@testing-library/react-native';

import { openPath, pressButton, renameRegion, setUpApp } from './support';

const app = setUpApp();

describe('a refused push', () => {
  it('says that the role cannot do this', async () => {
    await app.openDevice(app.company.administrator);
    app.server.setFaults({ isRefusing: true });

    await renameRegion('East range');

    expect(
      await screen.findByText('Your role cannot do this'),
    ).toBeOnTheScreen();
  });
});

describe('an unknown link', () => {
  it('offers the way to the map', async () => {
    await app.openDevice(app.company.administrator);
    openPath('/no-such-page');
    await screen.findByText('This page does not exist');

    await pressButton('Go to the map');

    expect(
      await screen.findByLabelText('Map of North range'),
    ).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  const error = new Error('Simulated failure');

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  it('reports a screen that throws and recovers on request', async () => {
    const device = app.createDevice();
    const { services } = device;
    const reportError = jest
      .spyOn(services.crashReporter, 'reportError')
      .mockImplementation();
    const { MapView } = services;
    services.MapView = () => {
      throw error;
    };
    await device.storeSession(app.company.administrator);
    device.launch();
    await screen.findByText('Something went wrong');

    services.MapView = MapView;
    await pressButton('Try again');

    expect(
      await screen.findByLabelText('Map of North range'),
    ).toBeOnTheScreen();
    expect(reportError).toHaveBeenCalledWith(error);
  });

  it('offers another try when the storage cannot be opened at start', async () => {
    const device = app.createDevice();
    const { crashReporter, sqlite } = device.services;
    jest.spyOn(crashReporter, 'reportError').mockImplementation();
    await device.storeSession(app.company.administrator);
    jest.spyOn(sqlite, 'openDatabase').mockRejectedValueOnce(error);
    device.launch();

    await pressButton('Try again');

    expect(
      await screen.findByLabelText('Map of North range'),
    ).toBeOnTheScreen();
  });
});
