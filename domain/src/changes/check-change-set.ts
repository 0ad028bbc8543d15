import { throwOnViolation } from '../errors';
import type { ChangeSet, DocumentChange } from './change-set';
import { overlayReader } from './memory-reader';
import { prepareChanges, type WriteContext } from './prepare-changes';
import {
  checkContractChanges,
  checkContractTier,
} from './rules/contract-rules';
import {
  checkContractedDeletions,
  checkLockedLandUses,
} from './rules/contract-subject-rules';
import {
  checkAdministratorRemains,
  checkOperationRemoval,
  checkRegionRemoval,
  checkRoleRemoval,
} from './rules/organisation-rules';
import { checkLandUseSums, checkOwnerShares } from './rules/parcel-rules';
import { checkPlantingPlans } from './rules/planting-rules';
import { checkReferences, checkRegions } from './rules/reference-rules';
import type { Rule } from './rules/rule';
import { checkWorkflowRestrictions } from './rules/workflow-rules';

const RULES: Rule[] = [
  checkRegions,
  checkReferences,
  checkContractChanges,
  checkContractTier,
  checkContractedDeletions,
  checkLockedLandUses,
  checkLandUseSums,
  checkOwnerShares,
  checkWorkflowRestrictions,
  checkPlantingPlans,
  checkRegionRemoval,
  checkOperationRemoval,
  checkRoleRemoval,
  checkAdministratorRemains,
];

/** Checks the rules that span documents. Throws a `DomainError`. */
export async function checkRules(
  changes: DocumentChange[],
  { companyId, actor, reader }: WriteContext,
): Promise<void> {
  const resultingState = overlayReader(
    reader,
    changes.map(({ next }) => next),
  );
  for (const checkRule of RULES) {
    throwOnViolation(
      await checkRule({ companyId, actor, changes, resultingState }),
    );
  }
}

/** Runs every check and returns the documents to store. Throws a `DomainError`. */
export async function checkChangeSet(
  changeSet: ChangeSet,
  context: WriteContext,
): Promise<DocumentChange[]> {
  const changes = await prepareChanges(changeSet, context);
  await checkRules(changes, context);
  return changes;
}
