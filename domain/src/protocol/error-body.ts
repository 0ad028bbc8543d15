import type { DomainError, ErrorCode, ErrorDetails } from '../errors';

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
