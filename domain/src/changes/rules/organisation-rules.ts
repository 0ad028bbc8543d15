import type { Violation } from '../../errors';
import { isAdministrator } from '../../permissions';
import { listDeletedIds, selectChanges, type RuleContext } from './rule';

export async function checkRegionRemoval({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const regionIds = listDeletedIds(changes, 'region');
  if (regionIds.length === 0) {
    return null;
  }
  for (const regionId of regionIds) {
    if (await resultingState.hasObjects(regionId)) {
      return { code: 'REGION_NOT_EMPTY', documentId: regionId };
    }
  }
  const remainingRegions = await resultingState.listByEntity('region');
  return remainingRegions.length === 0 ? { code: 'LAST_REGION' } : null;
}

export async function checkOperationRemoval({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const operationIds = listDeletedIds(changes, 'operation');
  if (operationIds.length === 0) {
    return null;
  }
  const [region] = await resultingState.listByOwner('region', operationIds);
  return region
    ? { code: 'OPERATION_NOT_EMPTY', documentId: region.operationId }
    : null;
}

export async function checkRoleRemoval({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const roleIds = listDeletedIds(changes, 'role');
  if (roleIds.length === 0) {
    return null;
  }
  const members = await resultingState.listByOwner('member', roleIds);
  const member = members.find(({ status }) => status !== 'removed');
  return member ? { code: 'ROLE_IN_USE', documentId: member.roleId } : null;
}

export async function checkAdministratorRemains({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const memberChanges = selectChanges(changes, 'member');
  if (memberChanges.length === 0) {
    return null;
  }
  // A company's only member may delete the account, which leaves it without any.
  if (memberChanges.some(({ next }) => next.email === null)) {
    const members = await resultingState.listByEntity('member');
    if (members.every(({ status }) => status === 'removed')) {
      return null;
    }
  }
  const roles = await resultingState.listByEntity('role');
  const administrators = await resultingState.listByOwner(
    'member',
    roles.filter(isAdministrator).map(({ id }) => id),
  );
  return administrators.some(({ status }) => status === 'active')
    ? null
    : { code: 'LAST_ADMINISTRATOR' };
}
