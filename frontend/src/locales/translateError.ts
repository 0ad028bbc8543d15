import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Formatter } from '@standbook/domain';
import { errors } from './en/errors';

type MessageCode = keyof typeof errors;

const codedErrorSchema = z.looseObject({
  code: z.custom<MessageCode>(isErrorCode),
  details: z.record(z.string(), z.unknown()).optional(),
});

export function isErrorCode(value: unknown): value is MessageCode {
  return typeof value === 'string' && Object.hasOwn(errors, value);
}

function parseError(
  error: unknown,
): z.infer<typeof codedErrorSchema> | undefined {
  const isNetworkError =
    error instanceof Error && error.name === 'NetworkError';
  return isNetworkError
    ? { code: 'NETWORK_ERROR' }
    : codedErrorSchema.safeParse(error).data;
}

/** True for an error with a specific message; any other is a defect worth reporting. */
export function isExpectedError(error: unknown): boolean {
  return parseError(error) !== undefined;
}

/** Translates a `DomainError`, `Violation` or `NetworkError`; other errors get a general message. */
export function translateError(
  error: unknown,
  t: TFunction<'errors'>,
  format: Formatter,
): string {
  const codedError = parseError(error);
  if (!codedError) return t('INTERNAL_ERROR');

  // A Violation holds its values at the top level.
  const replacements = Object.entries(codedError.details ?? codedError).map(
    ([name, value]) =>
      [name, typeof value === 'number' ? format.number(value) : value] as const,
  );
  return t(codedError.code, { replace: Object.fromEntries(replacements) });
}
