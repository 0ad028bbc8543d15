import { resetToUnsignedDraft, type Contract } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  TextField,
  useUnsavedChangesGuard,
} from '../../../components';
import { selectSession, useAppSelector, useCommit } from '../../../store';
import { ContractLoader } from '../components/ContractLoader';
import { SignaturePad } from '../components/SignaturePad';
import { useReturnToContract } from '../hooks/useReturnToContract';
import { toDrawnSignature, useSignatureForm } from '../hooks/useSignatureForm';
import { replaceRevision } from '../lib/contractEdits';

function SellerSignatureForm({ current }: { current: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const [contract] = useState(current);
  const commit = useCommit();
  const returnToContract = useReturnToContract(contract.id);
  const signerName = useAppSelector(selectSession)?.name ?? '';
  const form = useSignatureForm({ signerName, isConfirmed: true });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (values) => {
    const next = {
      ...resetToUnsignedDraft(contract),
      sellerSignature: toDrawnSignature(values),
    };
    const result = await commit([replaceRevision(contract, next)], {
      successMessage: t('seller.saved'),
    });
    if (!result.ok) return;
    allowLeaving();
    returnToContract();
  });

  return (
    <Screen
      leading="close"
      title={t('seller.sign')}
      subtitle={contract.parties.seller.name}
      footer={
        <Button
          icon="checkmark"
          label={t('seller.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField
        control={form.control}
        name="signerName"
        label={t('sign.name')}
        autoCapitalize="words"
      />
      <SignaturePad form={form} />
      <Notice tone="neutral" message={t('seller.explanation')} />
    </Screen>
  );
}

export function SellerSignatureScreen(): ReactElement {
  return (
    <ContractLoader action="u">
      {(contract) => <SellerSignatureForm current={contract} />}
    </ContractLoader>
  );
}
