import { emailSchema, parseInput } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { hashPassword } from '../src/auth/passwords';
import { findUserByEmail } from '../src/auth/users.repository';
import { createUser } from '../src/auth/users.service';
import type { AppContext } from '../src/context';
import { writeDocuments } from '../src/documents/apply-change-set';
import { runCompanyTransaction } from '../src/documents/company-transaction';
import { createDocumentReader } from '../src/documents/documents.repository';

export interface NewMember {
  companyId: string;
  email: string;
  /** Unused if the e-mail address already has an account. */
  password: string;
  name: string;
  roleId: string;
}

/** Makes the owner of `member.email` an active member, reusing an earlier member document. */
export async function addMember(
  context: AppContext,
  member: NewMember,
): Promise<{ userId: string; memberId: string }> {
  const { companyId, name, roleId } = member;
  const email = parseInput(emailSchema, member.email);
  const passwordHash = await hashPassword(context.config, member.password);
  return runCompanyTransaction(context, companyId, async (transaction) => {
    const { executor } = transaction;
    const user =
      (await findUserByEmail(executor, email)) ??
      (await createUser(executor, {
        email,
        name,
        language: 'en',
        passwordHash,
      }));
    const members = await createDocumentReader(
      executor,
      companyId,
    ).listByEntity('member');
    const id =
      members.find((existing) => existing.email === email)?.id ?? randomUUID();
    await writeDocuments(transaction, [
      {
        entity: 'member',
        id,
        userId: user.id,
        email,
        name: user.name,
        roleId,
        status: 'active',
      },
    ]);
    return { userId: user.id, memberId: id };
  });
}
