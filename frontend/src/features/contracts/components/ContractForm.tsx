import {
  getPartyRoles,
  type ContractContent,
  type ContractParty,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  showToast,
  useRunAction,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useCanReadParents } from '../hooks/useCanReadParents';
import { useRefreshSubject } from '../hooks/useRefreshSubject';
import { createFormSchema, type ContractTerms } from '../lib/contractForm';
import { KnownPartyChips } from './KnownPartyChips';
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
  /** By default the fields of `original`. */
  initialValues?: FieldValues;
  knownParties?: ContractParty[];
  /** Resolves to whether `edited` was saved. */
  onSave: (edited: ContractContent) => Promise<boolean>;
  onSaved: () => void;
}

export function ContractForm({
  original,
  isNew,
  initialValues = original,
  knownParties = [],
  onSave,
  onSaved,
}: ContractFormProps): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const format = useFormat();
  const { kind, subject } = original;
  const { control, handleSubmit, formState, setValue } = useZodForm(
    createFormSchema(kind),
    initialValues,
  );
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const runAction = useRunAction();
  const refreshSubject = useRefreshSubject();
  const canReadParents = useCanReadParents(kind);
  const companyRole = useWatch({ control, name: 'companyRole' }) as
    'lessor' | 'lessee';
  const roles = getPartyRoles(
    kind === 'usage' ? { ...original, companyRole } : original,
    format.language,
  );

  function selectBuyer(party: ContractParty): void {
    setValue('parties.buyer', party, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
  }

  async function saveTerms(terms: ContractTerms): Promise<void> {
    const edited = { ...original, ...terms };
    // A parcel's identifier is worded in the contract's language.
    const needsNewSubject =
      kind === 'usage' && edited.language !== original.language;
    if (
      !(await onSave(needsNewSubject ? await refreshSubject(edited) : edited))
    )
      return;
    allowLeaving();
    onSaved();
  }

  const submit = handleSubmit(
    (terms) => runAction(() => saveTerms(terms)),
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
      {original.status === 'draft' && original.pdfAttachment && (
        <Notice message={t('form.printedWarning')} />
      )}
      {original.sellerSignature && (
        <Notice tone="info" message={t('form.signatureWarning')} />
      )}
      {kind === 'usage' && <UsageKindFields control={control} />}
      <PartyFields
        control={control}
        party="buyer"
        label={roles.buyer}
        suggestions={
          <KnownPartyChips
            control={control}
            parties={knownParties}
            onSelect={selectBuyer}
          />
        }
      />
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
