import type { DraftOf } from '@standbook/domain';
import {
  buildChangeSet,
  buildPoint,
  buildSquare,
} from '@standbook/domain/src/testing';
import { setUpServer } from './suite-server';
import type { TestClient } from './test-client';
import { buildRole, TestCompany } from './test-company';

const getServer = setUpServer();
let company: TestCompany;
let client: TestClient;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  client = company.administrator;
});

describe('a stand whose outline shrinks', () => {
  const remainder = buildSquare();
  const removedPart = buildSquare({ west: 11.001 });
  let stand: DraftOf<'geoObject'>;

  beforeEach(async () => {
    stand = await client.save(
      company.buildObject({ geometry: buildSquare({ sizeDeg: 0.002 }) }),
    );
  });

  function saveTree(longitude: number): Promise<DraftOf<'geoObject'>> {
    return client.save(
      company.buildObject({
        type: 'habitatTree',
        parentId: stand.id,
        geometry: buildPoint(longitude),
      }),
    );
  }

  it('keeps a child that it still contains', async () => {
    const tree = await saveTree(11.0005);

    await client.save({ ...stand, geometry: remainder });

    expect(await client.pullDocument(tree)).toMatchObject({
      parentId: stand.id,
    });
  });

  it('detaches a child that it no longer contains, at the same revision', async () => {
    const tree = await client.pullDocument(await saveTree(11.0015));

    await client.save({ ...stand, geometry: remainder });

    expect(await client.pullDocument(tree)).toEqual({
      ...tree,
      parentId: null,
    });
  });

  it('passes a child to the stand that is cut out of it', async () => {
    const tree = await saveTree(11.0015);
    const newStand = company.buildObject({ geometry: removedPart });

    await client.push(
      buildChangeSet([newStand, { ...stand, geometry: remainder }]),
    );

    expect(await client.pullDocument(tree)).toMatchObject({
      parentId: newStand.id,
    });
  });
});

describe.each([{ deleted: true }, { archived: true }])(
  'a sub-area that becomes %j',
  (removal) => {
    let subArea: DraftOf<'geoObject'>;
    let treeDraft: DraftOf<'geoObject'>;

    beforeEach(async () => {
      subArea = await client.save(company.buildObject({ type: 'subArea' }));
      treeDraft = company.buildObject({
        type: 'habitatTree',
        parentId: subArea.id,
      });
    });

    it('leaves its children in place without a parent, at the same revision', async () => {
      const tree = await client.pullDocument(await client.save(treeDraft));
      const { cursor } = await client.pull('region');

      await client.save({ ...subArea, ...removal });

      const { documents } = await client.pull('region', cursor);
      expect(documents).toContainEqual({ ...tree, parentId: null });
    });

    it('detaches children that the actor may not even read', async () => {
      await client.save(treeDraft);
      const role = await client.save(
        buildRole((subject) => subject === 'subArea'),
      );

      await (await company.addMember(role)).save({ ...subArea, ...removal });

      expect(await client.pullDocument(treeDraft)).toMatchObject({
        parentId: null,
      });
    });

    it('detaches a child that arrives later', async () => {
      await client.save({ ...subArea, ...removal });

      await client.save(treeDraft);

      expect(await client.pullDocument(treeDraft)).toMatchObject({
        parentId: null,
        deleted: false,
      });
    });

    it('does not defeat an earlier offline edit of a child', async () => {
      const tree = await client.save(treeDraft);
      await client.save({ ...subArea, ...removal });

      await client.save(
        { ...tree, name: 'Old oak' },
        { editedAt: '2020-01-01T00:00:00.000Z' },
      );

      expect(await client.pullDocument(tree)).toMatchObject({
        name: 'Old oak',
        parentId: null,
      });
    });
  },
);

describe("a region's bbox", () => {
  function saveMarker(longitude: number, latitude: number) {
    return client.save(
      company.buildObject({
        type: 'marker',
        geometry: buildPoint(longitude, latitude),
      }),
    );
  }

  it('grows to hold every object, at the same revision', async () => {
    const region = company.getInitialDocument('region');

    await saveMarker(11, 48.5);
    await saveMarker(11.5, 48);

    expect(await client.pullDocument(region)).toEqual({
      ...region,
      bbox: [11, 48, 11.5, 48.5],
    });
  });

  it('is not sent again for an object inside it', async () => {
    await saveMarker(11, 48);
    await saveMarker(12, 49);
    const { cursor } = await client.pull('company');

    await saveMarker(11.5, 48.5);

    expect((await client.pull('company', cursor)).documents).toEqual([]);
  });

  it('survives an offline rename of the region', async () => {
    const region = company.getInitialDocument('region');
    await saveMarker(11, 48);

    await client.push(buildChangeSet([{ ...region, name: 'South range' }]));

    expect(await client.pullDocument(region)).toMatchObject({
      name: 'South range',
      bbox: [11, 48, 11, 48],
    });
  });
});
