import type { Contract } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm, usePermissionGuard } from '../../../components';
import { useCommit } from '../../../store';
import { replaceRevision } from '../lib/contractEdits';
import { useCreateDraftFrom } from './useCreateDraftFrom';

export interface LifecycleActions {
  edit: () => void;
  voidContract: () => Promise<void>;
  voidAndRedraft: () => Promise<void>;
  /** Starts a new draft with the terms of a void contract. */
  redraft: () => Promise<void>;
  deleteDraft: () => Promise<void>;
}

export function useLifecycleActions(contract: Contract): LifecycleActions {
  const { t } = useTranslation(['contracts', 'common']);
  const router = useRouter();
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();
  const createDraftFrom = useCreateDraftFrom();
  const name = contract.parties.buyer.name;
  const voidEdit = replaceRevision(contract, { ...contract, status: 'void' });

  function confirmVoiding(confirmLabel: string): Promise<boolean> {
    const message = t(
      contract.status === 'sent' ? 'void.sentMessage' : 'void.signedMessage',
    );
    return confirm({
      title: t('void.title', { name }),
      message,
      confirmLabel,
      isDestructive: true,
    });
  }

  return {
    edit() {
      if (checkPermission(['contract'], 'u'))
        router.push(`/contracts/${contract.id}/edit`);
    },
    async voidContract() {
      if (
        checkPermission(['contract'], 'u') &&
        (await confirmVoiding(t('action.void')))
      )
        await commit([voidEdit], { successMessage: t('void.done') });
    },
    async voidAndRedraft() {
      const isAllowed =
        checkPermission(['contract'], 'u') &&
        checkPermission(['contract'], 'c');
      if (isAllowed && (await confirmVoiding(t('action.voidAndRedraft'))))
        await createDraftFrom(contract, [voidEdit]);
    },
    redraft: () => createDraftFrom(contract),
    async deleteDraft() {
      if (!checkPermission(['contract'], 'd')) return;
      const isConfirmed = await confirm({
        title: t('delete.title', { name }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const result = await commit(
        [replaceRevision(contract, { ...contract, deleted: true })],
        {
          successMessage: t('delete.done'),
          canUndo: true,
        },
      );
      if (result.ok) router.dismissTo(`/objects/${contract.ownerObjectId}`);
    },
  };
}
