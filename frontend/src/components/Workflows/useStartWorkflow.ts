import { LIMITS } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../locales';
import { useAppDispatch, workflowStarted } from '../../store';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { showToast } from '../Toast';

/** Pass `regionId` when the targets may lie in another region than the current one. */
type StartWorkflow = (targetIds: string[], regionId?: string) => void;

/** Returns a function that opens the workflow editor, or says why it cannot. */
export function useStartWorkflow(): StartWorkflow {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const checkPermission = usePermissionGuard();

  return (targetIds, regionId) => {
    if (!checkPermission(['workflow'], 'c')) return;
    if (targetIds.length > LIMITS.workflowTargetCount) {
      const maximum = format.number(LIMITS.workflowTargetCount);
      showToast({ message: t('tooManyTargets', { maximum }), tone: 'danger' });
      return;
    }
    dispatch(workflowStarted({ targetIds, regionId: regionId ?? null }));
    router.push('/workflows/new');
  };
}
