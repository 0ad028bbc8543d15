import { expect, test, type Locator } from '@playwright/test';
import { pullScope } from '@standbook/dev/company/account';
import type { CompanyClient } from '@standbook/dev/company/company-client';
import {
  createMemoryReader,
  prefillStumpageDraft,
  type ContractContent,
  type DraftOf,
  type GeoObject,
} from '@standbook/domain';
import { buildSquare } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { getButton } from './controls';
import type { Device } from './device';

const PRICES = [
  { assortment: 'Beech sawlog B', pricePerM3: 11_200, estimatedVolumeM3: 180 },
  { assortment: 'Industrial wood', pricePerM3: 5_400, estimatedVolumeM3: 90 },
];

const BUYER = {
  name: 'Valley Sawmill',
  address: 'Mühlweg 7\n97999 Talheim',
  email: 'buyer@sawmill.example',
};

const SIGNATURE_POINT_COUNT = 48;

/** Adds a site of 3.32 ha that lies in one parcel and half in each of two stands. */
export async function addFellingSite(
  company: CompanyClient,
): Promise<GeoObject> {
  const [site] = await company.addObjects([
    {
      type: 'fellingSite',
      name: 'Winter felling',
      geometry: buildSquare({ west: 11.002, sizeDeg: 0.002 }),
    },
    { name: 'Stand 33 a', geometry: buildSquare({ sizeDeg: 0.003 }) },
    {
      name: 'Stand 33 b',
      geometry: buildSquare({ west: 11.003, sizeDeg: 0.003 }),
    },
    {
      name: 'Stand 34',
      geometry: buildSquare({ west: 11.006, sizeDeg: 0.003 }),
    },
    {
      type: 'parcel',
      name: 'Eichgrund 12/4',
      geometry: buildSquare({ sizeDeg: 0.006 }),
    },
  ]);
  await company.push(
    PRICES.map((price) => ({
      ...price,
      entity: 'priceListItem',
      id: randomUUID(),
      regionId: site.regionId,
      fellingSiteId: site.id,
    })),
  );
  return site;
}

type ContractFields = Partial<Pick<ContractContent, 'status' | 'conditions'>>;

/** Gives the company Pro and a draft for Valley Sawmill on a new site. Returns the draft's path. */
export async function addStumpageDraft(
  company: CompanyClient,
  fields: ContractFields = {},
): Promise<string> {
  await company.setBilling({ tier: 'pro' });
  const site = await addFellingSite(company);
  const reader = createMemoryReader([
    ...(await pullScope(company.administrator, { companyId: company.id })),
    ...(await pullScope(company.administrator, { regionId: site.regionId })),
  ]);
  const draft = await prefillStumpageDraft(reader, site.id, {
    id: randomUUID(),
    language: test.info().project.use.locale?.startsWith('de') ? 'de' : 'en',
    sellerEmail: company.administrator.email,
    today: '2027-01-10',
  });
  await company.push([
    { ...draft, ...fields, parties: { ...draft.parties, buyer: BUYER } },
  ]);
  return `/contracts/${draft.id}`;
}

export async function updateContracts(
  company: CompanyClient,
  fields: ContractFields,
): Promise<void> {
  const contracts = await company.pullDocuments('contract');
  await company.push(contracts.map((contract) => ({ ...contract, ...fields })));
}

export async function addLandUse(
  company: CompanyClient,
): Promise<DraftOf<'landUse'>> {
  const [parcel] = await company.addObjects([
    {
      type: 'parcel',
      name: 'Eichgrund 12/4',
      geometry: buildSquare({ sizeDeg: 0.002 }),
      attrs: { district: 'Eichgrund', section: '3', number: '12/4' },
    },
  ]);
  const landUse = {
    entity: 'landUse',
    id: randomUUID(),
    regionId: parcel.regionId,
    parcelId: parcel.id,
    useType: 'agriculture',
    amount: 50,
    unit: 'pct',
  } as const;
  await company.push([landUse]);
  return landUse;
}

export async function fillBuyer(
  { page, t }: Device,
  name: string,
  email = '',
): Promise<void> {
  const fields = page.getByTestId('buyer-fields');
  await fields.getByLabel(t('contracts:form.name')).fill(name);
  await fields.getByLabel(t('contracts:form.address')).fill(BUYER.address);
  await fields.getByLabel(t('contracts:form.email')).fill(email);
}

export async function expectContractStatus(
  { page }: Device,
  status: string,
): Promise<void> {
  await expect(page.getByTestId(`contract-status-${status}`)).toBeVisible();
}

export async function saveDraft(device: Device): Promise<void> {
  await getButton(device, device.t('contracts:form.save')).click();
  await expectContractStatus(device, 'draft');
}

/** Draws a row of loops. */
export async function drawOnPad(pad: Locator): Promise<void> {
  const page = pad.page();
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad has no bounding box.');
  for (let index = 0; index <= SIGNATURE_POINT_COUNT; index += 1) {
    const progress = index / SIGNATURE_POINT_COUNT;
    const angle = progress * 9 * Math.PI;
    await page.mouse.move(
      box.x + box.width * (0.15 + 0.65 * progress + 0.06 * Math.cos(angle)),
      box.y + box.height * (0.45 - (0.28 - 0.2 * progress) * Math.sin(angle)),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export function drawSignature({ page }: Device): Promise<void> {
  return drawOnPad(page.getByTestId('signature-pad'));
}

/** Fills in the signer's step, without submitting it. */
export async function fillSignature(
  device: Device,
  signerName: string,
): Promise<void> {
  const { page, t } = device;
  await page.getByLabel(t('contracts:sign.name')).fill(signerName);
  await drawSignature(device);
  await page.getByRole('switch', { name: t('contracts:sign.confirm') }).click();
}

/** Starts at the signer's step, and ends on the contract's page. */
export async function signAsBuyer(
  device: Device,
  signerName = 'Vera Valley',
): Promise<void> {
  await fillSignature(device, signerName);
  await getButton(device, device.t('contracts:sign.submit')).click();
  await getButton(device, device.t('done')).click();
}
