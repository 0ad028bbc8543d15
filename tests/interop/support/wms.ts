import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { DraftOf } from '@standbook/domain';
import { randomUUID } from 'node:crypto';

import { getButton } from '../../e2e/support/controls';
import type { Device } from '../../e2e/support/fixtures';

export const SOIL_TITLE = 'Böden 1:25,000';

export function addSoilLayer(
  company: CompanyClient,
  url: string,
  overrides: Partial<DraftOf<'wmsLayer'>> = {},
): Promise<void> {
  return company.push([
    {
      entity: 'wmsLayer',
      id: randomUUID(),
      url,
      layerName: 'soil',
      title: SOIL_TITLE,
      style: 'Soil types',
      attribution: 'Upland Survey Office',
      ...overrides,
    },
  ]);
}

export async function submitAddress(
  device: Device,
  url: string,
): Promise<void> {
  const { page, t } = device;
  await page.getByRole('textbox', { name: t('wms:add.address') }).fill(url);
  await getButton(device, t('wms:add.connect')).click();
}

/** Opens the soil layer from the server's or the company's list. */
export function openSoilLayer({ page }: Device): Promise<void> {
  return page
    .getByRole('button', { name: SOIL_TITLE })
    .filter({ hasText: SOIL_TITLE })
    .click();
}
