import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from '../Notice';

/** Shows the refusal of a form that belongs to none of its fields. */
export function SubmitError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const error = useFormState({ control }).errors.root;
  if (!error?.message) return null;
  return error.type === 'network' ? (
    <Notice tone="neutral" icon="cloud-offline" message={error.message} />
  ) : (
    <Notice tone="danger" message={error.message} />
  );
}
