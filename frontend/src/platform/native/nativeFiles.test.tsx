import { File, Paths } from 'expo-file-system';

import { nativeFiles } from './nativeFiles';

const BYTES = Uint8Array.of(1, 2, 3);

describe('nativeFiles', () => {
  it('writes into a missing directory below the document directory', async () => {
    await nativeFiles.writeBytes('media/new/photo.jpg', BYTES);

    const file = new File(Paths.document, 'media/new/photo.jpg');
    expect(await file.bytes()).toEqual(BYTES);
  });

  it('replaces an existing file', async () => {
    await nativeFiles.writeBytes('contract.pdf', BYTES);

    await nativeFiles.writeBytes('contract.pdf', Uint8Array.of(9));

    expect(await nativeFiles.readBytes('contract.pdf')).toEqual(
      Uint8Array.of(9),
    );
  });

  it('deletes a file', async () => {
    await nativeFiles.writeBytes('old.jpg', BYTES);

    await nativeFiles.deleteFile('old.jpg');

    expect(await nativeFiles.hasFile('old.jpg')).toBe(false);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(
      nativeFiles.deleteFile('missing.jpg'),
    ).resolves.toBeUndefined();
  });

  it('builds an upload part as a file reference', async () => {
    const part = await nativeFiles.createUploadPart(
      'media/a.jpg',
      'image/jpeg',
    );

    expect(part).toEqual({
      uri: `${Paths.document.uri}media/a.jpg`,
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});
