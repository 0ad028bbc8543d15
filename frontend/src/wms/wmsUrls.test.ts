import { buildGetMapUrl, getPreviewBounds } from './layerImage';
import {
  buildCapabilitiesUrl,
  buildTileUrlTemplate,
  parseWmsAddress,
  type WmsSource,
} from './wmsUrls';

const SOURCE: WmsSource = {
  url: 'https://wms.example/ows?map=/maps/soil.map&key=a%2Bb',
  version: '1.3.0',
  layerName: 'Böden & Gestein',
  style: 'ns:dark',
  imageFormat: 'image/png',
};

describe('parseWmsAddress', () => {
  it.each([
    [' wms.example/ows ', 'https://wms.example/ows'],
    ['https://wms.example/ows?', 'https://wms.example/ows'],
    ['https://wms.example/my maps#top', 'https://wms.example/my%20maps'],
    [
      'https://wms.example/ows?map=a&amp;service=wms&amp;Request=GetCapabilities',
      'https://wms.example/ows?map=a',
    ],
  ])('reads %j as %j', (text, url) => {
    expect(parseWmsAddress(text)?.url).toBe(url);
  });

  it('takes the version and the first layer from a GetMap address', () => {
    expect(
      parseWmsAddress(
        'https://wms.example/ows?REQUEST=GetMap&version=1.1.1&layers=ns%3Asoil,roads&SRS=EPSG:4326&BBOX=1,2,3,4&TIME=2020',
      ),
    ).toEqual({
      url: 'https://wms.example/ows?TIME=2020',
      version: '1.1.1',
      layerName: 'ns:soil',
    });
  });

  it.each(['', 'soil map', 'ftp://wms.example', 'https://'])(
    'refuses %j',
    (text) => {
      expect(parseWmsAddress(text)).toBeNull();
    },
  );
});

describe('request addresses', () => {
  it('keeps the parameters of the service in GetCapabilities', () => {
    expect(buildCapabilitiesUrl(SOURCE)).toBe(
      'https://wms.example/ows?map=/maps/soil.map&key=a%2Bb&SERVICE=WMS&REQUEST=GetCapabilities&VERSION=1.3.0',
    );
  });

  it('encodes the values of a tile template but not its placeholders', () => {
    expect(buildTileUrlTemplate(SOURCE)).toBe(
      'https://wms.example/ows?map=/maps/soil.map&key=a%2Bb&SERVICE=WMS&REQUEST=GetMap&VERSION=1.3.0' +
        '&LAYERS=B%C3%B6den%20%26%20Gestein&STYLES=ns%3Adark&FORMAT=image%2Fpng&TRANSPARENT=TRUE' +
        '&CRS=EPSG:3857&BBOX={minX},{minY},{maxX},{maxY}&WIDTH={width}&HEIGHT={height}',
    );
  });

  it('names the coordinate system SRS before version 1.3.0', () => {
    expect(buildTileUrlTemplate({ ...SOURCE, version: '1.1.1' })).toContain(
      '&SRS=EPSG:3857&',
    );
  });

  it('gives the bounds of an image in Web Mercator metres', () => {
    expect(
      buildGetMapUrl(SOURCE, [10, 50, 11, 51], { width: 640, height: 400 }),
    ).toContain(
      '&BBOX=1113194.91,6446275.84,1224514.40,6621293.72&WIDTH=640&HEIGHT=400',
    );
  });
});

describe('getPreviewBounds', () => {
  const size = { width: 256, height: 256 };

  it('moves to the layer when it does not cover the camera', () => {
    const [west, , east] = getPreviewBounds(
      { bounds: [6, 50, 8, 52], minZoom: 0, maxZoom: 21 },
      { center: [11, 48], zoom: 15 },
      size,
    );

    expect((west + east) / 2).toBeCloseTo(7);
  });

  it('zooms in until the layer is drawn', () => {
    const [west, , east] = getPreviewBounds(
      { bounds: null, minZoom: 9.5, maxZoom: 21 },
      { center: [11, 48], zoom: 5 },
      size,
    );

    expect(east - west).toBeCloseTo(360 / 1024, 6);
  });
});
