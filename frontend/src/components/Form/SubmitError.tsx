import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from '../Notice';

/** Shows the refusal of a form that belongs to none of its fields. */
export function SubmitError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
