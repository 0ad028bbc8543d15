import {
  ACTIVE_AREA_TYPES,
  calculateLicenceFigures,
  hasPermission,
  type AreaChange,
  type Company,
  type DocumentOf,
  type LicenceFigures,
  type RoleAccess,
} from '@standbook/domain';
import {
  findLicenceSnapshot,
  listCompleteScopeIds,
  listDocuments,
  sumActiveArea,
  type DatabaseReader,
} from '../../../database';
import { listAreaChanges } from './listAreaChanges';

export interface RegionArea {
  id: string;
  name: string;
  /** Null while neither the device nor the snapshot knows it. */
  activeHa: number | null;
  isLocal: boolean;
}

export interface LicenceOverview extends LicenceFigures {
  company: Company;
  /** If false, `activeHa` is a lower bound and `changeHa` is null. */
  isComplete: boolean;
  regions: RegionArea[];
  /** Null if the device cannot tell. */
  changes: AreaChange[] | null;
  notices: DocumentOf<'licenceEvent'>[];
  snapshotReceivedAt: string | null;
}

/** Sums the regions that are fully downloaded and readable, and takes the rest from the snapshot. */
export async function loadLicenceOverview(
  reader: DatabaseReader,
  company: Company,
  role: RoleAccess,
): Promise<LicenceOverview> {
  const companyId = company.id;
  const snapshot = await findLicenceSnapshot(reader, companyId);
  const canReadAllAreas = ACTIVE_AREA_TYPES.every((type) =>
    hasPermission(role, type, 'r'),
  );
  const completeScopeIds = canReadAllAreas
    ? await listCompleteScopeIds(reader)
    : [];

  const regions: RegionArea[] = [];
  for (const { id, name } of await listDocuments(reader, 'region', {
    companyId,
  })) {
    const isLocal = completeScopeIds.includes(id);
    const activeHa = isLocal
      ? await sumActiveArea(reader, id)
      : snapshot?.regions.find(({ regionId }) => regionId === id)?.activeHa;
    regions.push({ id, name, activeHa: activeHa ?? null, isLocal });
  }

  const isComplete = regions.every(({ activeHa }) => activeHa !== null);
  const figures = calculateLicenceFigures(
    company,
    regions.map(({ activeHa }) => activeHa ?? 0),
  );
  const localRegionIds = regions
    .filter(({ isLocal }) => isLocal)
    .map(({ id }) => id);
  const notices = await listDocuments(reader, 'licenceEvent', { companyId });
  return {
    company,
    activeHa: figures.activeHa,
    changeHa: isComplete ? figures.changeHa : null,
    isComplete,
    regions: regions.sort((a, b) => (b.activeHa ?? 0) - (a.activeHa ?? 0)),
    changes: await listAreaChanges(reader, {
      company,
      role,
      snapshot,
      localRegionIds,
    }),
    notices: notices.sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    snapshotReceivedAt: snapshot?.receivedAt ?? null,
  };
}
