import type { ChangeSet, DraftOf } from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { setUpServer } from './suite-server';
import type { TestClient } from './test-client';
import { buildRole, TestCompany } from './test-company';

type Stand = DraftOf<'geoObject'> & { rev: string };
type Edit = Partial<Pick<Stand, 'name' | 'deleted' | 'archived'>>;

const getServer = setUpServer();
let company: TestCompany;
let anna: TestClient;
let ben: TestClient;
let stand: Stand;

function getTimeAtHour(hour: number): string {
  return new Date(Date.UTC(2024, 4, 6, hour)).toISOString();
}

function buildEdit(baseRev: string, hour: number, edit: Edit): ChangeSet {
  return buildChangeSet([{ ...stand, ...edit, rev: baseRev }], {
    editedAt: getTimeAtHour(hour),
  });
}

async function listLosingRevs(client: TestClient): Promise<string[]> {
  return (await client.pullOpenConflicts()).map(({ losingRev }) => losingRev);
}

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  anna = company.administrator;
  ben = await company.addMember('forester');
  stand = await anna.save(company.buildObject({ name: 'Original' }), {
    editedAt: getTimeAtHour(1),
  });
});

describe.each([
  {
    earlier: { name: 'Anna' },
    later: { name: 'Ben' },
    expected: { name: 'Ben', deleted: false },
  },
  {
    earlier: { name: 'Anna' },
    later: { deleted: true },
    expected: { deleted: true },
  },
  {
    earlier: { deleted: true },
    later: { name: 'Ben' },
    expected: { name: 'Ben', deleted: false },
  },
  {
    earlier: { archived: true },
    later: { name: 'Ben' },
    expected: { name: 'Ben', archived: false },
  },
])(
  'the concurrent edits $earlier and then $later',
  ({ earlier, later, expected }) => {
    describe.each(['earlier', 'later'])(
      'when the %s edit arrives first',
      (firstArrival) => {
        let earlierEdit: ChangeSet;
        let laterEdit: ChangeSet;

        beforeEach(async () => {
          earlierEdit = buildEdit(stand.rev, 2, earlier);
          laterEdit = buildEdit(stand.rev, 3, later);
          const pushes = [
            () => anna.push(earlierEdit),
            () => ben.push(laterEdit),
          ];
          for (const push of firstArrival === 'earlier'
            ? pushes
            : pushes.toReversed()) {
            expect(await push()).toEqual(['applied']);
          }
        });

        it('make the later edit current', async () => {
          expect(await anna.pullDocument(stand)).toMatchObject({
            ...expected,
            rev: laterEdit.id,
          });
        });

        it('keep the earlier edit in history, marked as losing', async () => {
          const { revisions } = await ben.getHistory(stand.id);

          expect(revisions.filter(({ isLosing }) => isLosing)).toMatchObject([
            { rev: earlierEdit.id, document: earlier },
          ]);
        });

        it('tell only the author of the earlier edit', async () => {
          expect(await anna.pullOpenConflicts()).toMatchObject([
            {
              documentId: stand.id,
              losingRev: earlierEdit.id,
              winningRev: laterEdit.id,
              losingContent: earlier,
            },
          ]);
          expect(await ben.pullOpenConflicts()).toEqual([]);
        });
      },
    );
  },
);

it.each(['ascending', 'descending'])(
  'breaks a tie by the greater rev, in %s arrival order',
  async (order) => {
    const edits = ['Lesser rev', 'Greater rev'].map((name) =>
      buildEdit(stand.rev, 2, { name }),
    );

    await anna.push(...(order === 'ascending' ? edits : edits.toReversed()));

    expect(await anna.pullDocument(stand)).toMatchObject({
      name: 'Greater rev',
    });
  },
);

it('applies an edit of the current revision even if its clock is behind', async () => {
  await ben.push(buildEdit(stand.rev, 0, { name: 'Slow clock' }));

  expect(await anna.pullDocument(stand)).toMatchObject({ name: 'Slow clock' });
});

it('tells nobody when both deleted the same object', async () => {
  await anna.push(buildEdit(stand.rev, 2, { deleted: true }));
  await ben.push(buildEdit(stand.rev, 3, { deleted: true }));

  expect(await anna.pullOpenConflicts()).toEqual([]);
});

it('resolves each document of a change set on its own', async () => {
  const marker = company.buildObject({ type: 'marker' });
  await ben.push(buildEdit(stand.rev, 3, { name: 'Ben' }));

  await anna.push(
    buildChangeSet([{ ...stand, name: 'Anna' }, marker], {
      editedAt: getTimeAtHour(2),
    }),
  );

  expect((await anna.pull('region')).documents).toMatchObject([
    { name: 'Ben' },
    { id: marker.id },
  ]);
});

it('lets the loser restore their edit and dismiss the notice', async () => {
  await ben.push(buildEdit(stand.rev, 3, { name: 'Ben' }));
  await anna.push(buildEdit(stand.rev, 2, { name: 'Anna' }));
  const conflicts = await anna.pullOpenConflicts();

  await anna.push(
    buildChangeSet(
      conflicts.flatMap((conflict) => [
        { ...conflict.losingContent, rev: conflict.winningRev },
        { ...conflict, deleted: true },
      ]),
    ),
  );

  expect(await ben.pullDocument(stand)).toMatchObject({ name: 'Anna' });
  expect([
    ...(await anna.pullOpenConflicts()),
    ...(await ben.pullOpenConflicts()),
  ]).toEqual([]);
});

it('withholds a notice from an author who may no longer read its content', async () => {
  const role = await anna.save(buildRole(() => true));
  const member = await company.addMember(role);
  await member.push(buildEdit(stand.rev, 2, { name: 'Member' }));
  await ben.push(buildEdit(stand.rev, 3, { name: 'Ben' }));

  await anna.save({
    ...role,
    perms: buildRole((subject) => subject !== 'stand').perms,
  });

  expect(await member.pullOpenConflicts()).toEqual([]);
});

describe('an offline edit on top of one that lost', () => {
  let bensEdit: ChangeSet;
  let firstEdit: ChangeSet;

  beforeEach(async () => {
    bensEdit = buildEdit(stand.rev, 4, { name: 'Ben' });
    firstEdit = buildEdit(stand.rev, 2, { name: 'Anna 1' });
    await ben.push(bensEdit);
    await anna.push(firstEdit);
  });

  it('moves the notice to the other author if it wins', async () => {
    await anna.push(buildEdit(firstEdit.id, 5, { name: 'Anna 2' }));

    expect(await listLosingRevs(anna)).toEqual([]);
    expect(await listLosingRevs(ben)).toEqual([bensEdit.id]);
  });

  it('no longer marks the first edit as losing if it wins', async () => {
    await anna.push(buildEdit(firstEdit.id, 5, { name: 'Anna 2' }));

    const { revisions } = await anna.getHistory(stand.id);
    expect(revisions.filter(({ isLosing }) => isLosing)).toMatchObject([
      { rev: bensEdit.id },
    ]);
  });

  it('leaves one notice, for the newer edit, if it loses too', async () => {
    const secondEdit = buildEdit(firstEdit.id, 3, { name: 'Anna 2' });

    await anna.push(secondEdit);

    expect(await listLosingRevs(anna)).toEqual([secondEdit.id]);
  });
});

it('pages a long history without gaps', async () => {
  const edits = Array.from({ length: 55 }, (_, index) =>
    buildEdit(stand.rev, 2, { name: `Edit ${index}` }),
  );
  await anna.push(...edits);

  const firstPage = await anna.getHistory(stand.id);
  const secondPage = await anna.getHistory(stand.id, firstPage.nextCursor);

  expect(secondPage.nextCursor).toBeNull();
  expect(
    [...firstPage.revisions, ...secondPage.revisions].map(({ rev }) => rev),
  ).toEqual([...edits.map(({ id }) => id).toReversed(), stand.rev]);
});

it('records the base revision of each new, winning and losing change of one change set', async () => {
  const edited = await anna.save(company.buildObject());
  const created = company.buildObject();
  await ben.push(buildEdit(stand.rev, 3, { name: 'Ben' }));
  const changeSet = buildChangeSet(
    [created, { ...stand, name: 'Anna' }, { ...edited, name: 'Edited' }],
    { editedAt: getTimeAtHour(2) },
  );

  await anna.push(changeSet);

  const histories = await Promise.all(
    [created, stand, edited].map(({ id }) => anna.getHistory(id)),
  );
  expect(
    histories.map(({ revisions }) =>
      revisions.find(({ rev }) => rev === changeSet.id),
    ),
  ).toMatchObject([
    { baseRev: null, isCurrent: true },
    { baseRev: stand.rev, isCurrent: false, document: { name: 'Anna' } },
    { baseRev: edited.rev, isCurrent: true, document: { name: 'Edited' } },
  ]);
});
