import type { z, ZodError, ZodType } from 'zod';
import { ERROR_CATALOG, type ErrorCode } from './error-catalog';

export type ErrorDetails = Record<string, string | number>;

/** What a rule returns: the code, plus the values that its message shows. */
export type Violation = ErrorDetails & { code: ErrorCode };

export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    const [status, message] = ERROR_CATALOG[code];
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function throwOnViolation(violation: Violation | null): void {
  if (violation) {
    const { code, ...details } = violation;
    throw new DomainError(code, details);
  }
}

/** Reports the first issue, with its dotted `path` and zod's `reason`. */
export function createValidationError({ issues }: ZodError): DomainError {
  return new DomainError('VALIDATION_FAILED', {
    path: issues[0]?.path.join('.') ?? '',
    reason: issues[0]?.message ?? '',
  });
}

/** Returns `input` as parsed by `schema`. Throws `VALIDATION_FAILED`. */
export function parseInput<Schema extends ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}
