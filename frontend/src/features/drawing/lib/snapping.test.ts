import type { Geometry } from '@standbook/domain';

import { buildSquareVertices, toPosition } from './sketchFixtures';
import { closeRing } from './sketchPath';
import { snapPosition } from './snapping';

const neighbour: Geometry = {
  type: 'Polygon',
  coordinates: [closeRing(buildSquareVertices(0, 100))],
};

describe('snapPosition', () => {
  it('prefers a vertex to a nearer edge', () => {
    expect(snapPosition(toPosition(95, -1), [neighbour], 10)).toEqual(
      toPosition(100, 0),
    );
  });

  it('projects onto an edge', () => {
    const [longitude, latitude] = snapPosition(
      toPosition(50, -8),
      [neighbour],
      10,
    );

    expect(longitude).toBeCloseTo(toPosition(50, 0)[0], 9);
    expect(latitude).toBe(48);
  });

  it('keeps a position beyond the tolerance', () => {
    expect(snapPosition(toPosition(50, -12), [neighbour], 10)).toEqual(
      toPosition(50, -12),
    );
  });
});
