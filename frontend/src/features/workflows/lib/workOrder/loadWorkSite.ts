import {
  compareSortKeys,
  type Calamity,
  type GeoObject,
  type Workflow,
} from '@standbook/domain';

import {
  getDocument,
  listTargets,
  type DatabaseReader,
  type ObjectScope,
  type TargetList,
} from '../../../../database';
import { groupIntoPlates } from './groupIntoPlates';
import {
  listDamagedTimber,
  listProtectedObjects,
  listRescueMarkers,
} from './siteQueries';

export interface WorkSite {
  regionName: string;
  targets: TargetList;
  /** The targets of each detail plate. */
  plateGroups: GeoObject[][];
  damagedTimber: Calamity[];
  protectedObjects: GeoObject[];
  rescueMarkers: GeoObject[];
}

export async function loadWorkSite(
  reader: DatabaseReader,
  userScope: ObjectScope,
  { regionId, objectIds }: Workflow,
): Promise<WorkSite> {
  const scope = { ...userScope, regionId };
  const targets = await listTargets(reader, objectIds, {
    readableTypes: scope.types,
  });
  const plateGroups = groupIntoPlates(targets.objects);
  const protectedObjectsById = new Map<string, GeoObject>();
  for (const group of plateGroups) {
    for (const object of await listProtectedObjects(reader, scope, group)) {
      protectedObjectsById.set(object.id, object);
    }
  }
  const region = await getDocument(reader, 'region', regionId);
  return {
    regionName: region?.name ?? '',
    targets,
    plateGroups,
    damagedTimber: await listDamagedTimber(reader, scope, targets.objects),
    protectedObjects: [...protectedObjectsById.values()].sort(compareSortKeys),
    rescueMarkers: await listRescueMarkers(reader, scope),
  };
}
