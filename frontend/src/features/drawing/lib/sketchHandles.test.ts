import type { MapViewport } from '@standbook/domain';

import { buildSquareVertices, drawSketch, toPosition } from './sketchFixtures';
import { findTappedHandle, listHandles } from './sketchHandles';

const viewport: MapViewport = {
  center: toPosition(50, 50),
  zoom: 17,
  bounds: [...toPosition(-200, -200), ...toPosition(5000, 300)],
  metersPerPoint: 1,
};
const square = drawSketch('area', buildSquareVertices(0, 100));
const firstVertex = { pathIndex: 0, vertexIndex: 0 };

describe('listHandles', () => {
  it('has no midpoints while a path is being extended', () => {
    const kinds = listHandles(square, viewport, null).map(({ kind }) => kind);

    expect(kinds).toEqual(['vertex', 'vertex', 'vertex', 'vertex']);
  });

  it('has a midpoint on the closing edge of a finished ring', () => {
    const handles = listHandles(
      { ...square, activePathIndex: null },
      viewport,
      null,
    );

    expect(findTappedHandle(handles, toPosition(3, 52), 1)).toMatchObject({
      kind: 'midpoint',
      address: { pathIndex: 0, vertexIndex: 4 },
    });
  });

  it('keeps only the selected vertex when too many are in view', () => {
    const vertices = Array.from({ length: 200 }, (_, index) =>
      toPosition(index * 20, 0),
    );

    const handles = listHandles(
      drawSketch('line', vertices),
      viewport,
      firstVertex,
    );

    expect(handles).toMatchObject([
      { kind: 'selectedVertex', address: firstVertex },
    ]);
  });
});
