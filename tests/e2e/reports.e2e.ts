import { buildSquare } from '@standbook/domain/src/testing';
import ExcelJS, { type Workbook } from 'exceljs';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

function readColumn(
  workbook: Workbook,
  sheetName: string,
  header: string,
): unknown[] {
  const worksheet = workbook.getWorksheet(sheetName);
  const headers = worksheet?.getRow(1).values as unknown[];
  return worksheet?.getColumn(headers.indexOf(header)).values.slice(2) ?? [];
}

test('the e-mailed workbook has the app’s totals and keeps names as text', async ({
  company,
  openDevice,
  inbox,
}) => {
  await company.addObjects([
    { type: 'stand', name: '=1+1' },
    {
      type: 'stand',
      name: 'Łąka <b>',
      geometry: buildSquare({ west: 11.01, sizeDeg: 0.002 }),
    },
    { type: 'parcel', name: '12/4', attrs: { number: '12/4' } },
  ]);
  const device = await openDevice(company.administrator, { path: '/table' });
  await expect(device.page.getByText('4.15 ha')).toBeVisible();

  await device.openPath('/reports');
  await getButton(device, 'Request Excel report').click();

  await expect(device.page.getByText('Report will be e-mailed')).toBeVisible();
  const { attachments } = await inbox.waitForMessage({
    to: company.administrator.email,
    subject: /^Report: /,
  });
  const workbook = await new ExcelJS.Workbook().xlsx.load(
    new Uint8Array(attachments[0]?.content ?? []).buffer,
  );
  expect(readColumn(workbook, 'Stands', 'Name')).toEqual([
    '=1+1',
    'Łąka <b>',
    'Total',
  ]);
  expect(
    readColumn(workbook, 'Stands', 'Active forest area (ha)'),
  ).toMatchObject([0.83, 3.32, { result: 4.15 }]);
  expect(readColumn(workbook, 'Parcels', 'Parcel number')).toEqual(['12/4']);
});

test('a report needs a connection', async ({ company, openDevice }) => {
  const device = await openDevice(company.administrator, { path: '/reports' });
  await device.goOffline();

  await getButton(device, 'Request Excel report').click();

  await expect(
    device.page.getByText('Needs a connection').first(),
  ).toBeVisible();
  await expect(device.page.getByText('Report will be e-mailed')).toBeHidden();
});
