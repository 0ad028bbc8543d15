import { fitCamera, getViewport, getViewportOfBounds } from './camera';
import { getMetersPerPoint } from './mercator';
import { createProjection, toSvgPath } from './projection';
import { getScaleBarSize } from './scale-bar';

const WORLD = createProjection(
  { center: [0, 0], zoom: 0 },
  { width: 256, height: 256 },
);

describe('createProjection', () => {
  it("matches Google's published world coordinate of Chicago", () => {
    const [x, y] = WORLD.project([-87.65, 41.85]);

    expect(x).toBeCloseTo(65.6711, 4);
    expect(y).toBeCloseTo(95.1749, 4);
  });

  it('inverts a projected position', () => {
    const [longitude, latitude] = WORLD.unproject(WORLD.project([11.5, 48.1]));

    expect(longitude).toBeCloseTo(11.5, 9);
    expect(latitude).toBeCloseTo(48.1, 9);
  });
});

describe('toSvgPath', () => {
  it('leaves a line open', () => {
    const path = toSvgPath(
      {
        type: 'LineString',
        coordinates: [
          [-90, 0],
          [90, 0],
        ],
      },
      WORLD,
    );

    expect(path).toBe('M64.0 128.0L192.0 128.0');
  });

  it('closes each ring of an area', () => {
    const path = toSvgPath(
      {
        type: 'Polygon',
        coordinates: [
          [
            [0, 0],
            [40, 0],
            [0, 40],
            [0, 0],
          ],
          [
            [5, 5],
            [9, 5],
            [5, 9],
            [5, 5],
          ],
        ],
      },
      WORLD,
    );

    expect(path).toMatch(/^(M[^MZ]+Z){2}$/);
  });
});

describe('fitCamera', () => {
  const size = { width: 390, height: 600 };

  it('shows all of the bounds', () => {
    const { bounds } = getViewport(fitCamera([11, 48, 11.1, 48.3], size), size);

    expect(bounds[0]).toBeLessThan(11);
    expect(bounds[1]).toBeLessThan(48);
    expect(bounds[2]).toBeGreaterThan(11.1);
    expect(bounds[3]).toBeGreaterThan(48.3);
  });

  it('limits the zoom for a single point', () => {
    expect(fitCamera([11, 48, 11, 48], size).zoom).toBe(17);
  });
});

describe('getViewportOfBounds', () => {
  it('recovers the camera from its bounds', () => {
    const { bounds } = getViewport(
      { center: [11.5, 48.1], zoom: 9.5 },
      { width: 390, height: 844 },
    );

    const viewport = getViewportOfBounds(bounds, 390);

    expect(viewport.zoom).toBeCloseTo(9.5, 6);
    expect(viewport.center[1]).toBeCloseTo(48.1, 6);
  });
});

describe('getMetersPerPoint', () => {
  it('halves the equatorial resolution at 60 degrees north', () => {
    expect(getMetersPerPoint(60, 0)).toBeCloseTo(156_543.03 / 2, 1);
  });
});

describe('getScaleBarSize', () => {
  it.each([
    [1, { distanceM: 100, width: 100 }],
    [4, { distanceM: 200, width: 50 }],
    [8, { distanceM: 500, width: 62.5 }],
  ])('rounds down at %d metres per point', (metersPerPoint, expected) => {
    expect(getScaleBarSize(metersPerPoint, 100)).toEqual(expected);
  });
});
