import type {
  Language,
  Member,
  MemberActor,
  Role,
  SyncPosition,
} from '@standbook/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database';
import {
  companyCounters,
  databaseEpoch,
  documents,
  memberships,
  users,
} from '../database/schema';
import { parseBody } from '../documents/documents.repository';

export interface CompanyAccess {
  actor: MemberActor;
  position: SyncPosition;
}

function matchActiveMembership(userId: string): SQL | undefined {
  return and(eq(memberships.userId, userId), eq(memberships.isActive, true));
}

export async function listCompanyIds(
  executor: Executor,
  userId: string,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ companyId: memberships.companyId })
    .from(memberships)
    .where(matchActiveMembership(userId))
    .orderBy(memberships.companyId);
  return rows.map(({ companyId }) => companyId);
}

/** Includes the memberships that have ended. */
export function listMemberships(
  executor: Executor,
  userId: string,
): Promise<(typeof memberships.$inferSelect)[]> {
  return executor
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId));
}

export function listActiveUsers(
  executor: Executor,
  companyId: string,
  roleIds: string[],
): Promise<{ email: string; language: Language }[]> {
  return executor
    .selectDistinct({ email: users.email, language: users.language })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.companyId, companyId),
        eq(memberships.isActive, true),
        inArray(memberships.roleId, roleIds),
      ),
    );
}

export async function findCompanyAccess(
  executor: Executor,
  userId: string,
  companyId: string,
): Promise<CompanyAccess | null> {
  const [row] = await executor
    .select({
      body: documents.body,
      sequence: companyCounters.sequence,
      epoch: databaseEpoch.epoch,
    })
    .from(memberships)
    .innerJoin(
      documents,
      and(
        eq(documents.companyId, memberships.companyId),
        eq(documents.id, memberships.roleId),
      ),
    )
    .innerJoin(
      companyCounters,
      eq(companyCounters.companyId, memberships.companyId),
    )
    .crossJoin(databaseEpoch)
    .where(
      and(eq(memberships.companyId, companyId), matchActiveMembership(userId)),
    );
  if (!row) {
    return null;
  }
  return {
    actor: { kind: 'member', userId, role: parseBody<Role>(row) },
    position: { sequence: row.sequence, epoch: row.epoch },
  };
}

/** Looks only in the companies that the user belongs or belonged to. */
export async function findRegionCompanyId(
  executor: Executor,
  userId: string,
  { regionId, companyId }: { regionId: string; companyId?: string },
): Promise<string | null> {
  const [row] = await executor
    .select({ companyId: memberships.companyId })
    .from(memberships)
    .innerJoin(
      documents,
      and(
        eq(documents.companyId, memberships.companyId),
        eq(documents.id, regionId),
      ),
    )
    .where(
      and(
        eq(memberships.userId, userId),
        eq(documents.entity, 'region'),
        companyId ? eq(memberships.companyId, companyId) : undefined,
      ),
    )
    .limit(1);
  return row?.companyId ?? null;
}

export async function replaceMemberships(
  transaction: Transaction,
  companyId: string,
  members: Member[],
): Promise<void> {
  const memberIds = members.map(({ id }) => id);
  await transaction
    .delete(memberships)
    .where(
      and(
        eq(memberships.companyId, companyId),
        inArray(memberships.memberId, memberIds),
      ),
    );
  const rows = members.flatMap(({ id, userId, roleId, status, deleted }) =>
    userId
      ? {
          companyId,
          memberId: id,
          userId,
          roleId,
          isActive: status === 'active' && !deleted,
        }
      : [],
  );
  if (rows.length > 0) {
    await transaction.insert(memberships).values(rows);
  }
}
