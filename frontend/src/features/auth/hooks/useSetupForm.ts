import { registerRequestSchema } from '@standbook/domain';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import {
  useRequestSubmit,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useFormat } from '../../../locales';
import { registerAccount, useAppDispatch } from '../../../store';

const setupSchema = registerRequestSchema.omit({ language: true });

export type SetupValues = z.infer<typeof setupSchema>;

const EMPTY_VALUES: SetupValues = {
  name: '',
  email: '',
  password: '',
  companyName: '',
  operationName: '',
  regionName: '',
};

/** Most companies have one operation, so its name follows the company's until it is edited. */
function useOperationNameDefault({
  subscribe,
  setValue,
}: UseFormReturn<SetupValues>): void {
  useEffect(() => {
    let previousName = '';
    return subscribe({
      name: 'companyName',
      formState: { values: true },
      callback({ values: { companyName, operationName } }) {
        const isDefault = operationName === previousName;
        previousName = companyName;
        if (isDefault && operationName !== companyName)
          setValue('operationName', companyName, {
            shouldValidate: companyName !== '',
          });
      },
    });
  }, [setValue, subscribe]);
}

export function useSetupForm(): {
  form: UseFormReturn<SetupValues>;
  submit: () => Promise<void>;
} {
  const dispatch = useAppDispatch();
  const { language } = useFormat();
  const form = useZodForm(setupSchema, EMPTY_VALUES);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useUnsavedChangesGuard(isDirty && !isSubmitting && !isSubmitSuccessful);
  useOperationNameDefault(form);

  const submit = useRequestSubmit(
    form,
    (values) => dispatch(registerAccount({ ...values, language })),
    { EMAIL_ALREADY_REGISTERED: 'email' },
  );

  return { form, submit };
}
