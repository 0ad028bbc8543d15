import { sortByShare, type PlantingPlan } from '@standbook/domain';

import { useDocuments, type QueryResult } from '../../store';

/** The stand's plans, the largest share first. */
export function usePlantingPlans(standId: string): QueryResult<PlantingPlan[]> {
  const result = useDocuments('plantingPlan', { ownerIds: [standId] });
  return { ...result, data: result.data && sortByShare(result.data) };
}
