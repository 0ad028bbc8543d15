import {
  findSelfIntersection,
  measureAreaM2,
  measureGeometry,
  validateGeometry,
  type Geometry,
} from '@standbook/domain';
import fc from 'fast-check';

import type { Sketch } from '../../../store/drawingSlice';
import {
  addVertex,
  clearSketch,
  finishPath,
  moveVertex,
  removePath,
  removeVertex,
  startPath,
} from './sketchEdits';
import {
  addVertices,
  buildSquareVertices,
  drawSketch,
  toPosition,
  toPositions,
} from './sketchFixtures';
import {
  buildGeometry,
  createSketchFromGeometry,
  measureSketch,
} from './sketchGeometry';
import { redoEdit, undoEdit } from './sketchHistory';
import { closeRing } from './sketchPath';

const square = buildSquareVertices(0, 100);
const hole = buildSquareVertices(20, 10);
const distantSquare = buildSquareVertices(200, 100);
const multiPolygon: Geometry = {
  type: 'MultiPolygon',
  coordinates: [
    [closeRing(square), closeRing(hole)],
    [closeRing(distantSquare)],
  ],
};

function requireGeometry(sketch: Sketch): Geometry {
  const geometry = buildGeometry(sketch);
  if (!geometry) throw new Error('sketch has no vertices');
  return geometry;
}

describe('drawing', () => {
  it('measures a square of 100 m as 1 ha and 400 m', () => {
    const { areaM2, lengthM } = measureSketch(drawSketch('area', square));

    expect(areaM2).toBeCloseTo(10_000, 0);
    expect(lengthM).toBeCloseTo(400, 1);
  });

  it('does not close a line', () => {
    expect(measureSketch(drawSketch('line', square)).lengthM).toBeCloseTo(
      300,
      1,
    );
  });

  it('replaces the position of a point', () => {
    const sketch = drawSketch('point', toPositions([0, 0], [5, 5]));

    expect(buildGeometry(sketch)).toEqual({
      type: 'Point',
      coordinates: toPosition(5, 5),
    });
  });

  it('ignores a repeated vertex', () => {
    const sketch = drawSketch('area', toPositions([0, 0], [0, 0]));

    expect(measureSketch(sketch).vertexCount).toBe(1);
  });

  it('clears a crossing of the closing edge when a vertex is moved', () => {
    const crossing = drawSketch(
      'area',
      toPositions([0, 0], [0, 90], [90, 0], [90, 90]),
    );

    const corrected = moveVertex(
      crossing,
      { pathIndex: 0, vertexIndex: 3 },
      toPosition(50, -50),
    );

    expect(findSelfIntersection(requireGeometry(crossing))).not.toBeNull();
    expect(validateGeometry(requireGeometry(corrected))).toBeNull();
  });
});

describe('editing a saved geometry', () => {
  const saved = createSketchFromGeometry(multiPolygon);

  it('keeps every part and hole', () => {
    expect(buildGeometry(saved)).toEqual(multiPolygon);
  });

  it('inserts a vertex into the nearest edge', () => {
    const sketch = addVertex(saved, toPosition(310, 250));

    expect(sketch.paths[2]?.vertices[2]).toEqual(toPosition(310, 250));
  });

  it('extends a line past its start', () => {
    const line = createSketchFromGeometry({
      type: 'LineString',
      coordinates: toPositions([0, 0], [50, 0]),
    });

    expect(addVertex(line, toPosition(-20, 0)).paths[0]?.vertices).toEqual(
      toPositions([-20, 0], [0, 0], [50, 0]),
    );
  });

  it('assigns a new hole to the part that contains it', () => {
    const sketch = addVertices(
      startPath(saved, 'hole'),
      buildSquareVertices(60, 10),
    );

    expect(validateGeometry(requireGeometry(sketch))).toBeNull();
    expect(measureSketch(sketch).areaM2).toBeCloseTo(19_800, -1);
  });

  it('drops a hole that is finished with two vertices', () => {
    const sketch = addVertices(
      startPath(saved, 'hole'),
      toPositions([60, 60], [70, 70]),
    );

    expect(buildGeometry(finishPath(sketch))).toEqual(multiPolygon);
  });

  it('removes a hole that would fall below three vertices', () => {
    const address = { pathIndex: 1, vertexIndex: 0 };

    const sketch = removeVertex(removeVertex(saved, address), address);

    expect(sketch.paths.map((path) => path.isHole)).toEqual([false, false]);
  });

  it('removes the holes of a part with it', () => {
    expect(buildGeometry(removePath(saved, 0))).toEqual({
      type: 'Polygon',
      coordinates: [closeRing(distantSquare)],
    });
  });
});

describe('any sequence of edits', () => {
  const offsetM = fc.integer({ min: 0, max: 300 });
  const position = fc.tuple(offsetM, offsetM).map(([x, y]) => toPosition(x, y));
  const address = { pathIndex: 0, vertexIndex: 0 };
  const edit = fc.oneof(
    {
      weight: 8,
      arbitrary: position.map(
        (value) => (sketch: Sketch) => addVertex(sketch, value),
      ),
    },
    position.map(
      (value) => (sketch: Sketch) => moveVertex(sketch, address, value),
    ),
    fc.constantFrom(
      (sketch: Sketch) => removeVertex(sketch, address),
      (sketch: Sketch) => startPath(sketch, 'part'),
      finishPath,
      clearSketch,
      undoEdit,
      redoEdit,
    ),
  );
  const editedSketch = fc
    .array(edit, { maxLength: 30, size: 'max' })
    .map((edits) =>
      edits.reduce(
        (sketch, applyEdit) => applyEdit(sketch),
        createSketchFromGeometry(multiPolygon),
      ),
    );

  it('can be undone completely', () => {
    fc.assert(
      fc.property(editedSketch, (sketch) => {
        const undone = sketch.undoSteps.reduce(undoEdit, sketch);

        expect(buildGeometry(undone)).toEqual(multiPolygon);
      }),
      { seed: 1 },
    );
  });

  it('can be redone completely', () => {
    fc.assert(
      fc.property(editedSketch, (sketch) => {
        const undone = sketch.undoSteps.reduce(undoEdit, sketch);
        const redone = sketch.undoSteps.reduce(redoEdit, undone);

        expect(buildGeometry(redone)).toEqual(buildGeometry(sketch));
      }),
      { seed: 2 },
    );
  });

  it('leaves live figures that equal a measurement from scratch', () => {
    fc.assert(
      fc.property(editedSketch, (sketch) => {
        fc.pre(sketch.paths.every((path) => path.vertices.length >= 3));
        const geometry = requireGeometry(sketch);

        const { areaM2, lengthM } = measureSketch(sketch);

        expect(areaM2).toBeCloseTo(measureAreaM2(geometry), 2);
        expect(Math.round(lengthM)).toBe(measureGeometry(geometry).perimeterM);
      }),
      { seed: 3 },
    );
  });
});
