import { useTranslation } from 'react-i18next';
import {
  selectDraftCount,
  selectIsSessionExpired,
  selectSyncStatus,
  signOut,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { useConfirm } from '../ConfirmationDialog';
import { useRunAction } from './useRunAction';

/** Returns a function that says how much work is unsent and signs out once confirmed. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('menu');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { pendingCount, rejectedCount } = useAppSelector(selectSyncStatus);
  const draftCount = useAppSelector(selectDraftCount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const unsentCount = pendingCount + rejectedCount;

  return async () => {
    const warnings = [
      isSessionExpired && t('signOut.openForms'),
      unsentCount > 0 && t('signOut.unsent', { count: unsentCount }),
      draftCount > 0 && t('signOut.drafts', { count: draftCount }),
    ].filter(Boolean);
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: warnings.length > 0 ? warnings.join(' ') : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await runAction(() => dispatch(signOut()));
  };
}
