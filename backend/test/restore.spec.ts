import type { ChangeSet, DraftOf } from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { rotateEpoch } from '../src/sync/sync.repository';
import { setUpServer } from './suite-server';
import type { TestClient } from './test-client';
import { TestCompany } from './test-company';

// A change set that was never pushed stands for one that the restored backup lacks.

const getServer = setUpServer();
let company: TestCompany;
let anna: TestClient;
let ben: TestClient;
let stand: DraftOf<'geoObject'>;

function buildRevision(
  baseRev: string | undefined,
  hour: number,
  name: string,
): ChangeSet {
  const editedAt = new Date(Date.UTC(2024, 4, 6, hour)).toISOString();
  return buildChangeSet([{ ...stand, name, rev: baseRev }], { editedAt });
}

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  anna = company.administrator;
  ben = await company.addMember('forester');
  stand = company.buildObject();
});

describe.each([
  ['anna', 'ben'],
  ['ben', 'anna'],
] as const)('a chain of edits that %s pushes again before %s', (...order) => {
  beforeEach(async () => {
    const backedUp = buildRevision(undefined, 1, 'Backed up');
    const annasFirst = buildRevision(backedUp.id, 2, 'Anna 1');
    const bensFirst = buildRevision(annasFirst.id, 3, 'Ben 1');
    const annasSecond = buildRevision(bensFirst.id, 4, 'Anna 2');
    const bensSecond = buildRevision(annasSecond.id, 5, 'Ben 2');
    const pushes = {
      anna: () => anna.push(backedUp, annasFirst, annasSecond),
      ben: () => ben.push(bensFirst, bensSecond),
    };
    await anna.push(backedUp);
    for (const name of order) {
      await pushes[name]();
    }
  });

  it('ends with the last edit current', async () => {
    expect(await anna.pullDocument(stand)).toMatchObject({ name: 'Ben 2' });
  });

  it('has each edit in history once, none of them losing', async () => {
    const { revisions } = await anna.getHistory(stand.id);

    expect(revisions.map(({ isLosing }) => isLosing)).toEqual([
      false,
      false,
      false,
      false,
      false,
    ]);
  });

  it('leaves no conflict notice', async () => {
    expect([
      ...(await anna.pullOpenConflicts()),
      ...(await ben.pullOpenConflicts()),
    ]).toEqual([]);
  });
});

it('keeps a revision current when its base arrives late with a later clock', async () => {
  const creation = buildRevision(undefined, 9, 'Fast clock');
  await ben.push(buildRevision(creation.id, 2, 'Ben'));

  await anna.push(creation);

  expect(await anna.pullDocument(stand)).toMatchObject({ name: 'Ben' });
});

it('credits the creator when the creation arrives after an edit', async () => {
  const creation = buildRevision(undefined, 1, 'Anna');
  await ben.push(buildRevision(creation.id, 2, 'Ben'));

  await anna.push(creation);

  expect(await anna.pullDocument(stand)).toMatchObject({
    createdBy: anna.userId,
    createdAt: creation.editedAt,
    updatedBy: ben.userId,
  });
});

it('accepts the dismissal of a conflict notice that the backup lacks', async () => {
  const dismissal = {
    entity: 'conflict',
    id: randomUUID(),
    rev: randomUUID(),
    deleted: true,
    userId: anna.userId,
    documentId: stand.id,
    losingRev: randomUUID(),
    winningRev: randomUUID(),
    losingContent: stand,
  } as const;

  expect(await anna.push(buildChangeSet([dismissal]))).toEqual(['applied']);
});

it('refuses a push from before the restore and stores nothing of it', async () => {
  const { epoch } = await anna.pull('company');
  await rotateEpoch(getServer().context.database);

  const response = await anna.post('/sync/push').send({
    companyId: company.id,
    epoch,
    changeSets: [buildChangeSet([stand])],
  });

  expect(response.body.error.code).toBe('EPOCH_MISMATCH');
  expect((await anna.pull('region')).documents).toEqual([]);
});

it.each([
  { isReplay: true, expected: 'applied' },
  { isReplay: false, expected: 'REFERENCE_NOT_FOUND' },
])(
  'answers $expected to a repeated change set whose reference arrived meanwhile, if isReplay=$isReplay',
  async ({ isReplay, expected }) => {
    const changeSet = buildChangeSet([company.buildPhoto(stand)]);
    const { epoch } = await ben.pull('company');
    await ben.post('/sync/push').send({
      companyId: company.id,
      epoch,
      changeSets: [changeSet],
      replayIds: isReplay ? [changeSet.id] : [],
    });
    await anna.save(stand);

    expect(await ben.push(changeSet)).toEqual([expected]);
  },
);
