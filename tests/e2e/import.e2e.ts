import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  chooseFiles,
  confirmStep,
  createTextFile,
  getFigure,
  mapRow,
  runImport,
  waitForStep,
} from './support/import';
import { chooseMenuAction } from './support/objects';

const TREES_FILE = createTextFile(
  'trees.csv',
  [
    'Habitat trees 2026',
    'Name;Baumart;Hochwert;Rechtswert',
    'Königsbuche;Bu;5316300,2;500000',
    'Old oak;Ei;5316350,5;500040',
    'Unmeasured;Fi;;',
  ].join('\n'),
);

test('imports a CSV file from the empty map, and undoes it', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator);
  const { page } = device;

  await getButton(device, 'Import a file').click();
  await chooseFiles(device, TREES_FILE);
  await confirmStep(device, 'crs');
  await confirmStep(device, 'preview');
  await getButton(device, 'Baumart: Check 3 codes').click();
  await mapRow(device, 'Ei', 'Sessile oak');
  await getButton(device, 'Done').click();
  await confirmStep(device, 'mapping');
  await runImport(device, 2);

  await expect(getFigure(device, 'result', 'skippedCount')).toHaveText(/1/);
  await expect(page.getByText('No geometry')).toBeVisible();
  expect(await company.pullDocuments('geoObject')).toMatchObject([
    {
      name: 'Königsbuche',
      attrs: { species: 'BU' },
      geometry: { coordinates: [expect.closeTo(9, 5), expect.closeTo(48, 5)] },
    },
    { name: 'Old oak', attrs: { species: 'TEI' } },
  ]);

  await getButton(device, 'Undo').click();
  await getButton(device, 'Undo import').click();
  await expect(
    page.getByText('2 objects were removed or set back.'),
  ).toBeVisible();
  await device.openPath('/table');
  await expect(page.getByText(device.t('table:empty.title'))).toBeVisible();
});

test('cancels the reading of a file without an error', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator, {
    path: '/imports/new',
  });
  const { page } = device;
  await page.route('**/imports/*/read', () => {});
  await chooseFiles(device, TREES_FILE);
  await expect(page.getByText('Reading the file…')).toBeVisible();

  await getButton(device, 'Cancel').click();

  await expect(getButton(device, 'Choose files')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('denies an import of a type that the role may not create', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(await company.addMember('fieldWorker'), {
    path: '/table',
  });
  const polygon = {
    type: 'Polygon',
    coordinates: [
      [
        [9, 48],
        [9.001, 48],
        [9, 48.001],
        [9, 48],
      ],
    ],
  };

  await chooseMenuAction(device, 'Import a file');
  await chooseFiles(
    device,
    createTextFile('stand.geojson', JSON.stringify(polygon)),
  );
  await confirmStep(device, 'preview');
  await waitForStep(device, 'mapping');

  await expect(device.page.getByText('Your role cannot do this')).toBeVisible();
  await expect(getButton(device, 'Continue')).toBeDisabled();
});
