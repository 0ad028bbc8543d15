import { LIMITS, mediaUploadSchema } from '@standbook/domain';
import { pipeline } from 'node:stream/promises';
import { createSingleFileParser, getFileBytes } from '../http/body-parsers';
import { idParamsDto } from '../http/common.dto';
import { defineRoute } from '../http/route';
import { fileDto, mediaUploadDto, storedMediaDto } from './dto/media.dto';
import { downloadMedia, uploadMedia } from './media.service';

export const MEDIA_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/media',
      operationId: 'uploadMedia',
      summary:
        'Store a JPEG, PNG or PDF of up to 20 MB; repeating an upload is safe',
      body: mediaUploadSchema,
      documentedBody: mediaUploadDto,
      bodyParser: createSingleFileParser(LIMITS.attachmentBytes),
      response: {
        status: 201,
        description: 'The attachment id',
        schema: storedMediaDto,
      },
      errors: [
        'NOT_A_MEMBER',
        'PERMISSION_DENIED',
        'MEDIA_CHECKSUM_MISMATCH',
        'MEDIA_TYPE_UNSUPPORTED',
        'MEDIA_ID_CONFLICT',
      ],
    },
    async ({ context, session, body, request }) => {
      await uploadMedia(context, session.user.id, body, getFileBytes(request));
      return { id: body.id };
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/media/{id}',
      operationId: 'downloadMedia',
      summary: 'Get a file; needs read permission on the document that owns it',
      params: idParamsDto,
      response: {
        status: 200,
        description: 'The file',
        schema: fileDto,
        contentType: '*/*',
      },
      errors: ['PERMISSION_DENIED', 'NOT_FOUND'],
    },
    async ({ context, session, params }) => {
      const file = await downloadMedia(context, session.user.id, params.id);
      return (response) => {
        response
          .type(file.contentType)
          .set('Content-Length', String(file.sizeBytes));
        return pipeline(file.stream, response);
      };
    },
  ),
];
