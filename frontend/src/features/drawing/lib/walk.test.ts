import type { LocationFix } from '../../../platform/location';
import type { Sketch } from '../../../store/drawingSlice';
import { toPosition, toPositions } from './sketchFixtures';
import { createSketch } from './sketchGeometry';
import { findGapEdges, recordWalkFix, type WalkState } from './walk';

const NOW_MS = 1_800_000_000_000;

function buildFix(
  eastM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    position: toPosition(eastM, 0),
    accuracyM: 4,
    timestamp: NOW_MS,
    ...overrides,
  };
}

function recordFixes(
  fixes: LocationFix[],
  sketch = createSketch('area'),
): Sketch {
  const initialState: WalkState = { sketch, unconfirmedPosition: null };
  return fixes.reduce(
    (state, fix) => recordWalkFix(state, fix, NOW_MS),
    initialState,
  ).sketch;
}

describe('recordWalkFix', () => {
  it.each<[string, LocationFix]>([
    ['80 m off', buildFix(10, { position: toPosition(10, 80) })],
    ['inaccurate', buildFix(16, { accuracyM: 60 })],
    ['without an accuracy', buildFix(16, { accuracyM: null })],
    ['stale', buildFix(16, { timestamp: NOW_MS - 60_000 })],
    ['within 5 m of the last vertex', buildFix(12)],
  ])('does not add a fix that is %s', (_, fix) => {
    const sketch = recordFixes([buildFix(0), buildFix(10), fix, buildFix(24)]);

    expect(sketch.paths[0]?.vertices).toEqual(
      toPositions([0, 0], [10, 0], [24, 0]),
    );
  });

  it('does not add a first fix that is 80 m off', () => {
    const sketch = recordFixes([buildFix(-80), buildFix(0), buildFix(10)]);

    expect(sketch.paths[0]?.vertices).toEqual(toPositions([0, 0], [10, 0]));
  });

  it('marks no gap on an uninterrupted walk', () => {
    const sketch = recordFixes([buildFix(0), buildFix(10), buildFix(20)]);

    expect(findGapEdges(sketch)).toEqual([]);
  });

  it('marks a gap when the walk resumes elsewhere', () => {
    const interrupted = recordFixes([buildFix(0), buildFix(10)]);

    const resumed = recordFixes([buildFix(150), buildFix(160)], interrupted);

    expect(findGapEdges(resumed)).toEqual([toPositions([10, 0], [150, 0])]);
  });
});
