import { zipSync } from 'fflate';
import { buildGdalFiles } from '../../../test/geodata-files';
import type { TestFile } from '../../../test/import-client';
import {
  buildRawPoint,
  readFiles,
  readInWorker,
} from '../../../test/read-files';

describe('reading a Shapefile', () => {
  let files: TestFile[];
  const omitFile = (fileName: string): TestFile[] =>
    files.filter(({ name }) => name !== fileName);

  beforeAll(async () => {
    files = await buildGdalFiles(
      [
        {
          geometry: { type: 'Point', coordinates: [9, 48] },
          properties: { name: 'Łąka' },
        },
      ],
      [
        '-f',
        'ESRI Shapefile',
        '-t_srs',
        'EPSG:25832',
        '-lco',
        'ENCODING=CP1250',
      ],
    );
  });

  it('reprojects a zipped one and decodes its text', async () => {
    const bytes = zipSync(
      Object.fromEntries(
        files.map((file) => [`../data/${file.name}`, file.bytes]),
      ),
    );

    const features = await readFiles(
      [{ name: 'a.ZIP', bytes }],
      {},
      readInWorker,
    );

    expect(features).toEqual([
      { values: ['Łąka'], geometry: buildRawPoint(9, 48) },
    ]);
  });

  it('asks for the system without a .prj, and suggests the likely one', async () => {
    const result = await readFiles(omitFile('stands.prj'), {}, readInWorker);

    expect(result).toHaveProperty('suggestions.0.epsgCode', 25832);
  });

  it('asks for the encoding without a .cpg', async () => {
    const result = await readFiles(omitFile('stands.cpg'), {}, readInWorker);

    expect(result).toHaveProperty('status', 'needsEncoding');
  });

  it('uses the answers for both', async () => {
    const bareFiles = files.filter(({ name }) => !/prj|cpg/.test(name));

    const features = await readFiles(
      bareFiles,
      { epsgCode: 25832, encoding: 'windows-1250' },
      readInWorker,
    );

    expect(features).toEqual([
      { values: ['Łąka'], geometry: buildRawPoint(9, 48) },
    ]);
  });

  it.each(['stands.dbf', 'stands.shx', 'stands.shp'])(
    'names the missing %s',
    async (fileName) => {
      await expect(readFiles(omitFile(fileName))).rejects.toMatchObject({
        code: 'IMPORT_FILE_MISSING',
        details: { fileName },
      });
    },
  );

  it.each(['stands.shp', 'stands.dbf'])(
    'names the truncated %s',
    async (fileName) => {
      const truncatedFiles = files.map(({ name, bytes }) => ({
        name,
        bytes: name === fileName ? bytes.subarray(0, -8) : bytes,
      }));

      await expect(readFiles(truncatedFiles)).rejects.toMatchObject({
        code: 'IMPORT_FILE_DAMAGED',
        details: { fileName },
      });
    },
  );
});
