import { doBoundsIntersect, type Bounds } from '@standbook/domain';
import {
  buildObject,
  buildSquare,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { selectDocuments } from './documentQueries';
import { matchObjectsInBounds } from './spatialGrid';
import { createTestDatabase } from './testing';

const squareArbitrary = fc
  .record({
    x: fc.integer({ min: -300, max: 300 }),
    y: fc.integer({ min: -300, max: 300 }),
    exponent: fc.integer({ min: 0, max: 14 }),
  })
  .map(({ x, y, exponent }) => ({
    west: x / 8192,
    south: 48 + y / 8192,
    sizeDeg: 2 ** -exponent,
  }));

describe('matchObjectsInBounds', () => {
  it('matches the same objects as a full scan', async () => {
    const objects = fc
      .sample(squareArbitrary, { seed: 1, numRuns: 300 })
      .map((square) => buildObject({ geometry: buildSquare(square) }));
    const database = await createTestDatabase(objects);

    await fc.assert(
      fc.asyncProperty(squareArbitrary, async ({ west, south, sizeDeg }) => {
        const bounds: Bounds = [west, south, west + sizeDeg, south + sizeDeg];
        const matches = await database.read((reader) =>
          selectDocuments(reader, matchObjectsInBounds(TEST_REGION_ID, bounds)),
        );
        expect(matches.map(({ id }) => id).sort()).toEqual(
          objects
            .filter((object) => doBoundsIntersect(object.bounds, bounds))
            .map(({ id }) => id),
        );
      }),
      { seed: 2, numRuns: 60 },
    );
  });

  it('omits the objects of other regions', async () => {
    const database = await createTestDatabase([
      buildObject({ regionId: createTestId() }),
    ]);

    const matches = await database.read((reader) =>
      selectDocuments(
        reader,
        matchObjectsInBounds(TEST_REGION_ID, [-180, -90, 180, 90]),
      ),
    );

    expect(matches).toEqual([]);
  });

  it('searches the cell index instead of scanning', async () => {
    const database = await createTestDatabase();
    const condition = matchObjectsInBounds(TEST_REGION_ID, [11, 48, 12, 49]);

    const plan = await database.read((reader) =>
      reader.values(
        sql`EXPLAIN QUERY PLAN SELECT id FROM documents WHERE ${condition}`,
      ),
    );

    expect(plan.join()).toContain('(grid_cell>? AND grid_cell<?)');
    expect(plan.join()).not.toContain('SCAN documents');
  });
});
