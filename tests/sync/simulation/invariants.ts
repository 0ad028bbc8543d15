import { pullScope, type Account } from '@standbook/dev/company/account';
import { listAttachmentIds, type AnyDocument } from '@standbook/domain';
import type { Revision } from '@standbook/frontend/src/api';
import {
  selectDocuments,
  serverVersions,
} from '@standbook/frontend/src/database';
import {
  listChangeSetDocuments,
  listPendingItems,
  listRejectedItems,
} from '@standbook/frontend/src/sync';
import assert from 'node:assert/strict';
import type { TestDevice } from '../support/test-device';
import type { Participant } from './participant';

/** Goes through JSON, because Jest gives `fetch` results foreign prototypes. */
function normaliseDocuments(documents: AnyDocument[]): unknown {
  return JSON.parse(
    JSON.stringify([...documents].sort((a, b) => a.id.localeCompare(b.id))),
  );
}

async function pullEverything(
  account: Account,
  regionIds: string[],
): Promise<AnyDocument[]> {
  const scopes = [
    { companyId: account.companyId },
    ...regionIds.map((regionId) => ({ regionId })),
  ];
  const pages = await Promise.all(
    scopes.map((scope) => pullScope(account, scope)),
  );
  return pages.flat();
}

/** The device shows exactly what a first sync with the same account would. */
export async function assertConverged({
  device,
  regionIds,
}: Pick<Participant, 'device' | 'regionIds'>): Promise<void> {
  assert.deepEqual(device.reportedErrors, []);
  assert.deepEqual(await device.read(listPendingItems), []);
  assert.deepEqual(
    await device.read((reader) => reader.select().from(serverVersions)),
    [],
  );
  assert.deepEqual(
    normaliseDocuments(
      await device.read((reader) => selectDocuments(reader, undefined)),
    ),
    normaliseDocuments(await pullEverything(device.account, regionIds)),
  );
}

async function listHistory(
  { api, account }: TestDevice,
  documentId: string,
): Promise<Revision[]> {
  const revisions: Revision[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.documents.getHistory(
      account.companyId,
      documentId,
      cursor,
    );
    revisions.push(...page.revisions);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return revisions;
}

/** A delete, or a restore without update permission, keeps the stored content. */
function assertSameContent(actual: AnyDocument, saved: AnyDocument): void {
  assert.equal(actual.deleted, saved.deleted);
  if (actual.entity === 'geoObject' && saved.entity === 'geoObject') {
    assert.ok(saved.deleted || actual.name === saved.name);
  }
}

/**
 * Each saved edit is in the server's history exactly once, with its files, or
 * under "Needs attention". Returns the number of rejected ones.
 */
export async function assertNoEditLost(
  { device, savedRevisions }: Participant,
  auditor: TestDevice,
): Promise<number> {
  const rejectedItems = await device.read(listRejectedItems);
  const rejectedIds = new Set(rejectedItems.map(({ id }) => id));
  for (const saved of savedRevisions) {
    const copies = rejectedIds.has(saved.rev)
      ? await device.read((reader) => listChangeSetDocuments(reader, saved.rev))
      : (await listHistory(auditor, saved.id)).map(({ document }) => document);
    const matches = copies.filter(
      ({ id, rev }) => id === saved.id && rev === saved.rev,
    );
    assert.equal(matches.length, 1, `Copies of ${JSON.stringify(saved)}`);
    matches.forEach((match) => assertSameContent(match, saved));

    if (!rejectedIds.has(saved.rev) && !rejectedIds.has(saved.id)) {
      for (const attachmentId of listAttachmentIds(saved)) {
        await auditor.api.media.download(attachmentId);
      }
    }
  }
  return savedRevisions.filter(({ rev }) => rejectedIds.has(rev)).length;
}
