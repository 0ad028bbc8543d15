import {
  createErrorBody,
  DomainError,
  SERVER_TIME_HEADER,
  type ErrorCode,
} from '@standbook/domain';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

const CODES_BY_PARSER_ERROR: Partial<Record<string, ErrorCode>> = {
  HPE_HEADER_OVERFLOW: 'HEADERS_TOO_LARGE',
  HPE_CHUNK_EXTENSIONS_OVERFLOW: 'PAYLOAD_TOO_LARGE',
  // The app repeats a request after a 5xx, and takes a coded 4xx as final.
  ERR_HTTP_REQUEST_TIMEOUT: 'SERVICE_UNAVAILABLE',
};

/** Answers the requests that Node refuses before Express sees them, with the usual error body. */
export function handleClientError(
  { code = '' }: NodeJS.ErrnoException,
  socket: Socket,
): void {
  const error = new DomainError(
    CODES_BY_PARSER_ERROR[code] ?? 'VALIDATION_FAILED',
  );
  const body = JSON.stringify(createErrorBody(error));
  const lines = [
    `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    `${SERVER_TIME_HEADER}: ${Date.now()}`,
    '',
    body,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  socket.destroy();
}
