import { useTranslation } from 'react-i18next';
import { useConfirm, useRunAction } from '../../../components';
import {
  selectSyncStatus,
  signOut,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

/** Returns a function that says how much work is unsent and signs out once confirmed. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('menu');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { pendingCount, rejectedCount } = useAppSelector(selectSyncStatus);
  const unsentCount = pendingCount + rejectedCount;

  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsent', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await runAction(() => dispatch(signOut()));
  };
}
