import type { Workflow, WorkflowStatus } from '@standbook/domain';
import { useTranslation } from 'react-i18next';

import { useCommit } from '../../store';
import { usePermissionGuard } from '../hooks/usePermissionGuard';

type ChangeStatus = (
  workflow: Pick<Workflow, 'id' | 'type'>,
  status: WorkflowStatus,
) => Promise<void>;

export function useChangeWorkflowStatus(): ChangeStatus {
  const { t } = useTranslation(['workflows', 'terms']);
  const commit = useCommit();
  const checkPermission = usePermissionGuard();

  return async ({ id, type }, status) => {
    if (!checkPermission(['workflow'], 'u')) return;
    await commit(
      [{ id, update: (current) => ({ ...(current as Workflow), status }) }],
      {
        successMessage: t('statusChanged', {
          type: t(`terms:workflowType.${type}`),
          status: t(`terms:workflowStatus.${status}`),
        }),
        canUndo: true,
      },
    );
  };
}
