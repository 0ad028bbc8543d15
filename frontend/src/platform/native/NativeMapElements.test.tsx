import type { Position } from '@standbook/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polygon, Polyline, WMSTile } from 'react-native-maps';

import type { MapPolygon, MapScene } from '../mapView';
import { MAP_ICONS } from './mapIcons.generated';
import { NativeMapElements } from './NativeMapElements';

jest.mock('react-native-maps', () => ({
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  WMSTile: 'WMSTile',
}));

const METERS_PER_POINT = 5;
const COORDINATE = { latitude: 48.1, longitude: 11.5 };
const TRIANGLE: Position[] = [
  [11, 48],
  [12, 48],
  [12, 49],
  [11, 48],
];
const TILE_LAYER = {
  urlTemplate: 'https://wms.example/a?BBOX={minX}',
  opacity: 0.5,
};
const MARKER = {
  id: 'tree',
  zIndex: 0,
  icon: 'habitatTree' as const,
  position: [11.5, 48.1] as Position,
};

function buildPolygon(overrides: Partial<MapPolygon> = {}): MapPolygon {
  return {
    id: 'stand',
    zIndex: 1,
    rings: [TRIANGLE],
    fillColor: 'green',
    strokeColor: 'black',
    strokeWidth: 1,
    ...overrides,
  };
}

function buildElements(scene: MapScene) {
  return (
    <View>
      <NativeMapElements {...scene} metersPerPoint={METERS_PER_POINT} />
    </View>
  );
}

function renderElements(scene: MapScene) {
  render(buildElements(scene));
}

describe('shapes', () => {
  it('keeps the order of polygons when the input order changes', () => {
    const first = buildPolygon({ id: 'a', fillColor: 'red' });
    const second = buildPolygon({ id: 'b', fillColor: 'blue' });
    renderElements({ polygons: [first, second] });

    screen.rerender(buildElements({ polygons: [second, first] }));

    expect(
      screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props.fillColor),
    ).toEqual(['red', 'blue']);
  });

  it.each([
    ['keeps', { fillColor: 'red' }, true],
    ['replaces', { zIndex: 2 }, false],
    ['replaces', { revision: '2' }, false],
  ])('%s the native polygon on a change of %j', (_, change, isSame) => {
    renderElements({ polygons: [buildPolygon()] });
    const previous = screen.UNSAFE_getByType(Polygon);

    screen.rerender(buildElements({ polygons: [buildPolygon(change)] }));

    expect(screen.UNSAFE_getByType(Polygon) === previous).toBe(isSame);
  });

  it('draws a polyline until the third vertex', () => {
    renderElements({
      polygons: [
        buildPolygon({
          rings: [
            [
              [11, 48],
              [12, 48],
              [11, 48],
            ],
          ],
        }),
      ],
    });

    expect(screen.UNSAFE_queryByType(Polygon)).toBeNull();
    expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(1);
  });

  it('gives dashes in metres on iOS and in pixels on Android', () => {
    renderElements({
      polylines: [{ ...buildPolygon(), path: TRIANGLE, isDashed: true }],
    });
    const expectedLength =
      8 * (Platform.OS === 'ios' ? METERS_PER_POINT : PixelRatio.get());

    expect(
      screen.UNSAFE_getByType(Polyline).props.lineDashPattern[0],
    ).toBeCloseTo(expectedLength, 1);
  });
});

describe('markers', () => {
  it('shows a bundled image and tracks no view changes', () => {
    renderElements({ markers: [MARKER] });

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      [Platform.OS === 'ios' ? 'icon' : 'image']: MAP_ICONS.habitatTree.source,
      tracksViewChanges: false,
      draggable: false,
    });
  });

  it('reports where a dragged marker ends', () => {
    const onDragEnd = jest.fn();
    renderElements({ markers: [{ ...MARKER, onDragEnd }] });
    const marker = screen.UNSAFE_getByType(Marker);

    fireEvent(marker, 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });

    expect(marker.props.draggable).toBe(true);
    expect(onDragEnd).toHaveBeenCalledWith([11.5, 48.1]);
  });

  it('tracks no view changes of a label', () => {
    renderElements({
      labels: [
        {
          ...MARKER,
          text: '4 a',
          color: 'black',
          haloColor: 'white',
          fontFamily: 'Manrope',
        },
      ],
    });

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });
});

describe('WMS layers', () => {
  it('sets the tile size and stays under the shapes', () => {
    renderElements({ tileLayers: [TILE_LAYER] });

    expect(screen.UNSAFE_getByType(WMSTile).props).toEqual({
      ...TILE_LAYER,
      tileSize: 256,
      zIndex: -1,
    });
  });

  it('replaces the native layer when its URL changes', () => {
    renderElements({ tileLayers: [TILE_LAYER] });
    const previous = screen.UNSAFE_getByType(WMSTile);

    screen.rerender(
      buildElements({
        tileLayers: [{ ...TILE_LAYER, urlTemplate: 'https://wms.example/b' }],
      }),
    );

    expect(screen.UNSAFE_getByType(WMSTile) === previous).toBe(false);
  });
});
