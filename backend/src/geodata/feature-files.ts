import type { SourceFeature } from '@standbook/domain';
import { open } from 'node:fs/promises';
import path from 'node:path';

/** The file holds one `SourceFeature` per line, as JSON. */
export function getFeatureFilePath(
  directory: string,
  layerIndex: number,
): string {
  return path.join(directory, `layer-${layerIndex}.jsonl`);
}

export async function* readFeatureFile(
  directory: string,
  layerIndex: number,
): AsyncGenerator<SourceFeature> {
  const handle = await open(getFeatureFilePath(directory, layerIndex));
  try {
    for await (const line of handle.readLines()) {
      yield JSON.parse(line) as SourceFeature;
    }
  } finally {
    await handle.close();
  }
}
