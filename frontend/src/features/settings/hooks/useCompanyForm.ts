import type { Company } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useDocumentEdit,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useFormat } from '../../../locales';
import {
  companyFormSchema,
  isFormField,
  type CompanyFormInput,
  type CompanyFormValues,
} from '../lib/companyForm';

const MAX_QUOTED_LENGTH = 200;

export type CompanyControl = Control<
  CompanyFormInput,
  unknown,
  CompanyFormValues
>;

interface CompanyFormState {
  control: CompanyControl;
  isSaving: boolean;
  submit: () => Promise<void>;
}

export function useCompanyForm(company: Company): CompanyFormState {
  const { t } = useTranslation(['settings', 'objects']);
  const format = useFormat();
  const router = useRouter();

  function formatValue(value: string | number | null): string {
    if (typeof value === 'number') return format.percent(value);
    if (!value) return t('objects:form.emptyValue');
    return value.length > MAX_QUOTED_LENGTH
      ? `${value.slice(0, MAX_QUOTED_LENGTH)}…`
      : value;
  }

  const { original, saveDocument } = useDocumentEdit(
    company,
    (current, path) =>
      isFormField(path)
        ? { label: t(`fields.${path}.label`), text: formatValue(current[path]) }
        : null,
  );
  const { control, handleSubmit, formState } = useZodForm(
    companyFormSchema,
    companyFormSchema.parse(original),
  );
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  const submit = handleSubmit(async (values) => {
    if (!(await saveDocument({ ...original, ...values }))) return;
    allowLeaving();
    router.dismissTo('/settings');
  });

  return { control, isSaving: formState.isSubmitting, submit };
}
