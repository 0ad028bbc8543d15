import { buildTextFile } from '../../../test/geodata-files';
import {
  buildRawPoint,
  readCsv,
  readFiles,
  readInWorker,
  WGS_84,
} from '../../../test/read-files';

describe('reading CSV', () => {
  const EXPECTED_FEATURES = [
    { values: ['Königsbuche'], geometry: buildRawPoint(8.125, 48.5) },
    { values: ['Oak'], geometry: buildRawPoint(8.25, 48.75) },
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
      { geometry: buildRawPoint(8, 48) },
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

    const features = await readFiles([file], { epsgCode: 25832 }, readInWorker);

    expect(features).toMatchObject([
      { geometry: buildRawPoint(expect.closeTo(9, 6), expect.closeTo(48, 6)) },
    ]);
  });
});
