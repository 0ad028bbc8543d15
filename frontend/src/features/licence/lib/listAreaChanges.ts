import {
  compareAreaChanges,
  describeAreaChange,
  getActiveForestHa,
  hasPermission,
  isEntity,
  MAX_LISTED_CHANGE_COUNT,
  type AreaChange,
  type Company,
  type LicenceSnapshot,
  type RoleAccess,
} from '@standbook/domain';
import {
  getDocuments,
  listQueuedAreas,
  type DatabaseReader,
} from '../../../database';

interface ChangeSources {
  company: Company;
  role: RoleAccess;
  snapshot: LicenceSnapshot | null;
  /** The regions whose figures come from the device. */
  localRegionIds: string[];
}

/** Replaces each change in a local region with what the device's version amounts to. */
async function updateListedChanges(
  reader: DatabaseReader,
  changes: AreaChange[],
  localRegionIds: string[],
  invoiceDate: string,
): Promise<AreaChange[]> {
  const localChanges = changes.filter(({ regionId }) =>
    localRegionIds.includes(regionId),
  );
  const objects = await getDocuments(
    reader,
    localChanges.map(({ objectId }) => objectId),
  );
  return changes.flatMap((change) => {
    const object = objects.find(({ id }) => id === change.objectId);
    return isEntity(object, 'geoObject')
      ? (describeAreaChange(object, change.invoicedHa, invoiceDate) ?? [])
      : change;
  });
}

/**
 * An object that a complete snapshot omits was invoiced as the server has it.
 * With a truncated snapshot, only a new object's invoiced share is known.
 */
async function listQueuedChanges(
  reader: DatabaseReader,
  snapshot: LicenceSnapshot,
  localRegionIds: string[],
  invoiceDate: string,
): Promise<AreaChange[]> {
  const listedIds = new Set(snapshot.changes.map(({ objectId }) => objectId));
  const areas = await listQueuedAreas(
    reader,
    localRegionIds,
    MAX_LISTED_CHANGE_COUNT,
  );
  return areas.flatMap(({ current, serverVersion }) => {
    if (listedIds.has(current.id) || (serverVersion && snapshot.hasMoreChanges))
      return [];
    const invoicedHa = serverVersion ? getActiveForestHa(serverVersion) : 0;
    return describeAreaChange(current, invoicedHa, invoiceDate) ?? [];
  });
}

/** Returns null unless the snapshot refers to the company's last invoice. */
export async function listAreaChanges(
  reader: DatabaseReader,
  { company, role, snapshot, localRegionIds }: ChangeSources,
): Promise<AreaChange[] | null> {
  const { lastInvoiceDate, lastInvoiceActiveHa } = company;
  if (
    lastInvoiceDate === null ||
    snapshot?.lastInvoiceDate !== lastInvoiceDate ||
    snapshot.lastInvoiceActiveHa !== lastInvoiceActiveHa
  ) {
    return null;
  }
  const changes = [
    ...(await updateListedChanges(
      reader,
      snapshot.changes,
      localRegionIds,
      lastInvoiceDate,
    )),
    ...(await listQueuedChanges(
      reader,
      snapshot,
      localRegionIds,
      lastInvoiceDate,
    )),
  ];
  // The role may have lost a permission since the snapshot was received.
  return changes
    .filter(({ type }) => hasPermission(role, type, 'r'))
    .sort(compareAreaChanges);
}
