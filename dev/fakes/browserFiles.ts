import type { FileStore } from '@standbook/frontend/src/platform';

// Cache Storage keeps the files across reloads, as a phone does across restarts.
const CACHE_NAME = 'standbook-files';

function getCacheKey(name: string): string {
  return `/files/${encodeURIComponent(name)}`;
}

async function findFile(name: string): Promise<Response | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return cache.match(getCacheKey(name));
}

async function readBlob(name: string): Promise<Blob> {
  const response = await findFile(name);
  if (!response) {
    throw new Error(`File ${name} does not exist.`);
  }
  return response.blob();
}

export const browserFiles: FileStore = {
  hasFile: async (name) => (await findFile(name)) !== undefined,
  async readBytes(name) {
    const blob = await readBlob(name);
    return new Uint8Array(await blob.arrayBuffer());
  },
  async writeBytes(name, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(name), new Response(new Uint8Array(bytes)));
  },
  async readExternalBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  async deleteFile(name) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(name));
  },
  getUri: async (name) => URL.createObjectURL(await readBlob(name)),
  createUploadPart: async (name, mimeType) =>
    new File([await readBlob(name)], name.slice(name.lastIndexOf('/') + 1), {
      type: mimeType,
    }),
};
