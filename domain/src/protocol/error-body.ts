import { DomainError, type ErrorCode, type ErrorDetails } from '../errors';

export interface ErrorBody {
  error: { code: ErrorCode; message: string; details: ErrorDetails };
}

export function createErrorBody({
  code,
  message,
  details,
}: DomainError): ErrorBody {
  return { error: { code, message, details } };
}

/** Translates the errors that an HTTP framework raises for a malformed request. */
export function toRequestError(error: unknown): DomainError | null {
  if (error instanceof DomainError) {
    return error;
  }
  const status = (error as { status?: unknown } | null)?.status;
  if (typeof status !== 'number' || status < 400 || status >= 500) {
    return null;
  }
  return status === 413
    ? new DomainError('PAYLOAD_TOO_LARGE')
    : new DomainError('VALIDATION_FAILED', {
        path: '',
        reason: 'The request is malformed',
      });
}
