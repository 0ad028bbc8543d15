import {
  createPushResult,
  DomainError,
  idSchema,
  type MemberActor,
  type PushRequest,
  type PushResult,
} from '@standbook/domain';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { isTransientError } from '../database/database-errors';
import { applyChangeSet } from '../documents/apply-change-set';
import {
  insertChangeSetResult,
  listChangeSetResults,
} from '../documents/change-set-results.repository';
import {
  runCompanyTransaction,
  runWithSavepoint,
  type CompanyTransaction,
} from '../documents/company-transaction';
import { getCompanyAccess } from '../members/memberships.service';

type PushedChangeSet = PushRequest['changeSets'][number];

async function authorisePush(
  executor: Executor,
  userId: string,
  { companyId, epoch }: PushRequest,
): Promise<MemberActor> {
  const { actor, position } = await getCompanyAccess(
    executor,
    userId,
    companyId,
  );
  if (epoch !== position.epoch) {
    throw new DomainError('EPOCH_MISMATCH', { epoch: position.epoch });
  }
  return actor;
}

/** Returns the reason if the change set is rejected. Throws if a retry may succeed. */
async function tryChangeSet(
  transaction: CompanyTransaction,
  actor: MemberActor,
  changeSet: PushedChangeSet,
): Promise<DomainError | null> {
  try {
    await runWithSavepoint(transaction, (nested) =>
      applyChangeSet(nested, actor, changeSet),
    );
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error;
    if (isTransientError(error)) throw error;
    // Failing the request instead would block the device's queue forever.
    transaction.context.logger.error(
      { error, changeSetId: changeSet.id },
      'Change set failed',
    );
    return new DomainError('INTERNAL_ERROR');
  }
}

async function pushChangeSet(
  transaction: CompanyTransaction,
  actor: MemberActor,
  changeSet: PushedChangeSet,
  isReplay: boolean,
): Promise<PushResult> {
  const changeSetId = changeSet.id;
  const [firstResult] = await listChangeSetResults(transaction, [changeSetId]);
  if (firstResult) {
    return createPushResult(changeSetId, firstResult.error);
  }
  const error = await tryChangeSet(transaction, actor, changeSet);
  // A replay can apply later, once another device has replayed what it needs.
  if (error && !isReplay && idSchema.safeParse(changeSetId).success) {
    await insertChangeSetResult(transaction, { changeSetId, error });
  }
  return createPushResult(changeSetId, error);
}

/** Gives each change set its own transaction, so that other writers get their turn. */
export async function pushChangeSets(
  context: AppContext,
  userId: string,
  request: PushRequest,
): Promise<PushResult[]> {
  // An outsider must not be able to take the company's lock.
  await authorisePush(context.database, userId, request);
  const replayIds = new Set(request.replayIds);
  const results: PushResult[] = [];
  for (const changeSet of request.changeSets) {
    results.push(
      await runCompanyTransaction(
        context,
        request.companyId,
        async (transaction) => {
          // The role may have changed while this request waited for the lock.
          const actor = await authorisePush(
            transaction.executor,
            userId,
            request,
          );
          const isReplay = replayIds.has(changeSet.id);
          return pushChangeSet(transaction, actor, changeSet, isReplay);
        },
      ),
    );
  }
  return results;
}
