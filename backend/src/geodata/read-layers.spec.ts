import type { ReadOptions, SourceFeature } from '@standbook/domain';
import { strToU8, zipSync } from 'fflate';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  buildGdalFiles,
  buildGeoJsonFile,
  buildSquare,
  buildTextFile,
  withTemporaryDirectory,
} from '../../test/geodata-files';
import type { TestFile } from '../../test/import-client';
import { readFeatureFile } from './feature-files';
import {
  readLayers,
  type ReadLayersInput,
  type ReadLayersResult,
} from './read-layers';
import { readSourceFiles } from './read-source-files';

type Read = (input: ReadLayersInput) => Promise<ReadLayersResult>;

const WGS_84 = { epsgCode: 4326 };

/** Returns the first layer's features, or the question. The default reader needs no GDAL. */
function readFiles(
  files: TestFile[],
  options: ReadOptions = {},
  read: Read = readLayers,
): Promise<SourceFeature[] | ReadLayersResult> {
  return withTemporaryDirectory(async (directory) => {
    const getPath = (index: number): string => path.join(directory, `${index}`);
    await Promise.all(
      files.map(({ bytes }, index) => writeFile(getPath(index), bytes)),
    );
    const result = await read({
      ...options,
      files: files.map(({ name }, index) => ({ name, path: getPath(index) })),
      outputDirectory: directory,
      scratchDirectory: directory,
    });
    if (result.status !== 'ready') return result;
    const features: SourceFeature[] = [];
    for await (const feature of readFeatureFile(directory, 0))
      features.push(feature);
    return features;
  });
}

function readCsv(text: string): ReturnType<typeof readFiles> {
  return readFiles([buildTextFile('trees.csv', text)], WGS_84);
}

function buildPoint(longitude: unknown, latitude: unknown): object {
  return { type: 'Point', coordinates: [longitude, latitude] };
}

describe('reading CSV', () => {
  const EXPECTED_FEATURES = [
    { values: ['Königsbuche'], geometry: buildPoint(8.125, 48.5) },
    { values: ['Oak'], geometry: buildPoint(8.25, 48.75) },
  ];

  it.each([
    ['commas', 'name,lon,lat\nKönigsbuche,8.125,48.5\nOak,8.25,48.75\n'],
    ['tabs', 'name\tlon\tlat\nKönigsbuche\t8.125\t48.5\nOak\t8.25\t48.75'],
    [
      'semicolons and decimal commas',
      'name;lon;lat\r\nKönigsbuche;8,125;48,5\r\nOak;8,25;48,75\r\n',
    ],
    [
      'quoted decimal commas',
      'name,lon,lat\nKönigsbuche,"8,125","48,5"\nOak,"8,25","48,75"',
    ],
    [
      'a title row',
      'Trees, 2026\n\nname;lon;lat\nKönigsbuche;8.125;48.5\nOak;8.25;48.75',
    ],
    [
      'empty rows',
      'name,lon,lat\n\nKönigsbuche,8.125,48.5\n,,\nOak,8.25,48.75\n\n',
    ],
    [
      'upper-case headings and a byte order mark',
      '\ufeffNAME,LONGITUDE,Latitude (°)\nKönigsbuche,8.125,48.5\nOak,8.25,48.75',
    ],
    ['swapped columns', 'lat,name,lon\n48.5,Königsbuche,8.125\n48.75,Oak,8.25'],
  ])('gives the same points with %s', async (_variant, text) => {
    expect(await readCsv(text)).toEqual(EXPECTED_FEATURES);
  });

  it('marks rows with blank or unreadable coordinates', async () => {
    expect(await readCsv('name,x,y\nA,8,48\nB,,\nC,east,48\n')).toMatchObject([
      { geometry: buildPoint(8, 48) },
      { geometry: 'noGeometry' },
      { geometry: 'invalidCoordinates' },
    ]);
  });

  it.each([
    ['unquoted decimal commas', 'name,lon,lat\nA,8.1,48.5\nB,8,25,48,75\n'],
    ['a cut-off last row', 'lon,lat,name\n8.1,48.5,A\n8.25,4'],
    ['an open quotation mark', 'name,lon,lat\nA,8.1,48.5\n"B,8.25,48.75\n'],
  ])('names the row with %s', async (_defect, text) => {
    await expect(readCsv(text)).rejects.toMatchObject({
      code: 'IMPORT_ROW_MALFORMED',
      details: { rowNumber: 3 },
    });
  });

  it('refuses a table without coordinate columns', async () => {
    await expect(readCsv('name,age\nOak,80')).rejects.toMatchObject({
      code: 'IMPORT_COORDINATE_COLUMNS_MISSING',
    });
  });

  it('refuses metres declared as degrees', async () => {
    await expect(readCsv('x,y\n500000,5300000')).rejects.toMatchObject({
      code: 'IMPORT_CRS_MISMATCH',
    });
  });

  describe('in Windows-1252', () => {
    const file = {
      name: 'trees.csv',
      bytes: Buffer.from('name;x;y\nKönig;8;48', 'latin1'),
    };

    it('asks for the encoding', async () => {
      expect(await readFiles([file], WGS_84)).toEqual({
        status: 'needsEncoding',
        fileName: 'trees.csv',
      });
    });

    it('uses the answer', async () => {
      const features = await readFiles([file], {
        ...WGS_84,
        encoding: 'windows-1252',
      });

      expect(features).toMatchObject([{ values: ['König'] }]);
    });
  });

  it('reads X as the northing if only that fits the system', async () => {
    const file = buildTextFile('trees.csv', 'X;Y\n5316300,22;500000');

    const features = await readFiles(
      [file],
      { epsgCode: 25832 },
      readSourceFiles,
    );

    expect(features).toMatchObject([
      { geometry: buildPoint(expect.closeTo(9, 6), expect.closeTo(48, 6)) },
    ]);
  });
});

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
      readSourceFiles,
    );

    expect(features).toEqual([
      { values: ['Łąka'], geometry: buildPoint(9, 48) },
    ]);
  });

  it('asks for the system without a .prj, and suggests the likely one', async () => {
    const result = await readFiles(omitFile('stands.prj'), {}, readSourceFiles);

    expect(result).toHaveProperty('suggestions.0.epsgCode', 25832);
  });

  it('asks for the encoding without a .cpg', async () => {
    const result = await readFiles(omitFile('stands.cpg'), {}, readSourceFiles);

    expect(result).toHaveProperty('status', 'needsEncoding');
  });

  it('uses the answers for both', async () => {
    const bareFiles = files.filter(({ name }) => !/prj|cpg/.test(name));

    const features = await readFiles(
      bareFiles,
      { epsgCode: 25832, encoding: 'windows-1250' },
      readSourceFiles,
    );

    expect(features).toEqual([
      { values: ['Łąka'], geometry: buildPoint(9, 48) },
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

describe('reading a bad file', () => {
  const GEOJSON = buildGeoJsonFile([{ geometry: buildSquare(0) }]);
  const KML =
    '<kml><Placemark><Point><coordinates>8,48</coordinates></Point></Placemark></kml>';
  const GPX =
    '<?xml version="1.0"?><gpx version="1.1"><wpt lat="48" lon="8"/><wpt lat="49" lon="8"/></gpx>';

  it.each<[string, Uint8Array, Read]>([
    ['a.geojson', GEOJSON.bytes, readLayers],
    ['a.kml', strToU8(KML), readLayers],
    ['a.kmz', zipSync({ 'doc.kml': strToU8(KML) }), readLayers],
    ['a.gpx', strToU8(GPX), readSourceFiles],
  ])('refuses a truncated %s', async (name, bytes, read) => {
    await expect(
      readFiles([{ name, bytes: bytes.subarray(0, -18) }], {}, read),
    ).rejects.toMatchObject({ code: 'IMPORT_FILE_DAMAGED' });
  });

  it('refuses a truncated GeoPackage', async () => {
    const files = await buildGdalFiles(
      [{ geometry: buildSquare(0) }],
      ['-f', 'GPKG'],
    );

    await expect(
      readFiles(
        files.map(({ name, bytes }) => ({
          name,
          bytes: bytes.subarray(0, -100),
        })),
      ),
    ).rejects.toMatchObject({ code: 'IMPORT_FILE_DAMAGED' });
  });

  it('does not open another GDAL format under a supported extension', async () => {
    const virtualDataset =
      '<OGRVRTDataSource><OGRVRTLayer name="a"><SrcDataSource>a.csv</SrcDataSource></OGRVRTLayer></OGRVRTDataSource>';

    await expect(
      readFiles([buildTextFile('a.gpx', virtualDataset)], {}, readSourceFiles),
    ).rejects.toMatchObject({ code: 'IMPORT_FILE_DAMAGED' });
  });

  it('refuses an unknown EPSG code', async () => {
    await expect(
      readFiles(
        [buildTextFile('a.csv', 'x,y\n8,48')],
        { epsgCode: 999_999 },
        readSourceFiles,
      ),
    ).rejects.toMatchObject({ code: 'IMPORT_CRS_MISMATCH' });
  });

  it('refuses an unsupported format', async () => {
    await expect(
      readFiles([buildTextFile('map.pdf', '%PDF')]),
    ).rejects.toMatchObject({
      code: 'IMPORT_FORMAT_UNSUPPORTED',
    });
  });

  it('refuses a file without geometries', async () => {
    await expect(
      readFiles([buildGeoJsonFile([{ geometry: null }])]),
    ).rejects.toMatchObject({
      code: 'IMPORT_EMPTY',
    });
  });

  it('refuses more than 200,000 features', async () => {
    await expect(
      readCsv(`x,y\n${'8,48\n'.repeat(200_001)}`),
    ).rejects.toMatchObject({
      code: 'IMPORT_TOO_MANY_FEATURES',
    });
  });

  it('refuses an archive that unpacks to more than 500 MB', async () => {
    const bytes = Buffer.from(
      zipSync({ 'a.csv': strToU8('x,y') }, { level: 0 }),
    );
    const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(500 * 1024 * 1024 + 1, sizeOffset);

    await expect(readFiles([{ name: 'a.zip', bytes }])).rejects.toMatchObject({
      code: 'IMPORT_UNPACKED_TOO_LARGE',
    });
  });

  it('stops the worker at its time limit', async () => {
    await expect(
      readFiles([GEOJSON], {}, (input) =>
        readSourceFiles(input, { timeoutMs: 1 }),
      ),
    ).rejects.toMatchObject({ code: 'GEODATA_TIMEOUT' });
  });

  it('stops the worker at its memory limit', async () => {
    const file = buildTextFile('a.geojson', `[${'{},'.repeat(4_000_000)}{}]`);

    await expect(
      readFiles([file], {}, (input) =>
        readSourceFiles(input, { memoryMb: 96 }),
      ),
    ).rejects.toMatchObject({ code: 'GEODATA_OUT_OF_MEMORY' });
  });
});
