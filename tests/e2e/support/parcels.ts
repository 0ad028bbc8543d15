import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { GeoObject, LandUseType } from '@standbook/domain';
import { buildLandUse } from '@standbook/domain/src/testing';
import type { Locator } from '@playwright/test';
import { getButton } from './controls';
import type { Device } from './device';

/** Adds a parcel of 0.83 ha with 60 % forest and 30 % agriculture. */
export async function addUsedParcel(
  company: CompanyClient,
): Promise<GeoObject> {
  const [parcel] = await company.addObjects([
    {
      type: 'parcel',
      name: 'Eichgrund 12',
      attrs: { district: 'Eichgrund', number: '12' },
    },
  ]);
  await company.push(
    [
      buildLandUse(parcel, { useType: 'forest', amount: 60 }),
      buildLandUse(parcel, { useType: 'agriculture', amount: 30 }),
    ].map((landUse) => ({ ...landUse, rev: undefined })),
  );
  return parcel;
}

export function getAmountField(
  { page, t }: Device,
  useType: LandUseType,
): Locator {
  return page.getByRole('textbox', {
    name: t('parcels:landUse.amountOf', {
      typeName: t(`terms:landUseType.${useType}`),
    }),
  });
}

/** Leaves the row unsaved. */
export async function addLandUse(
  device: Device,
  useType: LandUseType,
  amount: string,
): Promise<void> {
  const { page, t } = device;
  await getButton(device, t('parcels:landUse.addTitle')).click();
  await page
    .getByRole('radio', {
      name: t(`terms:landUseType.${useType}`),
      exact: true,
    })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getAmountField(device, useType).fill(amount);
}

export async function searchParcel(
  device: Device,
  district: string,
  number: string,
): Promise<void> {
  const { page, t } = device;
  await page
    .getByRole('textbox', { name: t('parcels:field.district') })
    .fill(district);
  await page
    .getByRole('textbox', { name: t('parcels:field.number') })
    .fill(number);
  await getButton(device, t('search')).click();
}
