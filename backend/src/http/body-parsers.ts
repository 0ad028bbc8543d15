import { DomainError } from '@standbook/domain';
import express, { type Request, type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

export interface BodyParser {
  contentType: string;
  parse: RequestHandler;
}

export function createJsonParser(limitBytes: number): BodyParser {
  return {
    contentType: 'application/json',
    parse: express.json({ limit: limitBytes }),
  };
}

export const DEFAULT_BODY_PARSER = createJsonParser(100 * 1024);

/** Reads text fields into `request.body` and the field `file` into `request.file`. */
export function createSingleFileParser(limitBytes: number): BodyParser {
  const parseMultipart = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: limitBytes, files: 1, fields: 20, fieldSize: 10_000 },
  }).single('file');

  function toDomainError(error: Error): DomainError {
    return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new DomainError('PAYLOAD_TOO_LARGE', { limitBytes })
      : new DomainError('VALIDATION_FAILED', {
          path: '',
          reason: error.message,
        });
  }

  return {
    contentType: 'multipart/form-data',
    parse: (request, response, next) =>
      parseMultipart(request, response, (error: unknown) =>
        next(error instanceof Error ? toDomainError(error) : undefined),
      ),
  };
}

export function getFileBytes({ file }: Request): Buffer {
  if (!file) {
    throw new DomainError('VALIDATION_FAILED', {
      path: 'file',
      reason: 'file is required',
    });
  }
  return file.buffer;
}
