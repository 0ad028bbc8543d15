import { useTranslation } from 'react-i18next';
import { useDocuments } from '../../store';

/** Returns a function that names the user in a document's `createdBy` or `updatedBy`. */
export function useAuthorName(
  companyId: string,
): (userId: string | null) => string {
  const { t } = useTranslation('objects');
  const { data: members } = useDocuments('member', { companyId });

  return (userId) => {
    if (userId === null) return t('detail.server');
    if (!members) return '';
    const member = members.find((candidate) => candidate.userId === userId);
    return (
      [member?.name, member?.email].find(Boolean) ?? t('detail.formerMember')
    );
  };
}
