import { OBJECT_COLUMNS } from '@standbook/domain';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  isTruncationOf,
  LONG_TEXTS_FILE_NAME,
  longTextSchema,
  type LongText,
} from '../long-texts';
import type { RawFeature, RawLayer, SourceFile } from './raw-layer';
import { createDamagedError } from './source-files';

async function readLongTexts(file: SourceFile): Promise<LongText[]> {
  const text = await readFile(file.path, 'utf8');
  try {
    return longTextSchema.array().parse(JSON.parse(text));
  } catch {
    throw createDamagedError(file);
  }
}

/** Completes the values that an export truncated. A value that was edited since stays. */
export async function* restoreLongTexts(
  features: RawLayer['features'],
  files: SourceFile[],
): AsyncGenerator<RawFeature> {
  const file = files.find(
    ({ name }) => path.basename(name) === LONG_TEXTS_FILE_NAME,
  );
  if (!file) {
    yield* features;
    return;
  }
  const textsByCell = new Map(
    (await readLongTexts(file)).map(({ id, column, text }) => [
      `${id} ${column}`,
      text,
    ]),
  );
  for await (const { properties, geometry } of features) {
    const id = String(properties[OBJECT_COLUMNS.id]);
    const entries = Object.entries(properties).map(([column, value]) => {
      const text = textsByCell.get(`${id} ${column}`);
      return [column, isTruncationOf(value, text) ? text : value] as const;
    });
    yield { properties: Object.fromEntries(entries), geometry };
  }
}
