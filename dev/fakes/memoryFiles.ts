import type { FileStore } from '@standbook/frontend/src/platform/files';

const URI_PREFIX = 'memory:///';

export interface MemoryFiles extends FileStore {
  listFileNames(): string[];
}

/** External URIs may be `data:` URIs or results of `getUri`. */
export function createMemoryFiles(): MemoryFiles {
  const bytesByName = new Map<string, Uint8Array>();

  async function readBytes(name: string): Promise<Uint8Array> {
    const bytes = bytesByName.get(name);
    if (!bytes) {
      throw new Error(`File ${name} does not exist.`);
    }
    return bytes;
  }

  return {
    readBytes,
    hasFile: async (name) => bytesByName.has(name),
    async writeBytes(name, bytes) {
      bytesByName.set(name, bytes);
    },
    readExternalBytes: async (uri) =>
      uri.startsWith('data:')
        ? new Uint8Array(await (await fetch(uri)).arrayBuffer())
        : readBytes(uri.slice(URI_PREFIX.length)),
    async deleteFile(name) {
      bytesByName.delete(name);
    },
    getUri: async (name) => URI_PREFIX + name,
    createUploadPart: async (name, type) =>
      new Blob([new Uint8Array(await readBytes(name))], { type }),
    listFileNames: () => [...bytesByName.keys()],
  };
}
