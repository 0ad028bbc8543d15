import { buildPoint } from '@standbook/domain/src/testing';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { exportPdf, readPdfPages, readPdfText } from './support/pdf';
import { addStandGrid, addWorkflow, getRadio } from './support/workflows';

test('a work order for one stand prints offline with what to protect and the rescue point', async ({
  company,
  openDevice,
}) => {
  const stands = await addStandGrid(company, ['Łąka <b>']);
  await company.addObjects([
    { type: 'habitatTree', name: '=1+1' },
    { type: 'boundaryStone', name: '12/4', geometry: buildPoint(11, 48) },
    {
      type: 'marker',
      name: 'ND-2056',
      geometry: buildPoint(11.005, 48.001),
      attrs: { kind: 'rescuePoint' },
    },
  ]);
  const workflowId = await addWorkflow(company, stands, {
    notes: 'Stay on the trails -> & <i>only</i> there.',
  });
  const device = await openDevice(company.administrator, {
    path: `/workflows/${workflowId}`,
  });
  await device.goOffline();

  const pdf = await exportPdf(device);

  const text = await readPdfText(pdf);
  expect(text).toContain('Work order: Thinning');
  expect(text).toContain('Stay on the trails -> & <i>only</i> there.');
  expect(text).toContain('1 Łąka <b> Stand 1 3.32 ha');
  expect(text).toContain('=1+1 Habitat tree 48.00050° N, 11.00050° E');
  expect(text).toContain('12/4 Boundary stone 48.00000° N, 11.00000° E');
  expect(text).toContain(
    'Nearest rescue point ND-2056 48.00100° N, 11.00500° E',
  );
  expect(Buffer.from(pdf).includes('Manrope')).toBe(true);
});

test('a work order for 200 stands repeats the table head and numbers its pages', async ({
  company,
  openDevice,
}) => {
  const names = Array.from({ length: 200 }, (_, index) => `Plot ${index + 1}`);
  const workflowId = await addWorkflow(
    company,
    await addStandGrid(company, names),
  );
  const device = await openDevice(company.administrator, {
    path: `/workflows/${workflowId}`,
  });

  const pdf = await exportPdf(device);

  const pages = await readPdfPages(pdf);
  const rowPattern = /Plot \d+ Stand \d+ 3\.32 ha/g;
  expect(pages.flatMap((page) => page.match(rowPattern) ?? [])).toHaveLength(
    200,
  );
  for (const page of pages.filter((text) => text.match(rowPattern))) {
    expect(page).toContain('No. Name Description Map Size');
  }
  expect(pages.join(' ')).toContain('Total 664.00 ha');
  expect(pages.at(-1)).toContain(`${pages.length} / ${pages.length}`);
});

test('a planting plan entered on a stand prints its spacing and plant count', async ({
  company,
  openDevice,
}) => {
  const [stand] = await addStandGrid(company, ['Łąka <b> =1+1 12/4']);
  const device = await openDevice(company.administrator, {
    path: `/objects/${stand?.id}`,
  });
  const { page } = device;
  await getButton(device, 'Plan a planting').click();
  await getButton(device, 'Add species').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Species/ })
    .click();
  await getRadio(device, 'Silver fir').click();
  await page.getByRole('textbox', { name: 'Net area' }).fill('0,75');
  await page.getByRole('textbox', { name: 'Row spacing' }).fill('2');
  await page.getByRole('textbox', { name: 'Plant spacing' }).fill('1.5');
  await getButton(device, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const pdf = await exportPdf(device);

  const text = await readPdfText(pdf);
  expect(text).toContain('Planting plan: Łąka <b> =1+1 12/4');
  expect(text).toContain(
    'Silver fir 100 % 0.75 ha 2 × 1.5 m 3,334 2,500 2,500',
  );
});
