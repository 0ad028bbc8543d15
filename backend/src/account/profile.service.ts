import type { UpdateProfileRequest } from '@standbook/domain';
import type { UserDto } from '../auth/dto/session.dto';
import { updateUser } from '../auth/users.repository';
import type { AppContext } from '../context';
import { writeDocuments } from '../documents/apply-change-set';
import { runCompanyTransaction } from '../documents/company-transaction';
import { getMember } from '../members/members.service';
import { listMemberships } from '../members/memberships.repository';

async function renameMembers(
  context: AppContext,
  userId: string,
  name: string,
): Promise<void> {
  const memberships = await listMemberships(context.database, userId);
  const activeMemberships = memberships.filter(({ isActive }) => isActive);
  for (const { companyId, memberId } of activeMemberships) {
    await runCompanyTransaction(context, companyId, async (transaction) => {
      const member = await getMember(transaction, memberId);
      await writeDocuments(transaction, [{ ...member, name }], userId);
    });
  }
}

export async function updateProfile(
  context: AppContext,
  user: UserDto,
  request: UpdateProfileRequest,
): Promise<UserDto> {
  const { name, language } = request;
  // Separate updates, because another device may be changing the other field.
  if (language !== undefined) {
    await updateUser(context.database, user.id, { language });
  }
  if (name !== undefined) {
    await updateUser(context.database, user.id, { name });
    await renameMembers(context, user.id, name);
  }
  return { ...user, ...request };
}
