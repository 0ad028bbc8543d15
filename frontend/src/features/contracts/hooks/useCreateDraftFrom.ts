import { resetToUnsignedDraft, type ContractContent } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePermissionGuard, useRunAction } from '../../../components';
import { useServices } from '../../../platform';
import type { DocumentEdit } from '../../../sync';
import { useAddContract } from './useAddContract';
import { useRefreshSubject } from './useRefreshSubject';

/** `otherEdits` are saved in the same change set. */
type CreateDraftFrom = (
  source: ContractContent,
  otherEdits?: DocumentEdit[],
) => Promise<void>;

/** Returns a function that saves the terms of `source` as a new draft and opens it. */
export function useCreateDraftFrom(): CreateDraftFrom {
  const { t } = useTranslation('contracts');
  const router = useRouter();
  const { crypto } = useServices();
  const checkPermission = usePermissionGuard();
  const runAction = useRunAction();
  const addContract = useAddContract();
  const refreshSubject = useRefreshSubject();

  return async (source, otherEdits) => {
    if (!checkPermission(['contract'], 'c')) return;
    await runAction(async () => {
      const draft = {
        ...resetToUnsignedDraft(await refreshSubject(source)),
        id: crypto.createUuid(),
      };
      if (await addContract(draft, t('void.redrafted'), otherEdits))
        router.replace(`/contracts/${draft.id}`);
    });
  };
}
