import { GEOJSON_FRAME, type ExportFeature } from '@standbook/domain';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

/** Writes one item a line. */
export function writeJsonArray(
  filePath: string,
  items: AsyncIterable<object>,
  { start, end } = { start: '[\n', end: '\n]' },
): Promise<void> {
  async function* serialiseItems(): AsyncGenerator<string> {
    let separator = '';
    yield start;
    for await (const item of items) {
      yield separator + JSON.stringify(item);
      separator = ',\n';
    }
    yield end;
  }
  return pipeline(serialiseItems, createWriteStream(filePath));
}

export function writeGeoJson(
  filePath: string,
  features: AsyncIterable<ExportFeature>,
): Promise<void> {
  return writeJsonArray(filePath, features, GEOJSON_FRAME);
}
