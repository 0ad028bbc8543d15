import type { PlantingPlan } from '../../documents';
import type { Violation } from '../../errors';
import { sumDecimals } from '../../objects';
import { selectChanges, type RuleContext } from './rule';

function findMixtureViolation(plans: PlantingPlan[]): Violation | null {
  if (new Set(plans.map(({ species }) => species)).size < plans.length) {
    return { code: 'PLANTING_SPECIES_DUPLICATED' };
  }
  const actualSum = sumDecimals(plans.map(({ share }) => share));
  return actualSum > 100
    ? { code: 'PLANTING_SHARE_EXCEEDED', actualSum }
    : null;
}

/** A stand has one plan for each species, and their shares sum to at most 100 percent. */
export async function checkPlantingPlans({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const standIds = selectChanges(changes, 'plantingPlan')
    .filter(({ next }) => !next.deleted)
    .map(({ next }) => next.standId);
  for (const standId of new Set(standIds)) {
    const violation = findMixtureViolation(
      await resultingState.listByOwner('plantingPlan', [standId]),
    );
    if (violation) return violation;
  }
  return null;
}
