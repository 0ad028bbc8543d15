import { DomainError, type ErrorCode } from '@standbook/domain';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { NetworkError } from '../../api';
import { isExpectedError, useErrorMessage } from '../../locales';
import { useServices } from '../../platform';

/**
 * Returns the submit handler of a form that goes to the server. A refusal shows
 * beside the field that `fieldsByErrorCode` names, or else in `SubmitError`.
 */
export function useRequestSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendRequest: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Input>>> = {},
): () => Promise<void> {
  const getErrorMessage = useErrorMessage();
  const { crashReporter } = useServices();

  const submit = form.handleSubmit(async (values) => {
    try {
      await sendRequest(values);
    } catch (error) {
      if (!isExpectedError(error)) crashReporter.reportError(error);
      const field =
        error instanceof DomainError
          ? fieldsByErrorCode[error.code]
          : undefined;
      form.setError(
        field ?? 'root',
        {
          type: error instanceof NetworkError ? 'network' : 'server',
          message: getErrorMessage(error),
        },
        { shouldFocus: field !== undefined },
      );
    }
  });
  return () => submit();
}
