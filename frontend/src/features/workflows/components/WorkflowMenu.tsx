import type { Workflow } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  OverflowMenu,
  useConfirm,
  usePermissionGuard,
} from '../../../components';
import { useCommit } from '../../../store';

interface WorkflowMenuProps {
  workflow: Workflow;
  onShowOnMap: () => unknown;
}

export function WorkflowMenu({
  workflow,
  onShowOnMap,
}: WorkflowMenuProps): ReactElement {
  const { t } = useTranslation(['workflows', 'common', 'terms']);
  const router = useRouter();
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();
  const type = t(`terms:workflowType.${workflow.type}`);

  function openEditor(): void {
    if (checkPermission(['workflow'], 'u'))
      router.push(`/workflows/${workflow.id}/edit`);
  }

  async function deleteWorkflow(): Promise<void> {
    if (!checkPermission(['workflow'], 'd')) return;
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { type }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await commit(
      [
        {
          id: workflow.id,
          update: (current) => ({ ...current, deleted: true }),
        },
      ],
      {
        successMessage: t('detail.deleted'),
        canUndo: true,
      },
    );
    if (!result.ok) return;
    if (router.canGoBack()) router.back();
    else router.replace('/workflows');
  }

  return (
    <OverflowMenu
      title={type}
      actions={[
        {
          label: t('common:edit'),
          icon: 'create-outline',
          onPress: openEditor,
        },
        {
          label: t('detail.showOnMap'),
          icon: 'map-outline',
          onPress: onShowOnMap,
        },
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteWorkflow,
        },
      ]}
    />
  );
}
