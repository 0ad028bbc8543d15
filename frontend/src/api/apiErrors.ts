import { DomainError, ERROR_CATALOG, type ErrorCode } from '@standbook/domain';
import { z } from 'zod';

/** No answer from the server: offline, timed out, aborted or intercepted. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_CATALOG) as ErrorCode[]),
  details: z.record(z.string(), z.union([z.string(), z.number()])).default({}),
});

const FALLBACK_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  408: 'SERVICE_UNAVAILABLE',
  413: 'PAYLOAD_TOO_LARGE',
  429: 'RATE_LIMITED',
};

/** Falls back on `status` for a proxy's error page or a newer server's code. */
export function toDomainError(status: number, error: unknown): DomainError {
  const result = errorSchema.safeParse(error);
  if (result.success) {
    return new DomainError(result.data.code, result.data.details);
  }
  const isClientError = status >= 400 && status < 500;
  return new DomainError(
    FALLBACK_CODE_BY_STATUS[status] ??
      (isClientError ? 'VALIDATION_FAILED' : 'SERVICE_UNAVAILABLE'),
  );
}

/** True for the errors that a request is expected to fail with. */
export function isApiError(error: unknown): boolean {
  return error instanceof NetworkError || error instanceof DomainError;
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof DomainError && codes.includes(error.code);
}

/** True if repeating the request cannot succeed, even with a new session. */
export function isRejection(error: unknown): error is DomainError {
  return (
    error instanceof DomainError &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}
