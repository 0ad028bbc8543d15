import { DomainError, IMPORT_LIMITS } from '@standbook/domain';
import type { Request } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { rmSync } from 'node:fs';
import type { SourceFile } from '../geodata/readers/raw-layer';
import type { BodyParser } from '../http/body-parsers';

const MAX_UPLOAD_BYTES = IMPORT_LIMITS.uploadMb * 1024 * 1024;
/** Leaves room for the multipart framing. */
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1024;

const parseMultipart = multer({
  storage: diskStorage({}),
  defParamCharset: 'utf8',
  limits: {
    fileSize: MAX_UPLOAD_BYTES,
    files: IMPORT_LIMITS.fileCount,
    fields: 10,
    fieldSize: 1000,
  },
}).array('files');

function createTooLargeError(): DomainError {
  return new DomainError('IMPORT_TOO_LARGE', {
    limitMb: IMPORT_LIMITS.uploadMb,
  });
}

function toDomainError(error: Error): DomainError {
  return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? createTooLargeError()
    : new DomainError('VALIDATION_FAILED', {
        path: 'files',
        reason: error.message,
      });
}

export function listUploads({ files }: Request): SourceFile[] {
  return (Array.isArray(files) ? files : []).map(({ originalname, path }) => ({
    name: originalname,
    path,
  }));
}

/** multer limits each file, and a chunked request declares no total. */
function abortOversizedBody(request: Request): void {
  let receivedBytes = 0;
  request.on('data', (chunk: Buffer) => {
    receivedBytes += chunk.length;
    if (receivedBytes > 2 * MAX_BODY_BYTES) request.destroy();
  });
}

/** Streams the field `files` to temporary files, which last until the response ends. */
export const UPLOAD_PARSER: BodyParser = {
  contentType: 'multipart/form-data',
  parse(request, response, next) {
    if (Number(request.get('content-length')) > MAX_BODY_BYTES) {
      return next(createTooLargeError());
    }
    void parseMultipart(request, response, (error: unknown) => {
      if (error instanceof Error) return next(toDomainError(error));
      response.once('close', () => {
        for (const { path } of listUploads(request)) {
          rmSync(path, { force: true });
        }
      });
      const files = Array.isArray(request.files) ? request.files : [];
      const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
      next(totalBytes > MAX_UPLOAD_BYTES ? createTooLargeError() : undefined);
    });
    abortOversizedBody(request);
  },
};
