import { strToU8, zipSync } from 'fflate';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkFeatureCount, unpackArchives } from './source-files';

// read-layers.spec.ts has the cases past each limit.

let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'standbook-archive-'));
});

afterAll(() => rm(directory, { recursive: true }));

it('accepts 200,000 features', () => {
  expect(() => checkFeatureCount(200_000)).not.toThrow();
});

it('accepts an archive that declares 500 MB unpacked', async () => {
  const bytes = Buffer.from(zipSync({ 'a.csv': strToU8('x,y') }, { level: 0 }));
  bytes.writeUInt32LE(500 * 1024 * 1024, bytes.indexOf('PK\x01\x02') + 24);
  const archive = { name: 'a.zip', path: path.join(directory, 'a.zip') };
  await writeFile(archive.path, bytes);

  const files = await unpackArchives([archive], ['.csv'], directory);

  expect(files).toMatchObject([{ name: 'a.csv' }]);
});
