import {
  startHttpServer,
  type RunningHttpServer,
} from '@standbook/dev/network/http-server';
import type { DraftOf } from '@standbook/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { pressButton, setUpApp, type TestDevice } from './support';

const EXCEPTION =
  '<ServiceExceptionReport><ServiceException>Unknown style</ServiceException></ServiceExceptionReport>';

const app = setUpApp();
let wms: RunningHttpServer;
let requests: IncomingMessage[];

/** The layer `hanging` is never answered, and `broken` gets an exception. */
beforeEach(async () => {
  requests = [];
  wms = await startHttpServer((request, response) => {
    requests.push(request);
    if (request.url?.includes('LAYERS=hanging')) return;
    if (request.url?.includes('LAYERS=broken')) response.end(EXCEPTION);
    else response.writeHead(200, { 'Content-Type': 'image/png' }).end('PNG');
  });
});

afterEach(() => wms.close());

function addLayers(
  ...layers: (Partial<DraftOf<'wmsLayer'>> & { layerName: string })[]
): Promise<void> {
  return app.company.push(
    layers.map((layer, stackIndex) => ({
      entity: 'wmsLayer',
      id: randomUUID(),
      url: `${wms.url}/wms?key=a%2Bb`,
      title: layer.layerName,
      stackIndex,
      ...layer,
    })),
  );
}

function getLayerName(url = ''): string | undefined {
  return /LAYERS=(\w+)/.exec(url)?.[1];
}

function listDrawnLayers({ services }: TestDevice): unknown[] {
  const { tileLayers = [] } = services.map.getScene();
  return tileLayers.map(({ urlTemplate }) => getLayerName(urlTemplate));
}

it('shows local data and requests no hidden layer while a server hangs', async () => {
  await app.company.addObjects([{ name: '12 a' }]);
  await addLayers(
    { layerName: 'hidden', visible: false },
    { layerName: 'hanging' },
  );

  const device = await app.openDevice(app.company.administrator);

  await waitFor(() => expect(requests).not.toHaveLength(0));
  await waitFor(() =>
    expect(device.services.map.getScene().polygons).toHaveLength(1),
  );
  expect(listDrawnLayers(device)).toEqual(['hanging']);
  expect(requests.map(({ url }) => getLayerName(url))).toEqual(['hanging']);
});

it('sends the parameters of the address and no session token', async () => {
  await addLayers({ layerName: 'soil' });

  await app.openDevice(app.company.administrator);

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.url).toMatch(/^\/wms\?key=a%2Bb&SERVICE=WMS&/);
  expect(requests[0]?.headers).not.toHaveProperty('authorization');
});

it('shows the cause of an exception on that layer only', async () => {
  await addLayers(
    { layerName: 'soil', attribution: 'Soil Office' },
    { layerName: 'broken' },
  );

  await app.openDevice(app.company.administrator, { path: '/settings/wms' });

  const cause = 'The service says: Unknown style';
  expect(await screen.findByRole('button', { name: cause })).toHaveTextContent(
    /broken/,
  );
  expect(screen.getAllByText(cause)).toHaveLength(1);
});

it('says offline that a layer needs a connection', async () => {
  await addLayers({ layerName: 'soil' });
  const device = await app.openDevice(app.company.administrator);

  app.setOnline(false);
  await device.restart();

  expect(await screen.findByText('soil: Needs a connection')).toBeOnTheScreen();
});

it('lets a field worker hide a layer on the device alone', async () => {
  await addLayers({ layerName: 'soil' }, { layerName: 'roads' });
  const device = await app.openDevice(
    await app.company.addMember('fieldWorker'),
  );

  await pressButton('Layers');
  fireEvent(await screen.findByLabelText('soil'), 'valueChange', false);

  await waitFor(() => expect(listDrawnLayers(device)).toEqual(['roads']));
  expect(await app.company.pullDocuments('wmsLayer')).toMatchObject([
    { visible: true },
    { visible: true },
  ]);
});
