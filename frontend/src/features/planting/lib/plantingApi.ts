import {
  sortByShare,
  type GeoObject,
  type PlantingPlan,
} from '@standbook/domain';

import {
  listDocuments,
  listTargets,
  type DatabaseReader,
} from '../../../database';
import { localApi } from '../../../store';

export interface PlannedStand {
  stand: GeoObject;
  plans: PlantingPlan[];
}

async function listPlannedStands(
  reader: DatabaseReader,
  regionId: string,
): Promise<PlannedStand[]> {
  const plansByStandId = new Map<string, PlantingPlan[]>();
  for (const plan of sortByShare(
    await listDocuments(reader, 'plantingPlan', { regionId }),
  )) {
    plansByStandId.set(plan.standId, [
      ...(plansByStandId.get(plan.standId) ?? []),
      plan,
    ]);
  }
  const { objects } = await listTargets(reader, [...plansByStandId.keys()], {
    readableTypes: ['stand'],
  });
  return objects.map((stand) => ({
    stand,
    plans: plansByStandId.get(stand.id) ?? [],
  }));
}

export const { useListPlannedStandsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listPlannedStands: build.query<PlannedStand[], string>({
      query: (regionId) => (reader) => listPlannedStands(reader, regionId),
      providesTags: ['plantingPlan', 'geoObject'],
    }),
  }),
});
