import { registerRequestSchema } from '@standbook/domain';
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

export function useSetupForm(): {
  form: UseFormReturn<SetupValues>;
  submit: () => Promise<void>;
} {
  const dispatch = useAppDispatch();
  const { language } = useFormat();
  const form = useZodForm(setupSchema, EMPTY_VALUES);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useUnsavedChangesGuard(isDirty && !isSubmitting && !isSubmitSuccessful);

  const submit = useRequestSubmit(
    form,
    (values) => dispatch(registerAccount({ ...values, language })),
    { EMAIL_ALREADY_REGISTERED: 'email' },
  );

  return { form, submit };
}
