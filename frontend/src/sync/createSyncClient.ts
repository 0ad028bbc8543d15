import { DomainError } from '@standbook/domain';

import { getDocument, listDocuments, type Transaction } from '../database';
import {
  createAttachmentLoader,
  deleteAttachments,
  saveAttachment,
} from './attachmentFiles';
import { commitChangeSet } from './commitChangeSet';
import { addCompanies } from './companies';
import { discardRejectedItem, retryRejectedItem } from './rejectedWork';
import { addRegionScopes, findScope, removeRegionScope } from './scopes';
import { loadServerClock } from './serverClock';
import type { SyncClientOptions, SyncContext } from './syncContext';
import { createSyncEngine } from './syncEngine';
import type { SyncClient } from './types';

async function addRegionScope(
  transaction: Transaction,
  regionId: string,
): Promise<void> {
  const region = await getDocument(transaction, 'region', regionId);
  if (!region) {
    throw new DomainError('NOT_FOUND', { documentId: regionId });
  }
  await addRegionScopes(transaction, [region]);
}

export async function createSyncClient(
  options: SyncClientOptions,
): Promise<SyncClient> {
  const { database, getDeviceTime = Date.now } = options;
  const context: SyncContext = {
    ...options,
    clock: await loadServerClock(database, getDeviceTime),
  };
  const { notifyLocalChange, ...engine } = createSyncEngine(context);
  await notifyLocalChange();

  async function syncAfterWrite<T>(localWrite: Promise<T>): Promise<T> {
    const result = await localWrite;
    await notifyLocalChange();
    return result;
  }

  const commitAndSync: SyncClient['commitChangeSet'] = (...parameters) =>
    syncAfterWrite(commitChangeSet(context, ...parameters));

  function writeAndSync(
    work: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return syncAfterWrite(database.write(work));
  }

  return {
    ...engine,
    commitChangeSet: commitAndSync,
    addCompanies: (companyIds) =>
      writeAndSync((transaction) => addCompanies(transaction, companyIds)),
    async downloadRegion(regionId) {
      if (!(await database.read((reader) => findScope(reader, regionId)))) {
        await writeAndSync((transaction) =>
          addRegionScope(transaction, regionId),
        );
      }
    },
    downloadAllRegions: (companyId) =>
      writeAndSync(async (transaction) =>
        addRegionScopes(
          transaction,
          await listDocuments(transaction, 'region', { companyId }),
        ),
      ),
    removeRegion: (regionId) =>
      writeAndSync((transaction) => removeRegionScope(transaction, regionId)),
    retryRejectedItem: (id) => syncAfterWrite(retryRejectedItem(context, id)),
    discardRejectedItem: (id) =>
      syncAfterWrite(discardRejectedItem(context, id)),
    async restoreConflict(conflict) {
      await commitAndSync(conflict.companyId, [
        conflict.losingContent,
        { ...conflict, deleted: true },
      ]);
    },
    async dismissConflict(conflict) {
      await commitAndSync(conflict.companyId, [{ ...conflict, deleted: true }]);
    },
    saveAttachment: (attachment) => saveAttachment(context, attachment),
    loadAttachment: createAttachmentLoader(context),
    async eraseFiles() {
      await engine.stop();
      await deleteAttachments(context);
    },
  };
}
