import { DomainError, registerRequestSchema } from '@standbook/domain';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useUnsavedChangesGuard, useZodForm } from '../../../components';
import { useErrorMessage, useFormat } from '../../../locales';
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
  const getErrorMessage = useErrorMessage();
  const { language } = useFormat();
  const form = useZodForm(setupSchema, EMPTY_VALUES);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useUnsavedChangesGuard(isDirty && !isSubmitting && !isSubmitSuccessful);

  const submit = form.handleSubmit(async (values) => {
    try {
      await dispatch(registerAccount({ ...values, language }));
    } catch (error) {
      const isEmailTaken =
        error instanceof DomainError &&
        error.code === 'EMAIL_ALREADY_REGISTERED';
      form.setError(
        isEmailTaken ? 'email' : 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: isEmailTaken },
      );
    }
  });

  return { form, submit };
}
