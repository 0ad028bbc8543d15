import { buildObject, buildPoint, buildSquare } from '../testing';
import { findDefaultParent, findRestrictingArea } from './containment';

const largeSquare = buildSquare({ west: 10.999, south: 47.999, sizeDeg: 0.01 });
const tree = buildObject({ type: 'habitatTree' });

describe('findRestrictingArea', () => {
  const meadow = buildObject({ type: 'otherArea', activeForest: false });

  it('restricts a point inside an inactive other area', () => {
    expect(findRestrictingArea(tree, [meadow])).toBe(meadow);
  });

  it('restricts a point on its edge', () => {
    const stone = buildObject({
      type: 'boundaryStone',
      geometry: buildPoint(11, 48.0005),
    });

    expect(findRestrictingArea(stone, [meadow])).toBe(meadow);
  });

  it('restricts the inactive other area itself', () => {
    expect(findRestrictingArea(meadow, [])).toBe(meadow);
  });

  it('does not restrict a stand around it', () => {
    expect(
      findRestrictingArea(buildObject({ geometry: largeSquare }), [meadow]),
    ).toBeNull();
  });

  it.each(['activeForest', 'archived', 'deleted'])(
    'ignores an other area with %s set',
    (field) => {
      expect(
        findRestrictingArea(tree, [{ ...meadow, [field]: true }]),
      ).toBeNull();
    },
  );
});

describe('findDefaultParent', () => {
  it('picks the smallest containing area', () => {
    const subArea = buildObject({ type: 'subArea' });

    expect(
      findDefaultParent(tree, [
        buildObject({ geometry: largeSquare }),
        subArea,
      ]),
    ).toBe(subArea);
  });

  it('ignores a parcel', () => {
    expect(
      findDefaultParent(tree, [buildObject({ type: 'parcel' })]),
    ).toBeNull();
  });

  it('gives a stand no parent of equal size', () => {
    expect(findDefaultParent(buildObject(), [buildObject()])).toBeNull();
  });
});
