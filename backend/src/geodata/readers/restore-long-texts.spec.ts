import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withTemporaryDirectory } from '../../temporary-directory';
import { restoreLongTexts } from './restore-long-texts';

const TEXT = '€'.repeat(100);
const LONG_TEXTS = [{ id: 'a', name: '1 a', column: 'notes', text: TEXT }];

function restoreNotes(
  notes: string,
  content = JSON.stringify(LONG_TEXTS),
): Promise<unknown> {
  return withTemporaryDirectory(async (directory) => {
    const file = {
      name: 'long-texts.json',
      path: path.join(directory, 'upload'),
    };
    await writeFile(file.path, content);
    const feature = { properties: { sb_id: 'a', notes }, geometry: null };
    const result = await restoreLongTexts([feature], [file]).next();
    return result.done ? null : result.value.properties.notes;
  });
}

it('completes a text that was truncated to the characters within 254 bytes', async () => {
  expect(await restoreNotes('€'.repeat(84))).toBe(TEXT);
});

it('keeps a text that was shortened further since the export', async () => {
  expect(await restoreNotes('€€')).toBe('€€');
});

it('names a damaged file', async () => {
  await expect(restoreNotes('€', '[{')).rejects.toMatchObject({
    code: 'IMPORT_FILE_DAMAGED',
    details: { fileName: 'long-texts.json' },
  });
});
