import { createJsonParser } from '../http/body-parsers';
import { idParamsDto } from '../http/common.dto';
import { defineRoute, type RouteDeclaration } from '../http/route';
import {
  importChoiceDto,
  importDto,
  importForecastDto,
  importListDto,
  importScopeDto,
  importUploadDto,
  readRequestDto,
  readResultDto,
} from './dto/import.dto';
import { readImport } from './import-reading.service';
import {
  createImport,
  forecastImport,
  getImport,
  listImports,
  startImport,
  startUndo,
} from './imports.service';
import { listUploads, UPLOAD_PARSER } from './upload-parser';

const CHOICE_PARSER = createJsonParser(1024 * 1024);

const JOB_OUTCOMES = {
  response: { status: 202, description: 'The import', schema: importDto },
  errors: [
    'NOT_FOUND',
    'PERMISSION_DENIED',
    'IMPORT_STATUS_CONFLICT',
    'IMPORT_ALREADY_RUNNING',
  ],
} satisfies Partial<RouteDeclaration>;

export const IMPORT_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/imports',
      operationId: 'createImport',
      summary: 'Upload geodata files of up to 100 MB, which are kept for a day',
      body: importScopeDto,
      documentedBody: importUploadDto,
      bodyParser: UPLOAD_PARSER,
      response: { status: 201, description: 'The draft', schema: importDto },
      errors: [
        'NOT_A_MEMBER',
        'PERMISSION_DENIED',
        'NOT_FOUND',
        'IMPORT_TOO_LARGE',
      ],
    },
    ({ context, session, body, request }) =>
      createImport(context, session.user.id, body, listUploads(request)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/imports',
      operationId: 'listImports',
      summary:
        "List a region's latest imports; an administrator sees everybody's",
      query: importScopeDto,
      response: {
        status: 200,
        description: 'Newest first',
        schema: importListDto,
      },
      errors: ['NOT_A_MEMBER', 'NOT_FOUND'],
    },
    async ({ context, session, query }) => ({
      imports: await listImports(context, session.user.id, query),
    }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/imports/{id}',
      operationId: 'getImport',
      summary: "Get an import's progress and account",
      params: idParamsDto,
      response: { status: 200, description: 'The import', schema: importDto },
      errors: ['NOT_FOUND'],
    },
    ({ context, session, params }) =>
      getImport(context, session.user.id, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/imports/{id}/read',
      operationId: 'readImport',
      summary: "Read a draft's files",
      params: idParamsDto,
      body: readRequestDto,
      response: {
        status: 200,
        description:
          'The layers with suggested mappings, or a question to answer in the next request',
        schema: readResultDto,
      },
      errors: [
        'NOT_FOUND',
        'IMPORT_STATUS_CONFLICT',
        'IMPORT_UNPACKED_TOO_LARGE',
        'IMPORT_TOO_MANY_FEATURES',
        'IMPORT_FORMAT_UNSUPPORTED',
        'IMPORT_FILE_DAMAGED',
        'IMPORT_FILE_MISSING',
        'IMPORT_EMPTY',
        'IMPORT_COORDINATE_COLUMNS_MISSING',
        'IMPORT_ROW_MALFORMED',
        'IMPORT_CRS_MISMATCH',
        'GEODATA_TIMEOUT',
        'GEODATA_OUT_OF_MEMORY',
      ],
    },
    ({ context, session, params, body }) =>
      readImport(context, session.user.id, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/imports/{id}/forecast',
      operationId: 'forecastImport',
      summary: 'Check every feature of a layer without storing it',
      params: idParamsDto,
      body: importChoiceDto,
      bodyParser: CHOICE_PARSER,
      response: {
        status: 200,
        description: 'The account that the import would give',
        schema: importForecastDto,
      },
      errors: ['NOT_FOUND', 'PERMISSION_DENIED', 'IMPORT_STATUS_CONFLICT'],
    },
    ({ context, session, params, body, signal }) =>
      forecastImport(
        context,
        { userId: session.user.id, signal },
        params.id,
        body,
      ),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/imports/{id}/start',
      operationId: 'startImport',
      summary: 'Store a layer in the background, and remember its mapping',
      params: idParamsDto,
      body: importChoiceDto,
      bodyParser: CHOICE_PARSER,
      ...JOB_OUTCOMES,
    },
    ({ context, session, params, body }) =>
      startImport(context, session.user.id, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/imports/{id}/undo',
      operationId: 'undoImport',
      summary:
        'Revert an import in the background; objects edited since are kept',
      params: idParamsDto,
      ...JOB_OUTCOMES,
    },
    ({ context, session, params }) =>
      startUndo(context, session.user.id, params.id),
  ),
];
