import { useTranslation } from 'react-i18next';

import {
  selectCompanyId,
  selectSession,
  useAppSelector,
  useDocuments,
} from '../../store';
import { useAuthorName } from '../hooks/useAuthorName';
import type { Option } from '../OptionList';

/** The signed-in user, then everyone else who has been a member, by name. */
export function useAuthorOptions(): Option[] {
  const { t } = useTranslation('map');
  const companyId = useAppSelector(selectCompanyId) ?? '';
  const ownUserId = useAppSelector(selectSession)?.userId;
  const { data: members = [] } = useDocuments('member', { companyId });
  const getAuthorName = useAuthorName(companyId);

  const otherOptions = [
    ...new Set(members.flatMap(({ userId }) => userId ?? [])),
  ]
    .filter((userId) => userId !== ownUserId)
    .map((userId) => ({ value: userId, label: getAuthorName(userId) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return ownUserId
    ? [{ value: ownUserId, label: t('filters.me') }, ...otherOptions]
    : otherOptions;
}
