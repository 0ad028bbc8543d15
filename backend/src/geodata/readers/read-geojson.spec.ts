import { buildTextFile } from '../../../test/geodata-files';
import {
  buildRawPoint,
  readFiles,
  readInWorker,
  type Read,
} from '../../../test/read-files';

const POINT = buildRawPoint(8, 48);
const FEATURE = {
  type: 'Feature',
  id: 7,
  properties: { name: 'Oak' },
  geometry: POINT,
};

function readDocument(
  document: object,
  read?: Read,
): ReturnType<typeof readFiles> {
  const text = `\ufeff${JSON.stringify(document)}\r\n`;
  return readFiles([buildTextFile('trees.geojson', text)], {}, read);
}

it.each([
  [
    'a collection',
    { type: 'FeatureCollection', features: [FEATURE] },
    ['7', 'Oak'],
  ],
  ['a single feature', FEATURE, ['7', 'Oak']],
  ['a bare geometry', POINT, []],
])('reads %s', async (_kind, document, values) => {
  expect(await readDocument(document)).toEqual([{ values, geometry: POINT }]);
});

it('keeps characters that span two chunks of the file', async () => {
  const name = '🌲'.repeat(40_000);

  const features = await readDocument({ ...FEATURE, properties: { name } });

  expect(features).toMatchObject([{ values: ['7', name] }]);
});

it('uses a coordinate system that follows the features', async () => {
  const document = {
    features: [{ ...FEATURE, geometry: buildRawPoint(500_000, 5_316_300.22) }],
    crs: { properties: { name: 'urn:ogc:def:crs:EPSG::25832' } },
  };

  expect(await readDocument(document, readInWorker)).toMatchObject([
    { geometry: buildRawPoint(expect.closeTo(9, 6), expect.closeTo(48, 6)) },
  ]);
});

it.each([
  [
    'an empty collection',
    { type: 'FeatureCollection', features: [] },
    'IMPORT_EMPTY',
  ],
  [
    'a list item that is no feature',
    { features: [FEATURE, 1] },
    'IMPORT_FILE_DAMAGED',
  ],
  ['other JSON', { name: 'Oak' }, 'IMPORT_FILE_DAMAGED'],
])('refuses %s', async (_kind, document, code) => {
  await expect(readDocument(document)).rejects.toMatchObject({ code });
});
