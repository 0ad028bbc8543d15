import type { Account } from '@standbook/dev/company/account';
import { createApiClient } from '@standbook/frontend/src/api';

import { expect } from '../../e2e/support/fixtures';

/** Imports every layer of `file` with the suggested mapping. */
export async function importAllLayers(
  { apiUrl, token, companyId }: Account,
  regionId: string,
  file: File,
): Promise<void> {
  const { imports } = createApiClient({
    baseUrl: apiUrl,
    getToken: () => token,
    onSessionRefused: () => undefined,
  });
  const { signal } = new AbortController();

  for (let layerIndex = 0; ; layerIndex++) {
    const { id } = await imports.upload({ companyId, regionId }, [file], {
      byteCount: file.size,
      signal,
      onProgress: () => undefined,
    });
    const result = await imports.read(id, { language: 'en' }, signal);
    const layers = result.status === 'ready' ? result.layers : [];
    const mapping = layers[layerIndex]?.mapping;
    if (!mapping)
      throw new Error(`${file.name} has no layer: ${result.status}`);
    await imports.start(id, { layerIndex, mapping });
    await expect
      .poll(async () => (await imports.get(id, signal)).status)
      .not.toBe('running');
    if (layerIndex === layers.length - 1) return;
  }
}
