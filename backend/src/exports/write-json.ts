import type { ExportFeature } from '@standbook/domain';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

async function* serialiseArray(
  items: AsyncIterable<object>,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]';
}

/** Writes one item a line. */
export function writeJsonArray(
  filePath: string,
  items: AsyncIterable<object>,
): Promise<void> {
  return pipeline(serialiseArray(items), createWriteStream(filePath));
}

export function writeGeoJson(
  filePath: string,
  features: AsyncIterable<ExportFeature>,
): Promise<void> {
  async function* serialiseCollection(): AsyncGenerator<string> {
    yield '{"type":"FeatureCollection","features":';
    yield* serialiseArray(features);
    yield '}';
  }
  return pipeline(serialiseCollection, createWriteStream(filePath));
}
