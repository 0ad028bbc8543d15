import {
  EXPORT_FILE_TYPES,
  exportRequestSchema,
  LIMITS,
} from '@standbook/domain';
import { pipeline } from 'node:stream/promises';
import { createJsonParser } from '../http/body-parsers';
import { companyParamsDto } from '../http/common.dto';
import { defineRoute } from '../http/route';
import { fileDto } from '../media/dto/media.dto';
import { createArchiveStream } from './archive.service';
import { exportObjects } from './exports.service';

export const EXPORT_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/companies/{companyId}/exports',
      operationId: 'exportObjects',
      summary: 'Get objects as a geodata file; needs read permission on each',
      params: companyParamsDto,
      body: exportRequestSchema.meta({ id: 'ExportRequest' }),
      bodyParser: createJsonParser(LIMITS.pushBodyBytes),
      response: {
        status: 200,
        description: 'The file, in WGS 84',
        schema: fileDto,
        contentType: '*/*',
      },
      errors: [
        'NOT_A_MEMBER',
        'EXPORT_OBJECTS_MISSING',
        'GEODATA_TIMEOUT',
        'GEODATA_OUT_OF_MEMORY',
      ],
    },
    async ({ context, session, params, body }) =>
      (response) =>
        exportObjects(
          context,
          session.user.id,
          { ...body, ...params },
          (content) =>
            pipeline(
              content,
              response.type(EXPORT_FILE_TYPES[body.format].mimeType),
            ),
        ),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/companies/{companyId}/archive',
      operationId: 'downloadArchive',
      summary: 'Get all documents and files of a company; for administrators',
      params: companyParamsDto,
      response: {
        status: 200,
        description: 'A ZIP file, streamed',
        schema: fileDto,
        contentType: 'application/zip',
      },
      errors: ['NOT_A_MEMBER', 'PERMISSION_DENIED'],
    },
    async ({ context, session, params }) => {
      const archive = await createArchiveStream(
        context,
        session.user.id,
        params.companyId,
      );
      return (response) => pipeline(archive, response.type('application/zip'));
    },
  ),
];
