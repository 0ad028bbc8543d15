import {
  buildLine,
  buildPoint,
  buildSquare,
  toPosition,
} from './geometry-fixtures';
import { findObjectsAtPosition } from './hit-test';

const outerStand = { geometry: buildSquare(0, 0, 10) };
const innerStand = { geometry: buildSquare(4, 4, 2) };
const track = { geometry: buildLine([0, 5.1], [10, 5.1]) };
const nearTree = { geometry: buildPoint(5.1, 5) };
const farTree = { geometry: buildPoint(5.2, 5) };
const tap = toPosition(5, 5);

describe('findObjectsAtPosition', () => {
  it('lists an enclosed area before the area around it', () => {
    const hits = findObjectsAtPosition([outerStand, innerStand], tap, 20);

    expect(hits).toEqual([innerStand, outerStand]);
  });

  it('lists points by distance, then lines, then areas', () => {
    const objects = [innerStand, track, farTree, nearTree];

    const hits = findObjectsAtPosition(objects, tap, 20);

    expect(hits).toEqual([nearTree, farTree, track, innerStand]);
  });

  it('omits points and lines beyond the tolerance', () => {
    expect(findObjectsAtPosition([track, farTree], tap, 10)).toEqual([]);
  });
});
