import type { SourceFeature } from '@standbook/domain';
import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export function writeJsonLines(
  filePath: string,
  items: AsyncIterable<object>,
): Promise<void> {
  async function* serialiseItems(): AsyncGenerator<string> {
    for await (const item of items) yield `${JSON.stringify(item)}\n`;
  }
  return pipeline(serialiseItems, createWriteStream(filePath));
}

export async function* readJsonLines<Item>(
  filePath: string,
): AsyncGenerator<Item> {
  const handle = await open(filePath);
  try {
    for await (const line of handle.readLines()) {
      yield JSON.parse(line) as Item;
    }
  } finally {
    await handle.close();
  }
}

/** The file holds one `SourceFeature` per line, as JSON. */
export function getFeatureFilePath(
  directory: string,
  layerIndex: number,
): string {
  return path.join(directory, `layer-${layerIndex}.jsonl`);
}

export function readFeatureFile(
  directory: string,
  layerIndex: number,
): AsyncGenerator<SourceFeature> {
  return readJsonLines(getFeatureFilePath(directory, layerIndex));
}
