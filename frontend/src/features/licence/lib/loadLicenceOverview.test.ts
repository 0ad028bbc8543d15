import {
  createPermissionMatrix,
  describeAreaChange,
  type AnyDocument,
  type GeoObject,
  type RoleAccess,
} from '@standbook/domain';
import {
  buildActor,
  buildObject,
  buildStoredDocument,
  buildStrip,
  createTestId,
  TEST_COMPANY_ID,
  TEST_OPERATION_ID,
  TEST_REGION_ID,
  TEST_TIME,
} from '@standbook/domain/src/testing';
import {
  scopes,
  serverVersions,
  storeLicenceSnapshot,
  type StoredLicenceSnapshot,
} from '../../../database';
import { createTestDatabase } from '../../../database/testing';
import {
  loadLicenceOverview,
  type LicenceOverview,
} from './loadLicenceOverview';

const REMOTE_REGION_ID = createTestId();
const INVOICE = { lastInvoiceDate: '2026-10-01', lastInvoiceActiveHa: 100 };
const COMPANY = buildStoredDocument({
  entity: 'company',
  id: TEST_COMPANY_ID,
  name: 'Eichgrund',
  ...INVOICE,
});
const REGIONS = [TEST_REGION_ID, REMOTE_REGION_ID].map((id) =>
  buildStoredDocument({
    entity: 'region',
    id,
    operationId: TEST_OPERATION_ID,
    name: 'Range',
  }),
);
const SNAPSHOT: StoredLicenceSnapshot = {
  ...INVOICE,
  regions: [
    { regionId: TEST_REGION_ID, activeHa: 60 },
    { regionId: REMOTE_REGION_ID, activeHa: 40 },
  ],
  changes: [],
  hasMoreChanges: false,
  receivedAt: TEST_TIME,
};
const STAND = buildObject({ geometry: buildStrip(60) });

interface DeviceState {
  objects?: AnyDocument[];
  /** The server version of each queued object, by id. */
  queue?: Record<string, GeoObject | null>;
  snapshot?: StoredLicenceSnapshot | null;
  scope?: Partial<typeof scopes.$inferInsert>;
  role?: RoleAccess;
}

function resizeStand(areaHa: number): GeoObject {
  return buildObject({ id: STAND.id, geometry: buildStrip(areaHa) });
}

function buildResizedSnapshot(areaHa: number): StoredLicenceSnapshot {
  const change = describeAreaChange(
    resizeStand(areaHa),
    60,
    INVOICE.lastInvoiceDate,
  );
  return { ...SNAPSHOT, changes: change ? [change] : [] };
}

async function loadOverview({
  objects = [STAND],
  queue = {},
  snapshot = SNAPSHOT,
  scope,
  role = buildActor().role,
}: DeviceState): Promise<LicenceOverview> {
  const database = await createTestDatabase([...REGIONS, ...objects]);
  await database.write(async (transaction) => {
    await transaction.insert(scopes).values({
      id: TEST_REGION_ID,
      companyId: TEST_COMPANY_ID,
      isDownloaded: true,
      ...scope,
    });
    for (const [id, version] of Object.entries(queue)) {
      await transaction.insert(serverVersions).values({
        id,
        scopeId: TEST_REGION_ID,
        generation: 0,
        body: version && JSON.stringify(version),
      });
    }
    if (snapshot)
      await storeLicenceSnapshot(transaction, TEST_COMPANY_ID, snapshot);
  });
  const overview = await database.read((reader) =>
    loadLicenceOverview(reader, COMPANY, role),
  );
  await database.close();
  return overview;
}

describe('the active area', () => {
  it('adds the local sum to the snapshot of a region that is not downloaded', async () => {
    const objects = [
      STAND,
      buildObject({
        geometry: buildStrip(1),
        type: 'otherArea',
        activeForest: true,
      }),
      buildObject({ geometry: buildStrip(2), type: 'otherArea' }),
      buildObject({ geometry: buildStrip(4), type: 'parcel' }),
      buildObject({ geometry: buildStrip(8), archived: true }),
      buildObject({ geometry: buildStrip(16), deleted: true }),
    ];

    expect(await loadOverview({ objects })).toMatchObject({
      activeHa: 101,
      changeHa: 1,
    });
  });

  it.each<[string, DeviceState]>([
    ['is partly downloaded', { scope: { isDownloaded: false } }],
    ['is being pulled again', { scope: { isResetting: true } }],
    [
      'is partly unreadable',
      {
        role: {
          builtinKey: null,
          perms: createPermissionMatrix((subject) => subject === 'stand'),
        },
      },
    ],
  ])('uses the snapshot for a region that %s', async (_title, state) => {
    expect(
      (await loadOverview({ objects: [resizeStand(7)], ...state })).activeHa,
    ).toBe(100);
  });

  it('shows no change while a region is unknown', async () => {
    expect(await loadOverview({ snapshot: null })).toMatchObject({
      activeHa: 60,
      changeHa: null,
      isComplete: false,
    });
  });
});

describe('the changes', () => {
  it('include an unsent edit of an invoiced stand', async () => {
    const { changes } = await loadOverview({
      objects: [resizeStand(60.35)],
      queue: { [STAND.id]: STAND },
    });

    expect(changes).toMatchObject([{ reason: 'resized', changeHa: 0.35 }]);
  });

  it('measure a second edit against the invoice', async () => {
    const { changes } = await loadOverview({
      objects: [resizeStand(63)],
      queue: { [STAND.id]: resizeStand(62) },
      snapshot: buildResizedSnapshot(62),
    });

    expect(changes).toMatchObject([{ changeHa: 3 }]);
  });

  it('drop a change that the device has reverted', async () => {
    expect(
      (await loadOverview({ snapshot: buildResizedSnapshot(62) })).changes,
    ).toEqual([]);
  });

  it('omit a type that the role can no longer read', async () => {
    const role = {
      builtinKey: null,
      perms: createPermissionMatrix(() => false),
    };

    expect(
      (
        await loadOverview({
          objects: [],
          snapshot: buildResizedSnapshot(62),
          role,
        })
      ).changes,
    ).toEqual([]);
  });

  it('are unknown while the snapshot refers to an earlier invoice', async () => {
    const snapshot = { ...SNAPSHOT, lastInvoiceDate: '2025-10-01' };

    expect((await loadOverview({ snapshot })).changes).toBeNull();
  });
});
