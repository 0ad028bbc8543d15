import { buildObject, buildSquare } from '../testing';
import { findStandOverlaps } from './stand-overlap';

// The default square is 74.6 m by 111.2 m, or 0.83 ha.
describe('findStandOverlaps', () => {
  it('reports the overlap in hectares', () => {
    const overlaps = findStandOverlaps(buildSquare({ west: 11.0005 }), [
      buildObject(),
    ]);

    expect(overlaps).toMatchObject([{ overlapHa: 0.41 }]);
  });

  it('reports no remainder for a covered stand', () => {
    const overlaps = findStandOverlaps(buildSquare({ sizeDeg: 0.002 }), [
      buildObject(),
    ]);

    expect(overlaps).toMatchObject([{ overlapHa: 0.83, remainder: null }]);
  });

  it.each([
    [
      'an adjoining stand',
      buildObject({ geometry: buildSquare({ west: 11.001 }) }),
    ],
    ['an archived stand', buildObject({ archived: true })],
    ['a parcel', buildObject({ type: 'parcel' })],
  ])('ignores %s', (_, object) => {
    expect(findStandOverlaps(buildSquare(), [object])).toEqual([]);
  });
});
