import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface ReferenceFile<Expected> {
  /** `<category>/<file name>`, for test titles. */
  name: string;
  filePath: string;
  expected: Expected;
}

export function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Lists the files that `$REFERENCE_DATA_DIR/<category>/expected.json` describes. */
export function listReferenceFiles<Expected>(
  category: string,
): ReferenceFile<Expected>[] {
  const dataDirectory = process.env.REFERENCE_DATA_DIR;
  if (!dataDirectory) {
    throw new Error(
      `REFERENCE_DATA_DIR must name a directory that contains ${category}/expected.json.`,
    );
  }
  const directory = path.resolve(dataDirectory, category);
  const expectedByFileName = readJsonFile(
    path.join(directory, 'expected.json'),
  ) as Record<string, Expected>;
  return Object.entries(expectedByFileName).map(([fileName, expected]) => ({
    name: `${category}/${fileName}`,
    filePath: path.join(directory, fileName),
    expected,
  }));
}
