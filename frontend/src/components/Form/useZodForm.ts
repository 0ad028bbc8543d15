import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { translateIssue, useFormat } from '../../locales';

/** `useForm`, validated by `schema`, with issues in the user's language. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation('validation');
  const format = useFormat();

  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: (issue) => translateIssue(issue, t, format),
    }),
  });
}
