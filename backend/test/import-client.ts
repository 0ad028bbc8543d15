import type { ImportMapping, ReadOptions } from '@standbook/domain';
import type { Test } from 'supertest';
import type {
  ImportChoiceDto,
  ImportDto,
  ReadResultDto,
} from '../src/imports/dto/import.dto';
import type { TestClient } from './test-client';
import { waitUntil } from './wait-until';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportSettings extends ReadOptions {
  layerIndex?: number;
  /** Replaces parts of the suggested mapping. */
  mapping?: Partial<ImportMapping>;
}

export function uploadFiles(client: TestClient, files: TestFile[]): Test {
  const { companyId, regionId } = client.session;
  return files.reduce(
    (request, { name, bytes }) =>
      request.attach('files', Buffer.from(bytes), name),
    client.post('/imports').field({ companyId, regionId }),
  );
}

/** Uploads and reads `files`, and returns what starts their import. */
export async function prepareImport(
  client: TestClient,
  files: TestFile[],
  { layerIndex = 0, mapping, ...options }: ImportSettings = {},
): Promise<{ id: string; choice: ImportChoiceDto }> {
  const { id } = (await uploadFiles(client, files).expect(201))
    .body as ImportDto;
  const response = await client
    .post(`/imports/${id}/read`)
    .send({ language: 'en', ...options });
  const result = response.body as ReadResultDto;
  const layer = result.status === 'ready' ? result.layers[layerIndex] : null;
  if (!layer) throw new Error(`Reading gave no layer: ${response.text}`);
  return {
    id,
    choice: { layerIndex, mapping: { ...layer.mapping, ...mapping } },
  };
}

export async function waitForImport(
  client: TestClient,
  id: string,
): Promise<ImportDto> {
  const getImport = async (): Promise<ImportDto> =>
    (await client.get(`/imports/${id}`).expect(200)).body as ImportDto;
  await waitUntil(
    async () => !['running', 'undoing'].includes((await getImport()).status),
  );
  return getImport();
}

/** Imports into the client's region with the suggested mapping, and waits for the end. */
export async function importFiles(
  client: TestClient,
  files: TestFile[],
  settings?: ImportSettings,
): Promise<ImportDto> {
  const { id, choice } = await prepareImport(client, files, settings);
  await client.post(`/imports/${id}/start`).send(choice).expect(202);
  return waitForImport(client, id);
}
