import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Formatter } from './createFormatter';
import { errors } from './en/errors';

type MessageCode = keyof typeof errors;

const codedErrorSchema = z.object({
  code: z.custom<MessageCode>(isErrorCode),
  details: z.record(z.string(), z.union([z.string(), z.number()])).catch({}),
});

export function isErrorCode(value: unknown): value is MessageCode {
  return typeof value === 'string' && Object.hasOwn(errors, value);
}

/** Returns the message for any `{ code, details? }`, and a general one for every other error. */
export function translateError(
  error: unknown,
  t: TFunction<'errors'>,
  format: Formatter,
): string {
  const { data } = codedErrorSchema.safeParse(error);
  if (!data) return t('INTERNAL_ERROR');

  const replacements = Object.entries(data.details).map(
    ([name, value]) =>
      [name, typeof value === 'number' ? format.number(value) : value] as const,
  );
  return t(data.code, { replace: Object.fromEntries(replacements) });
}
