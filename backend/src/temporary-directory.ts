import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export async function withTemporaryDirectory<Result>(
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'standbook-'));
  try {
    return await work(directory);
  } finally {
    // A worker that was just killed can still add a file.
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
