import type { Position } from '@standbook/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Polygon, Polyline } from 'react-native-maps';

import type { MapHandle, MapPolygon, MapViewProps } from '../mapView';
import type { Services } from '../services';
import { ServicesContext } from '../ServicesContext';
import { NativeMapView } from './NativeMapView';

const mockMap = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  takeSnapshot: jest.fn(),
  getMapBoundaries: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } =
    jest.requireActual<typeof import('react')>('react');
  const { View } =
    jest.requireActual<typeof import('react-native')>('react-native');
  function MockMapView({ ref, ...props }: { ref: React.Ref<object> }) {
    useImperativeHandle(ref, () => mockMap);
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    PROVIDER_GOOGLE: 'google',
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  };
});

const SERVICES = {
  crashReporter: { reportError: jest.fn() },
} as unknown as Services;
const PADDING = { top: 100, right: 0, bottom: 200, left: 0 };
const COORDINATE = { latitude: 48.1, longitude: 11.5 };
const TRIANGLE: Position[] = [
  [11, 48],
  [12, 48],
  [12, 49],
  [11, 48],
];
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

function buildMap(props: Partial<MapViewProps> = {}) {
  return (
    <ServicesContext value={SERVICES}>
      <NativeMapView
        accessibilityLabel="Map"
        baseMap="road"
        colorScheme="light"
        backgroundColor="beige"
        initialCamera={{ center: [11.5, 48.1], zoom: 14 }}
        padding={PADDING}
        {...props}
      />
    </ServicesContext>
  );
}

function getMap() {
  return screen.UNSAFE_getByType(MapView);
}

async function emitMapReady() {
  await act(async () => fireEvent(getMap(), 'mapReady'));
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(buildMap(props));
  fireEvent(getMap(), 'layout', {
    nativeEvent: { layout: { width: 256, height: 800 } },
  });
  await emitMapReady();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockMap.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: -0.1, longitude: 0 },
    northEast: { latitude: 0.1, longitude: 360 / 2 ** 10 },
  });
});

describe('the map', () => {
  it.each([
    ['road', 'standard'],
    ['satellite', 'satellite'],
    ['plain', 'none'],
  ] as const)("shows %s as Google's map type %s", (baseMap, mapType) => {
    render(buildMap({ baseMap }));

    expect(getMap().props).toMatchObject({ provider: 'google', mapType });
  });

  it('has no children until it is ready', () => {
    render(buildMap({ polygons: [buildPolygon()] }));

    expect(screen.UNSAFE_queryByType(Polygon)).toBeNull();
  });

  it('sets the padding that keeps the Google logo visible', async () => {
    await renderReadyMap();

    expect(getMap().props.mapPadding).toEqual(PADDING);
  });

  it('defers a camera call until it is ready', async () => {
    const ref = createRef<MapHandle>();
    render(buildMap({ ref }));

    ref.current?.animateTo([9, 50], 16);
    await emitMapReady();

    expect(mockMap.animateCamera).not.toHaveBeenCalled();
    expect(mockMap.setCamera.mock.calls).toEqual([
      [
        {
          center: { latitude: 50, longitude: 9 },
          zoom: 16,
          heading: 0,
          pitch: 0,
        },
      ],
    ]);
  });

  it('keeps the zoom when animateTo is given none', async () => {
    const ref = createRef<MapHandle>();
    await renderReadyMap({ ref });

    ref.current?.animateTo([9, 50]);

    expect(mockMap.animateCamera.mock.calls[0][0]).not.toHaveProperty('zoom');
  });

  it('reports its viewport once it is ready', async () => {
    const onViewportSettle = jest.fn();

    await renderReadyMap({ onViewportSettle });

    expect(onViewportSettle).toHaveBeenCalledWith(
      expect.objectContaining({ zoom: 10 }),
    );
  });

  it('reports the bounds of a moving camera', async () => {
    const onViewportChange = jest.fn();
    await renderReadyMap({ onViewportChange });
    const region = {
      latitude: 48,
      longitude: 11,
      latitudeDelta: 2,
      longitudeDelta: 1,
    };

    fireEvent(getMap(), 'regionChange', region, { isGesture: true });

    expect(onViewportChange).toHaveBeenCalledWith(
      expect.objectContaining({ bounds: [10.5, 47, 11.5, 49] }),
      true,
    );
  });

  it('takes a snapshot as base64', async () => {
    const ref = createRef<MapHandle>();
    await renderReadyMap({ ref });
    mockMap.takeSnapshot.mockResolvedValue('AAAA');

    expect(await ref.current?.takeSnapshot()).toBe(
      'data:image/png;base64,AAAA',
    );
    expect(mockMap.takeSnapshot).toHaveBeenCalledWith({
      format: 'png',
      result: 'base64',
    });
  });
});

describe('taps', () => {
  it.each(['press', 'markerPress', 'poiClick'])(
    'routes %s to onPress',
    async (eventName) => {
      const onPress = jest.fn();
      await renderReadyMap({ onPress });

      fireEvent(getMap(), eventName, {
        nativeEvent: { coordinate: COORDINATE },
      });

      expect(onPress.mock.calls[0][0]).toEqual([11.5, 48.1]);
    },
  );

  it('reports a marker tap once, with its id', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress, markers: [MARKER] });
    const nativeEvent = {
      coordinate: COORDINATE,
      id: 'tree',
      action: 'marker-press',
    };

    fireEvent(getMap(), 'markerPress', { nativeEvent });
    fireEvent(getMap(), 'press', { nativeEvent });

    expect(onPress.mock.calls).toEqual([[[11.5, 48.1], 'tree']]);
  });

  it("neither moves the camera nor shows Google's toolbar on a marker tap", () => {
    render(buildMap());

    expect(getMap().props).toMatchObject({
      moveOnMarkerPress: false,
      toolbarEnabled: false,
    });
  });

  it('lets no shape take a tap', async () => {
    await renderReadyMap({
      polygons: [buildPolygon()],
      polylines: [{ ...buildPolygon(), path: TRIANGLE }],
    });

    expect(screen.UNSAFE_getByType(Polygon).props.tappable).toBe(false);
    expect(screen.UNSAFE_getByType(Polyline).props.tappable).toBe(false);
  });
});
