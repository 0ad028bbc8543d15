import { listConflicts } from '@standbook/frontend/src/sync';
import { getOnlyItem, setUpSyncFixture } from './support/fixture';
import type { TestDevice } from './support/test-device';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const fixture = setUpSyncFixture();

interface ConcurrentEdits {
  standId: string;
  earlier: TestDevice;
  later: TestDevice;
}

/** Two offline devices edit one stand, two minutes ago and one minute ago. */
async function arrangeEdits(
  earlierFields: object,
  laterFields: object,
): Promise<ConcurrentEdits> {
  const [stand] = await fixture.company.addObjects([{ name: '12 a' }]);
  const earlier = await fixture.openMemberDevice('forester');
  const later = await fixture.openMemberDevice('forester');
  earlier.clockSkewMs = -2 * MINUTE_MS;
  later.clockSkewMs = -MINUTE_MS;
  await earlier.updateDocument(stand.id, earlierFields);
  await later.updateDocument(stand.id, laterFields);
  return { standId: stand.id, earlier, later };
}

async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

describe.each([
  ['earlier', 'later'],
  ['later', 'earlier'],
] as const)('when the %s edit arrives first', (first, second) => {
  it.each([
    [{ name: 'Early' }, { name: 'Late' }, { name: 'Late', deleted: false }],
    [{ deleted: true }, { name: 'Late' }, { name: 'Late', deleted: false }],
    [{ name: 'Early' }, { deleted: true }, { deleted: true }],
  ])('%j loses to %j on both devices', async (early, late, expected) => {
    const edits = await arrangeEdits(early, late);

    await syncInOrder(edits[first], edits[second]);

    const stand = await edits.earlier.getObject(edits.standId);
    expect(stand).toMatchObject(expected);
    expect(await edits.later.getObject(edits.standId)).toEqual(stand);
  });

  it('keeps the losing revision in history', async () => {
    const edits = await arrangeEdits({ name: 'Early' }, { deleted: true });

    await syncInOrder(edits[first], edits[second]);

    const { revisions } = await edits.later.api.documents.getHistory(
      fixture.company.id,
      edits.standId,
    );
    expect(revisions.filter(({ isLosing }) => isLosing)).toMatchObject([
      { document: { name: 'Early' } },
    ]);
  });

  it('tells only the loser', async () => {
    const edits = await arrangeEdits({ name: 'Early' }, { name: 'Late' });

    await syncInOrder(edits[first], edits[second]);

    expect(await edits.earlier.read(listConflicts)).toMatchObject([
      { losingContent: { name: 'Early' } },
    ]);
    expect(edits.later.client.getStatus().conflictCount).toBe(0);
  });
});

describe('a conflict', () => {
  it('lets the loser restore the edit', async () => {
    const { earlier, later } = await arrangeEdits(
      { name: 'Early' },
      { name: 'Late' },
    );
    await syncInOrder(later, earlier);

    await earlier.client.restoreConflict(
      getOnlyItem(await earlier.read(listConflicts)),
    );

    expect((await earlier.sync()).conflictCount).toBe(0);
    expect(await fixture.listServerNames()).toEqual(['Early']);
  });

  it('can be dismissed', async () => {
    const { earlier, later } = await arrangeEdits(
      { name: 'Early' },
      { name: 'Late' },
    );
    await syncInOrder(later, earlier);

    await earlier.client.dismissConflict(
      getOnlyItem(await earlier.read(listConflicts)),
    );

    expect((await earlier.sync()).conflictCount).toBe(0);
    expect(await fixture.listServerNames()).toEqual(['Late']);
  });

  it('is hidden once the current revision descends from the loser', async () => {
    const { earlier, later, standId } = await arrangeEdits(
      { name: 'Early' },
      { name: 'Late' },
    );
    earlier.clockSkewMs = 0;
    await earlier.updateDocument(standId, { archived: true });

    await syncInOrder(later, earlier);

    expect(await earlier.read(listConflicts)).toEqual([]);
  });

  it('is not lost by a device whose clock is hours slow, even after a restart', async () => {
    const { earlier, later, standId } = await arrangeEdits({}, {});
    later.clockSkewMs = -5 * HOUR_MS;
    await later.sync();
    await later.restart();
    await earlier.updateDocument(standId, { name: 'Early' });

    await later.updateDocument(standId, { name: 'Late' });
    await syncInOrder(earlier, later);

    expect(await fixture.listServerNames()).toEqual(['Late']);
  });
});
