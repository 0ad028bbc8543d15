import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../files';

function getFile(name: string): File {
  return new File(Paths.document, name);
}

export const nativeFiles: FileStore = {
  hasFile: async (name) => getFile(name).exists,
  readBytes: async (name) => getFile(name).bytes(),
  async writeBytes(name, bytes) {
    // The move keeps an interrupted write from leaving a truncated file.
    const partialFile = getFile(`${name}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    await partialFile.move(getFile(name), { overwrite: true });
  },
  readExternalBytes: async (uri) => new File(uri).bytes(),
  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) {
      file.delete();
    }
  },
  getUri: async (name) => getFile(name).uri,
  async createUploadPart(name, mimeType) {
    const file = getFile(name);
    return { uri: file.uri, name: file.name, type: mimeType };
  },
};
