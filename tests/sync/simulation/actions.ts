import { DomainError, type GeoObject } from '@standbook/domain';
import { buildObjectDraft } from '@standbook/domain/src/testing';
import { listDocuments } from '@standbook/frontend/src/database';
import {
  listChangeSetDocuments,
  listConflicts,
  listRejectedItems,
  type CommitOptions,
  type DocumentEdit,
} from '@standbook/frontend/src/sync';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { savePhotoFiles } from '../support/test-company';
import type { Participant } from './participant';

type Action = (participant: Participant) => Promise<unknown>;

/** Every built-in role differs from the others in its access to one of these. */
const OBJECT_TYPES = [
  'stand',
  'parcel',
  'calamity',
  'marker',
  'huntingFacility',
] as const;

async function commitEdits(
  participant: Participant,
  edits: DocumentEdit[],
  options: CommitOptions = {},
): Promise<void> {
  const changes = await participant.device.commit(edits, options);
  participant.savedRevisions = [
    ...participant.savedRevisions.filter(
      ({ rev }) => rev !== options.replacesChangeSetId,
    ),
    ...changes.map(({ next }) => next),
  ];
}

function createName({ random }: Participant): string {
  return `Name ${random.getInteger(1, 1_000_000)}`;
}

/** Sorts by name, because ids differ between runs of one seed. */
async function listObjects({
  device,
  random,
  regionIds,
}: Participant): Promise<GeoObject[]> {
  const filter = { regionId: random.pickItem(regionIds), includeDeleted: true };
  const objects = await device.read((reader) =>
    listDocuments(reader, 'geoObject', filter),
  );
  return objects.sort((a, b) => a.name.localeCompare(b.name));
}

function createObjectAction(
  createEdit: (
    object: GeoObject,
    participant: Participant,
  ) => DocumentEdit | Promise<DocumentEdit>,
  maxObjectCount = 1,
): Action {
  return async (participant) => {
    const objects = await listObjects(participant);
    const startIndex = participant.random.getInteger(0, objects.length - 1);
    const edits: DocumentEdit[] = [];
    for (const object of objects.slice(startIndex).slice(0, maxObjectCount)) {
      edits.push(await createEdit(object, participant));
    }
    await commitEdits(participant, edits);
  };
}

const createObject: Action = async (participant) => {
  const { random } = participant;
  const type = random.pickItem(OBJECT_TYPES);
  const stand = (await listObjects(participant)).find(
    (object) => object.type === 'stand' && type === 'marker',
  );
  await commitEdits(participant, [
    buildObjectDraft({
      id: randomUUID(),
      regionId: stand?.regionId ?? random.pickItem(participant.regionIds),
      parentId: stand?.id,
      type,
      name: createName(participant),
    }),
  ]);
};

const renameObject = createObjectAction((object, participant) => ({
  ...object,
  name: createName(participant),
}));

const toggleDeleted = createObjectAction((object) => ({
  ...object,
  deleted: !object.deleted,
}));

const toggleArchivedInBulk = createObjectAction(
  (object) => ({ ...object, archived: !object.archived }),
  3,
);

const addPhoto = createObjectAction((object, { device }) =>
  savePhotoFiles(device, object),
);

const changeRole: Action = async (participant) => {
  const { device, random } = participant;
  const members = await device.read((reader) =>
    listDocuments(reader, 'member'),
  );
  const roles = await device.read((reader) => listDocuments(reader, 'role'));
  // The founder stays administrator, so that one account can audit everything.
  const member = random.pickItem(
    members
      .filter(({ name }) => name.startsWith('Member'))
      .sort((a, b) => a.name.localeCompare(b.name)),
  );
  const role = random.pickItem(
    roles.sort((a, b) => a.name.localeCompare(b.name)),
  );
  await commitEdits(participant, [{ ...member, roleId: role.id }]);
};

const retryRejectedItem: Action = async (participant) => {
  const { device } = participant;
  const [item] = await device.read(listRejectedItems);
  if (item && item.action !== 'upload') {
    const documents = await device.read((reader) =>
      listChangeSetDocuments(reader, item.id),
    );
    await commitEdits(participant, documents, { replacesChangeSetId: item.id });
  }
};

const restoreConflict: Action = async ({ device }) => {
  const [conflict] = await device.read(listConflicts);
  if (conflict) {
    await device.client.restoreConflict(conflict);
  }
};

const downloadRegionAgain: Action = async ({ device, random, regionIds }) => {
  const regionId = random.pickItem(regionIds);
  await device.client.removeRegion(regionId);
  await device.client.downloadRegion(regionId);
};

const syncDevice: Action = ({ device }) => device.sync();

function createInterruption(action: Action): Action {
  return async (participant) => {
    const delayMs = participant.random.getInteger(0, 30);
    const sync = participant.device.sync();
    await delay(delayMs);
    await action(participant).finally(() => sync);
  };
}

const restartDuringSync: Action = async ({ device, random }) => {
  const delayMs = random.getInteger(0, 30);
  const sync = device.sync();
  await delay(delayMs);
  await device.client.stop();
  await sync;
  await device.restart();
};

const WEIGHTED_ACTIONS: [weight: number, action: Action][] = [
  [8, createObject],
  [16, renameObject],
  [6, toggleDeleted],
  [4, toggleArchivedInBulk],
  [3, addPhoto],
  [10, changeRole],
  [4, retryRejectedItem],
  [3, restoreConflict],
  [2, downloadRegionAgain],
  [20, syncDevice],
  [8, createInterruption(renameObject)],
  [6, restartDuringSync],
  [4, ({ network }) => network.deliverLateRequests()],
];

const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array<Action>(weight).fill(action),
);

/** A refusal on the device is a valid outcome: the app shows nothing as saved. */
export async function runRandomAction(participant: Participant): Promise<void> {
  try {
    await participant.random.pickItem(ACTIONS)(participant);
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
  }
}
