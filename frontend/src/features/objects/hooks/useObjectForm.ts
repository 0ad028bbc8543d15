import type { GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  applyObjectFormValues,
  createObjectFormSchema,
  getObjectFormValues,
  showToast,
  useObjectEdit,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';

interface ObjectFormState {
  form: UseFormReturn;
  isSaving: boolean;
  submit: () => Promise<void>;
  areSecondaryFieldsShown: boolean;
  showSecondaryFields: () => void;
}

export function useObjectForm(object: GeoObject): ObjectFormState {
  const { t } = useTranslation('objects');
  const router = useRouter();
  const { original, saveObject } = useObjectEdit(object);
  const schema = useMemo(
    () => createObjectFormSchema(original.type),
    [original.type],
  );
  const form = useZodForm(schema, getObjectFormValues(original));
  const { handleSubmit, formState } = form;
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const [areSecondaryFieldsShown, setAreSecondaryFieldsShown] = useState(false);

  const submit = handleSubmit(
    async (values) => {
      if (!(await saveObject(applyObjectFormValues(original, values)))) return;
      allowLeaving();
      if (router.canGoBack()) router.back();
      else router.replace(`/objects/${object.id}`);
    },
    (errors) => {
      // Any other invalid field takes the focus, which scrolls it into view.
      if (Object.keys(errors).every((key) => key === 'speciesShares'))
        showToast({ message: t('form.invalidShares'), tone: 'danger' });
    },
  );

  return {
    form,
    isSaving: formState.isSubmitting,
    submit,
    areSecondaryFieldsShown,
    showSecondaryFields: () => {
      setAreSecondaryFieldsShown(true);
    },
  };
}
