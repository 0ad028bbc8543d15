import {
  DomainError,
  hasPermission,
  type PermissionAction,
} from '@standbook/domain';
import type { Executor } from '../database/database';
import { getCompanyAccess } from '../members/memberships.service';

export async function checkContractPermission(
  executor: Executor,
  { userId, companyId }: { userId: string; companyId: string },
  action: PermissionAction,
): Promise<void> {
  const { actor } = await getCompanyAccess(executor, userId, companyId);
  if (!hasPermission(actor.role, 'contract', action)) {
    throw new DomainError('PERMISSION_DENIED');
  }
}
