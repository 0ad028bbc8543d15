import {
  calculateLicenceFigures,
  type Company,
  type LicenceFigures,
} from '@standbook/domain';
import { getCompany } from '../companies/companies.service';
import type { Executor } from '../database/database';
import { createDocumentReader } from '../documents/documents.repository';
import { sumActiveAreaByRegion } from './licence.repository';

export interface CompanyLicence extends LicenceFigures {
  company: Company;
  regions: { regionId: string; name: string; activeHa: number }[];
}

/** The company-wide figures. They name no object, so every member may see them. */
export async function getLicenceFigures(
  executor: Executor,
  companyId: string,
): Promise<CompanyLicence> {
  const company = await getCompany(executor, companyId);
  const areaByRegionId = await sumActiveAreaByRegion(executor, companyId);
  const regions = await createDocumentReader(executor, companyId).listByEntity(
    'region',
  );
  return {
    ...calculateLicenceFigures(company, [...areaByRegionId.values()]),
    company,
    regions: regions.map(({ id, name }) => ({
      regionId: id,
      name,
      activeHa: areaByRegionId.get(id) ?? 0,
    })),
  };
}
