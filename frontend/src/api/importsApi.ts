import type { Bounds, Position, SourceLayer } from '@standbook/domain';
import type { AxiosInstance } from 'axios';

import type { UploadPart } from '../platform/files';
import { getTransferTimeoutMs, type ApiSchemas } from './httpClient';
import type { MultipartForm } from './mediaApi';

/** The server reads or checks the whole file before it answers. */
const PROCESSING_TIMEOUT_MS = 10 * 60 * 1000;

// OpenAPI has no tuples, so positions and bounds take their types from the domain.

export type Import = Omit<ApiSchemas['Import'], 'bounds'> & {
  bounds: Bounds | null;
};
export type ImportChoice = ApiSchemas['ImportChoice'];
export type ImportForecast = ApiSchemas['ImportForecast'];
export type ImportScope = Omit<ApiSchemas['ImportUpload'], 'files'>;

type ResultOf<Status> = Extract<
  ApiSchemas['ImportReadResult'],
  { status: Status }
>;

export type ImportLayer = SourceLayer &
  Pick<ResultOf<'ready'>['layers'][number], 'mapping' | 'isMappingRemembered'>;

export type CrsSuggestion = Omit<
  ResultOf<'needsCrs'>['suggestions'][number],
  'position'
> & { position: Position };

export type ImportReadResult =
  | ResultOf<'needsEncoding'>
  | { status: 'needsCrs'; fileName: string; suggestions: CrsSuggestion[] }
  | { status: 'ready'; layers: ImportLayer[] };

interface UploadOptions {
  byteCount: number;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

export interface ImportsApi {
  upload(
    scope: ImportScope,
    files: UploadPart[],
    options: UploadOptions,
  ): Promise<Import>;
  read(
    id: string,
    request: ApiSchemas['ImportReadRequest'],
    signal: AbortSignal,
  ): Promise<ImportReadResult>;
  forecast(
    id: string,
    choice: ImportChoice,
    signal: AbortSignal,
  ): Promise<ImportForecast>;
  start(id: string, choice: ImportChoice): Promise<void>;
  undo(id: string): Promise<void>;
  get(id: string, signal: AbortSignal): Promise<Import>;
  list(scope: ImportScope, signal: AbortSignal): Promise<Import[]>;
}

function getImportPath(id: string): string {
  return `/imports/${encodeURIComponent(id)}`;
}

export function createImportsApi(http: AxiosInstance): ImportsApi {
  return {
    async upload(
      { companyId, regionId },
      files,
      { byteCount, signal, onProgress },
    ) {
      const form: MultipartForm = new FormData();
      form.append('companyId', companyId);
      form.append('regionId', regionId);
      for (const file of files) form.append('files', file);
      const response = await http.post<Import>('/imports', form, {
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: getTransferTimeoutMs(byteCount),
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return response.data;
    },
    async read(id, request, signal) {
      const response = await http.post<ImportReadResult>(
        `${getImportPath(id)}/read`,
        request,
        { timeout: PROCESSING_TIMEOUT_MS, signal },
      );
      return response.data;
    },
    async forecast(id, choice, signal) {
      const response = await http.post<ImportForecast>(
        `${getImportPath(id)}/forecast`,
        choice,
        { timeout: PROCESSING_TIMEOUT_MS, signal },
      );
      return response.data;
    },
    async start(id, choice) {
      await http.post(`${getImportPath(id)}/start`, choice);
    },
    async undo(id) {
      await http.post(`${getImportPath(id)}/undo`);
    },
    async get(id, signal) {
      return (await http.get<Import>(getImportPath(id), { signal })).data;
    },
    async list(scope, signal) {
      const response = await http.get<{ imports: Import[] }>('/imports', {
        params: scope,
        signal,
      });
      return response.data.imports;
    },
  };
}
