import { getRepositoryPath } from '@standbook/dev/repository-paths';
import { LIMITS } from '@standbook/domain';
import { buildPoint, buildSquare } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  addFellingSite,
  addLandUse,
  fillBuyer,
  saveDraft,
  signAsBuyer,
} from '../e2e/support/contracts';
import { getButton } from '../e2e/support/controls';
import { confirmDialog } from '../e2e/support/objects';
import { exportPdf } from '../e2e/support/pdf';
import { addWorkflow } from '../e2e/support/workflows';
import { test } from './support/fixtures';

function createLongName(prefix: string): string {
  const suffix =
    'Forstbetriebsgemeinschaft Oberes Schwarzenbachtal am Südwesthang des Dachsbergs';
  return `${prefix} ${suffix}`.slice(0, LIMITS.nameLength).trim();
}

/** Writes `screenshots/pdfs/<name>.<project>.pdf`. */
async function savePdf(name: string, bytes: Uint8Array): Promise<void> {
  const outputDirectory = getRepositoryPath('screenshots', 'pdfs');
  const fileName = `${name}.${test.info().project.name}.pdf`;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, fileName), bytes);
}

test.beforeEach(async ({ company }) => {
  await company.setBilling({ tier: 'pro' });
  const companies = await company.pullDocuments('company');
  await company.push(
    companies.map((document) => ({
      ...document,
      name: createLongName('Gräfliche'),
      address: 'Am Forsthaus 3\n97999 Eichgrund',
      vatRatePercent: 5.5,
      bankDetails: 'DE02 1203 0000 0000 2020 51',
      conditions: 'Machines stay on the marked skid trails. '.repeat(12),
    })),
  );
});

test('work order and planting plan with long names', async ({
  company,
  openDevice,
}) => {
  const [site, stand] = await company.addObjects([
    { type: 'fellingSite', name: createLongName('Hieb') },
    { name: createLongName('12 a'), geometry: buildSquare({ sizeDeg: 0.003 }) },
    {
      type: 'calamity',
      name: createLongName('Sturm'),
      geometry: buildPoint(11.0003),
      attrs: { cause: 'windthrow', species: 'FI', estimatedVolumeM3: 1250.5 },
    },
    { type: 'habitatTree', name: createLongName('Eiche') },
    {
      type: 'marker',
      name: createLongName('ND-2056'),
      geometry: buildPoint(11.005, 48.001),
      attrs: { kind: 'rescuePoint' },
    },
  ]);
  await company.push(
    (['SEI', 'REI', 'JLA'] as const).map((species) => ({
      entity: 'plantingPlan',
      id: randomUUID(),
      regionId: stand.regionId,
      standId: stand.id,
      species,
      share: 33.33,
      pattern: species === 'JLA' ? 'triangular' : 'rectangular',
      spacingRowM: 1.08,
      spacingPlantM: 1.25,
    })),
  );
  const workflowId = await addWorkflow(company, [site], {
    type: 'salvageLogging',
  });
  const device = await openDevice(company.administrator, {
    path: `/workflows/${workflowId}`,
  });
  await savePdf('work-order', await exportPdf(device));

  await device.restart(`/objects/${stand.id}/planting-plan`);
  await savePdf('planting-plan', await exportPdf(device));
});

test('contracts with long names', async ({ company, openDevice }) => {
  const site = await addFellingSite(company);
  const landUse = await addLandUse(company);
  const prices = await company.pullDocuments('priceListItem');
  await company.push([
    { ...site, name: createLongName('Hieb') },
    ...prices.map((price) => ({
      ...price,
      assortment: createLongName(price.assortment),
    })),
  ]);
  const device = await openDevice(company.administrator, {
    path: `/contracts/new?fellingSiteId=${site.id}`,
  });
  const { page, t } = device;
  await fillBuyer(device, createLongName('Sägewerk'), 'buyer@sawmill.example');
  await saveDraft(device);
  await getButton(device, t('contracts:action.signOnDevice')).click();
  await confirmDialog(device, t('contracts:seller.continue'));
  await getButton(device, t('contracts:sign.continue')).click();
  await signAsBuyer(device, createLongName('Vera'));
  const signedCopy = await device.receiveFile(() =>
    getButton(device, t('contracts:signature.exportCopy')).click(),
  );
  await savePdf('signed-copy', signedCopy.bytes);

  await device.restart(`/contracts/new?landUseId=${landUse.id}`);
  await fillBuyer(device, createLongName('Hof'));
  await page.locator('input[inputmode="decimal"]').first().fill('450');
  await saveDraft(device);
  await savePdf('usage-draft', await exportPdf(device));
});

test('work order of the demo', async ({ demo, openDevice }) => {
  const workflows = await demo.company.pullDocuments('workflow');
  const thinning = workflows.find(({ type }) => type === 'thinning');
  const device = await openDevice(demo.accounts.forester, {
    path: `/workflows/${thinning?.id}`,
  });
  await savePdf('demo-work-order', await exportPdf(device));
});
