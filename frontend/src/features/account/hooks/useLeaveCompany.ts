import { isLastAdministrator } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm, useRunAction } from '../../../components';
import {
  leaveCompany,
  useAppDispatch,
  useDocuments,
  useWorkspace,
} from '../../../store';

/** Returns a function that leaves the current company once confirmed. */
export function useLeaveCompany(): () => Promise<void> {
  const { t } = useTranslation(['account', 'errors']);
  const router = useRouter();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { company, member, organisation } = useWorkspace();
  const { data: members = [] } = useDocuments(
    'member',
    company ? { companyId: company.id } : null,
  );

  return async () => {
    if (!company || !member) return;
    const { name } = company;
    if (isLastAdministrator(member, members, organisation.roles)) {
      showToast({
        message: t('errors:ACCOUNT_IS_LAST_ADMINISTRATOR', {
          companyName: name,
        }),
        tone: 'danger',
      });
      return;
    }
    const isConfirmed = await confirm({
      title: t('leave.title', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const hasLeft = await runAction(
      () => dispatch(leaveCompany(company.id, member.id)),
      t('leave.success', { name }),
    );
    if (hasLeft) router.dismissTo('/');
  };
}
