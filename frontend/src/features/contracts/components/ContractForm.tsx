import { getPartyRoles, type ContractContent } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  showToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useCanReadParents } from '../hooks/useCanReadParents';
import { createFormSchema, getFormValues } from '../lib/contractForm';
import { PartyFields } from './PartyFields';
import { PriceFields } from './PriceFields';
import {
  ExecutionFields,
  PaymentFields,
  RentFields,
  UsageKindFields,
} from './TermsFields';

interface ContractFormProps {
  /** The contract as it was when editing began. */
  original: ContractContent;
  isNew: boolean;
  /** Resolves to whether `edited` was saved. */
  onSave: (edited: ContractContent) => Promise<boolean>;
  onSaved: () => void;
}

export function ContractForm({
  original,
  isNew,
  onSave,
  onSaved,
}: ContractFormProps): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const format = useFormat();
  const { kind, subject } = original;
  const { control, handleSubmit, formState } = useZodForm(
    createFormSchema(kind),
    getFormValues(original, isNew),
  );
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const canReadParents = useCanReadParents(kind);
  const companyRole = useWatch({ control, name: 'companyRole' }) as
    'lessor' | 'lessee';
  const roles = getPartyRoles(
    kind === 'usage' ? { ...original, companyRole } : original,
    format.language,
  );

  const submit = handleSubmit(
    async (terms) => {
      if (!(await onSave({ ...original, ...terms }))) return;
      allowLeaving();
      onSaved();
    },
    // A date field cannot take the focus, so its error may be out of view.
    () => showToast({ message: t('form.invalid'), tone: 'danger' }),
  );

  return (
    <Screen
      leading="close"
      title={t(isNew ? `form.newTitle.${kind}` : 'form.editTitle')}
      subtitle={`${subject.name} · ${format.hectares(subject.areaHa)}`}
      footer={
        <Button
          icon="checkmark"
          label={t('form.save')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {isNew && !canReadParents && <Notice message={t('form.hiddenParents')} />}
      {original.status === 'sent' && <Notice message={t('form.sentWarning')} />}
      {original.sellerSignature && (
        <Notice tone="info" message={t('form.signatureWarning')} />
      )}
      {kind === 'usage' && <UsageKindFields control={control} />}
      <PartyFields control={control} party="buyer" label={roles.buyer} />
      {kind === 'stumpage' ? (
        <>
          <PriceFields control={control} />
          <ExecutionFields control={control} />
        </>
      ) : (
        <RentFields control={control} />
      )}
      <PartyFields control={control} party="seller" label={roles.seller} />
      <PaymentFields control={control} />
    </Screen>
  );
}
