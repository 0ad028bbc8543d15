import type { Locator } from '@playwright/test';
import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { DraftOf, GeoObject } from '@standbook/domain';
import { buildSquare } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import type { Device } from './device';

const STANDS_PER_ROW = 20;
const STAND_SIZE_DEG = 0.002;

export function getRadio({ page }: Device, name: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) });
}

/** Adjacent squares of about 3.3 ha, in rows from 11° E, 48° N. */
export function addStandGrid(
  company: CompanyClient,
  names: string[],
): Promise<GeoObject[]> {
  return company.addObjects(
    names.map((name, index) => ({
      name,
      geometry: buildSquare({
        west: 11 + (index % STANDS_PER_ROW) * STAND_SIZE_DEG,
        south: 48 + Math.floor(index / STANDS_PER_ROW) * STAND_SIZE_DEG,
        sizeDeg: STAND_SIZE_DEG,
      }),
    })),
  );
}

/** Returns the id of a new thinning, unless `overrides` name another type. */
export async function addWorkflow(
  company: CompanyClient,
  targets: GeoObject[],
  overrides: Partial<DraftOf<'workflow'>> = {},
): Promise<string> {
  const id = randomUUID();
  await company.push([
    {
      entity: 'workflow',
      id,
      regionId: company.regionId,
      type: 'thinning',
      mode: 'collective',
      objectIds: targets.map((target) => target.id),
      ...overrides,
    },
  ]);
  return id;
}
