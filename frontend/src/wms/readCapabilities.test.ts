import { readCapabilities } from './readCapabilities';

function buildDocument(layers: string, version = '1.1.1'): string {
  return `<WMT_MS_Capabilities version="${version}">
    <Service><Title>Survey</Title></Service>
    <Capability>
      <Request><GetMap><Format>image/jpeg</Format><Format>image/png; mode=8bit</Format></GetMap></Request>
      ${layers}
    </Capability>
  </WMT_MS_Capabilities>`;
}

function readText(text: string): ReturnType<typeof readCapabilities> {
  return readCapabilities(Buffer.from(text));
}

const SOIL_LAYER = '<Layer><Name>007</Name><Title>Böden</Title></Layer>';

it.each([
  ['ISO-8859-1', 'latin1', ''],
  ['UTF-8', 'utf8', '\ufeff'],
  ['UTF-16', 'utf16le', '\ufeff'],
] as const)('decodes %s', (declared, encoding, byteOrderMark) => {
  const text = `${byteOrderMark}<?xml version="1.0" encoding="${declared}"?>${buildDocument(SOIL_LAYER)}`;

  expect(readCapabilities(Buffer.from(text, encoding)).layers).toMatchObject([
    { name: '007', title: 'Böden' },
  ]);
});

it('resolves character references', () => {
  const { layers } = readText(
    buildDocument(
      '<Layer><Name>a</Name><Title>B&#246;den &amp; Gew&#xE4;sser</Title></Layer>',
    ),
  );

  expect(layers[0]?.title).toBe('Böden & Gewässer');
});

it('passes the properties of an unnamed group on to its layers', () => {
  const { layers } = readText(
    buildDocument(
      `<Layer>
        <Title>Ground</Title>
        <SRS>EPSG:4326 EPSG:3857</SRS>
        <LatLonBoundingBox minx="6" miny="50" maxx="8" maxy="52"/>
        <Attribution><Title>Soil Office</Title></Attribution>
        <Style><Name>grey</Name></Style>
        ${SOIL_LAYER}
      </Layer>`,
      '1.1.0',
    ),
  );

  expect(layers).toMatchObject([
    {
      groupTitle: 'Ground',
      supportsWebMercator: true,
      bounds: [6, 50, 8, 52],
      attribution: 'Soil Office',
      styles: [{ name: 'grey', isInherited: true }],
    },
  ]);
});

it.each([
  '<MaxScaleDenominator>17061.84</MaxScaleDenominator>',
  '<ScaleHint min="0" max="6.756"/>',
])('reads %s as zoom level 15', (limit) => {
  const { layers } = readText(
    buildDocument(`<Layer><Name>a</Name>${limit}</Layer>`),
  );

  expect(layers[0]?.minZoom).toBeCloseTo(15);
});

it('prefers an image format with transparency', () => {
  expect(readText(buildDocument(SOIL_LAYER)).imageFormat).toBe(
    'image/png; mode=8bit',
  );
});

it.each([
  ['htmlResponse', '<!DOCTYPE html><title>Portal</title><p>Welcome<br>'],
  ['invalidResponse', ''],
  ['invalidResponse', '{"layers": []}'],
  ['invalidResponse', '<WFS_Capabilities version="2.0.0"/>'],
  ['invalidResponse', buildDocument(SOIL_LAYER).slice(0, -40)],
  ['noLayers', buildDocument('<Layer><Title>Empty</Title></Layer>')],
  ['unsupportedVersion', buildDocument(SOIL_LAYER, '1.0.0')],
])('reports %s (case %#)', (kind, text) => {
  expect(() => readText(text)).toThrow(kind);
});
