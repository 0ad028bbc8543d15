import {
  isContractLocked,
  resetToUnsignedDraft,
  type Contract,
  type ContractContent,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorName, useConfirm } from '../../../components';
import { useCommit } from '../../../store';
import {
  createFieldUpdate,
  listChangedFields,
  listConflictingFields,
} from '../../../sync';
import { ContractForm } from '../components/ContractForm';
import { ContractLoader } from '../components/ContractLoader';
import { useReturnToContract } from '../hooks/useReturnToContract';

function ContractEditor({ current }: { current: Contract }): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const [original] = useState(current);
  const commit = useCommit();
  const confirm = useConfirm();
  const getAuthorName = useAuthorName(current.companyId);
  const returnToContract = useReturnToContract(current.id);

  async function confirmOverwrite(edited: ContractContent): Promise<boolean> {
    if (
      isContractLocked(current) ||
      listConflictingFields(original, edited, current).length === 0
    )
      return true;
    return confirm({
      title: t('form.conflictTitle'),
      message: t('form.conflictMessage', {
        author: getAuthorName(current.updatedBy),
      }),
      confirmLabel: t('form.conflictConfirm'),
      cancelLabel: t('common:unsavedChanges.keepEditing'),
    });
  }

  async function saveContract(edited: ContractContent): Promise<boolean> {
    if (listChangedFields(original, edited).length === 0) return true;
    if (!(await confirmOverwrite(edited))) return false;
    const { id, update } = createFieldUpdate(original, edited);
    const result = await commit(
      [
        {
          id,
          update: (stored) =>
            resetToUnsignedDraft(update(stored) as ContractContent),
        },
      ],
      { successMessage: t('form.saved') },
    );
    return result.ok;
  }

  return (
    <ContractForm
      isNew={false}
      original={original}
      onSave={saveContract}
      onSaved={returnToContract}
    />
  );
}

export function EditContractScreen(): ReactElement {
  return (
    <ContractLoader action="u">
      {(contract) => <ContractEditor current={contract} />}
    </ContractLoader>
  );
}
