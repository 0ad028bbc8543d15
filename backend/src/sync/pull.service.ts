import {
  DomainError,
  readPullPage,
  type PullPage,
  type PullQuery,
} from '@standbook/domain';
import type { AppContext } from '../context';
import { findRegionCompanyId } from '../members/memberships.repository';
import { getCompanyAccess } from '../members/memberships.service';
import { createPullSource } from './sync.repository';

export async function pullPage(
  { database }: AppContext,
  userId: string,
  query: PullQuery,
): Promise<PullPage> {
  const { regionId, cursor } = query;
  const companyId = regionId
    ? await findRegionCompanyId(database, userId, { ...query, regionId })
    : query.companyId;
  // Not NOT_A_MEMBER, on which a device drops the company's data: the region may
  // only be waiting in somebody's queue.
  if (!companyId) {
    throw new DomainError('NOT_FOUND');
  }
  const { actor, position } = await getCompanyAccess(
    database,
    userId,
    companyId,
  );
  const source = createPullSource(database, actor, { companyId, regionId });
  return readPullPage(source, { cursor, role: actor.role, position });
}
