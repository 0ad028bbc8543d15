import { strToU8, zipSync } from 'fflate';
import {
  buildGdalFiles,
  buildGeoJsonFile,
  buildRowSquare,
  buildTextFile,
} from '../../test/geodata-files';
import {
  readCsv,
  readFiles,
  readInWorker,
  type Read,
} from '../../test/read-files';
import { readLayers } from './read-layers';

describe('reading a bad file', () => {
  const GEOJSON = buildGeoJsonFile([{ geometry: buildRowSquare(0) }]);
  const KML =
    '<kml><Placemark><Point><coordinates>8,48</coordinates></Point></Placemark></kml>';
  const GPX =
    '<?xml version="1.0"?><gpx version="1.1"><wpt lat="48" lon="8"/><wpt lat="49" lon="8"/></gpx>';

  it.each<[string, Uint8Array, Read]>([
    ['a.geojson', GEOJSON.bytes, readLayers],
    ['a.kml', strToU8(KML), readLayers],
    ['a.kmz', zipSync({ 'doc.kml': strToU8(KML) }), readLayers],
    ['a.gpx', strToU8(GPX), readInWorker],
  ])('refuses a truncated %s', async (name, bytes, read) => {
    await expect(
      readFiles([{ name, bytes: bytes.subarray(0, -18) }], {}, read),
    ).rejects.toMatchObject({ code: 'IMPORT_FILE_DAMAGED' });
  });

  it('refuses a truncated GeoPackage', async () => {
    const files = await buildGdalFiles(
      [{ geometry: buildRowSquare(0) }],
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
      readFiles([buildTextFile('a.gpx', virtualDataset)], {}, readInWorker),
    ).rejects.toMatchObject({ code: 'IMPORT_FILE_DAMAGED' });
  });

  it('refuses an unknown EPSG code', async () => {
    await expect(
      readFiles(
        [buildTextFile('a.csv', 'x,y\n8,48')],
        { epsgCode: 999_999 },
        readInWorker,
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
        readInWorker(input, { timeoutMs: 1 }),
      ),
    ).rejects.toMatchObject({ code: 'GEODATA_TIMEOUT' });
  });

  it('stops the worker at its memory limit', async () => {
    const file = buildTextFile(
      'a.geojson',
      `{"geometry":[${'{},'.repeat(4_000_000)}{}]}`,
    );

    await expect(
      readFiles([file], {}, (input) => readInWorker(input, { memoryMb: 96 })),
    ).rejects.toMatchObject({ code: 'GEODATA_OUT_OF_MEMORY' });
  });
});
