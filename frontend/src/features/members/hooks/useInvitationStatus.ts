import type { Member } from '@standbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../locales';

/** Returns null for a member who has joined. */
export function useInvitationStatus({
  invitationExpiresAt,
}: Member): { isExpired: boolean; text: string } | null {
  const { t } = useTranslation('members');
  const format = useFormat();
  const [now] = useState(Date.now);
  if (invitationExpiresAt === null) return null;

  const isExpired = Date.parse(invitationExpiresAt) <= now;
  return {
    isExpired,
    text: t(isExpired ? 'invitation.expired' : 'invitation.validUntil', {
      date: format.shortDate(invitationExpiresAt),
    }),
  };
}
