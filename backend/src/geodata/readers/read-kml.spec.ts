import { buildTextFile } from '../../../test/geodata-files';
import { buildRawPoint, readFiles } from '../../../test/read-files';

const POINT = '<Point><coordinates>8,48</coordinates></Point>';

function readKml(content: string): ReturnType<typeof readFiles> {
  const text = `<?xml version="1.0"?>
    <kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
    <Document>${content}</Document></kml>`;
  return readFiles([buildTextFile('trees.kml', text)]);
}

it('reads the placemarks of nested folders', async () => {
  const features = await readKml(
    `<Placemark><name>Oak &amp; ash</name>${POINT}</Placemark><Folder><Placemark id="2" ><name>Beech</name>${POINT}</Placemark ></Folder><Placemark/>`,
  );

  expect(features).toEqual([
    { values: ['Oak & ash'], geometry: buildRawPoint(8, 48) },
    { values: ['Beech'], geometry: buildRawPoint(8, 48) },
    { values: [], geometry: 'noGeometry' },
  ]);
});

it('takes no comment or character data for a placemark', async () => {
  const features = await readKml(
    `<!-- <Placemark></Placemark> --><Placemark><name><![CDATA[</Placemark>]]></name>${POINT}</Placemark>`,
  );

  expect(features).toMatchObject([{ values: ['</Placemark>'] }]);
});

it('knows the namespaces of the root element', async () => {
  const features = await readKml(
    '<Placemark><gx:Track><gx:coord>8 48 0</gx:coord><gx:coord>9 48 0</gx:coord><gx:coord>9 49 0</gx:coord></gx:Track></Placemark>',
  );

  expect(features).toMatchObject([{ geometry: { type: 'LineString' } }]);
});

it('refuses a placemark whose tags do not match', async () => {
  await expect(
    readKml(`<Placemark><name>Oak${POINT}</Placemark>`),
  ).rejects.toMatchObject({ code: 'IMPORT_FILE_DAMAGED' });
});
