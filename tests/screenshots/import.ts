import { getButton } from '../e2e/support/controls';
import {
  chooseFiles,
  confirmStep,
  createTextFile,
  getFigure,
  runImport,
  waitForStep,
} from '../e2e/support/import';
import { expect, test } from './support/fixtures';

const GRID_SIZE = 6;
const SPECIES_CODES = ['Fi', 'Bu', 'Ei', 'Dgl', 'Bu'];

function getCorner(column: number, row: number): [number, number] {
  return [
    8.4 + column * 0.003 + Math.sin(row * 1.3 + column) * 0.0007,
    48.6 + row * 0.002 + Math.cos(column * 1.7 + row) * 0.0005,
  ];
}

function buildInventoryFeature(index: number): object {
  const column = index % GRID_SIZE;
  const row = Math.floor(index / GRID_SIZE);
  const ring = [
    getCorner(column, row),
    getCorner(column + 1, row),
    getCorner(column + 1, row + 1),
    getCorner(column, row + 1),
    getCorner(column, row),
  ];
  return {
    type: 'Feature',
    geometry: index === 5 ? null : { type: 'Polygon', coordinates: [ring] },
    properties: {
      NAME: `${row + 1} ${'abcdef'.charAt(column)}`,
      TYP: index % 11 === 7 ? 'Wildwiese' : 'Bestand',
      BAUMART: SPECIES_CODES[index % SPECIES_CODES.length],
      ALTER: 20 + ((index * 17) % 120),
      STANDORT: 'mäßig frischer Sandhang',
    },
  };
}

const INVENTORY_FILE = createTextFile(
  'Inventory 2026.geojson',
  JSON.stringify({
    type: 'FeatureCollection',
    features: Array.from({ length: GRID_SIZE ** 2 }, (_item, index) =>
      buildInventoryFeature(index),
    ),
  }),
);

test('import', { tag: '@main' }, async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await expect(getButton(device, t('imports:open'))).toBeVisible();
  await capture(device, 'empty-map');
  await getButton(device, t('imports:open')).click();
  await capture(device, 'file');

  await chooseFiles(device, INVENTORY_FILE);
  await waitForStep(device, 'preview');
  await capture(device, 'preview');
  await confirmStep(device, 'preview');
  await capture(device, 'mapping');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture(device, 'mapping-end');
  await page.getByRole('button', { name: /^BAUMART: [^:]*$/ }).click();
  await capture(device, 'codes');
  await getButton(device, t('done')).click();

  await confirmStep(device, 'mapping');
  await expect(getFigure(device, 'forecast', 'storedCount')).toBeVisible();
  await capture(device, 'review');
  await runImport(device, 35);
  await capture(device, 'result');

  await getButton(device, t('undo')).click();
  await getButton(device, t('imports:undo.action')).click();
  await expect(page.getByText(t('imports:result.undone'))).toBeVisible();
  await capture(device, 'undone');
  await device.openPath('/imports/new');
  await expect(page.getByText(t('imports:earlier.title'))).toBeVisible();
  await capture(device, 'earlier');
});

test('import questions and failures', async ({
  company,
  openDevice,
  capture,
}) => {
  const device = await openDevice(company.administrator, {
    path: '/imports/new',
  });
  const { page, t } = device;
  await chooseFiles(device, createTextFile('stands.shp', ''));
  await expect(page.getByText(t('imports:file.failed'))).toBeVisible();
  await capture(device, 'bad-file');

  await chooseFiles(device, {
    name: 'Bäume.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Name;Rechtswert;Hochwert\nKönigsbuche;455000;5384000\n',
      'latin1',
    ),
  });
  await waitForStep(device, 'encoding');
  await capture(device, 'encoding');
  await confirmStep(device, 'encoding');
  await waitForStep(device, 'crs');
  await capture(device, 'crs');

  await getButton(device, t('back')).click();
  await getButton(device, t('back')).click();
  await device.goOffline();
  await expect(page.getByText(t('imports:file.offline'))).toBeVisible();
  await capture(device, 'offline');
});
