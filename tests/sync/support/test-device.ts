import type { Account } from '@standbook/dev/company/account';
import { createMemoryFiles } from '@standbook/dev/fakes/memoryFiles';
import { nodeCrypto } from '@standbook/dev/fakes/nodeCrypto';
import type {
  DocumentChange,
  DocumentDraft,
  GeoObject,
} from '@standbook/domain';
import { createApiClient, type ApiClient } from '@standbook/frontend/src/api';
import {
  getDocument,
  listDocuments,
  openLocalDatabase,
  type DatabaseReader,
  type LocalDatabase,
} from '@standbook/frontend/src/database';
import { createSqlJsDriver } from '@standbook/frontend/src/database/testing/sqlJsDriver';
import {
  createSyncClient,
  type CommitOptions,
  type DocumentEdit,
  type SyncClient,
  type SyncStatus,
} from '@standbook/frontend/src/sync';
import { createTransport, dropRequest } from './transport';

/** The app's real database, API client and sync client, without its screens. */
export class TestDevice {
  readonly transport = createTransport();
  readonly files = createMemoryFiles();
  readonly reportedErrors: unknown[] = [];
  readonly api: ApiClient;
  unauthorizedCount = 0;
  clockSkewMs = 0;
  database!: LocalDatabase;
  client!: SyncClient;
  private readonly driver = createSqlJsDriver();

  constructor(public account: Account) {
    this.api = createApiClient({
      baseUrl: account.apiUrl,
      getToken: () => this.account.token,
      onSessionRefused: () => {
        this.unauthorizedCount += 1;
      },
      adapter: this.transport.adapter,
    });
  }

  async open(): Promise<void> {
    const { userId } = this.account;
    this.database = await openLocalDatabase(this.driver, userId);
    this.client = await createSyncClient({
      userId,
      database: this.database,
      api: this.api,
      files: this.files,
      crypto: nodeCrypto,
      reportError: (error) => this.reportedErrors.push(error),
      getDeviceTime: () => Date.now() + this.clockSkewMs,
    });
  }

  async close(): Promise<void> {
    await this.client.stop();
    await this.database.close();
  }

  /** Keeps the database and the files, and loses everything in memory. */
  async restart(): Promise<void> {
    await this.close();
    await this.open();
  }

  async downloadEverything(): Promise<void> {
    await this.sync();
    await this.client.downloadAllRegions(this.account.companyId);
    await this.sync();
  }

  goOffline(): void {
    this.transport.injectFault('/', dropRequest);
  }

  sync(): Promise<SyncStatus> {
    return this.client.syncNow();
  }

  read<T>(query: (reader: DatabaseReader) => PromiseLike<T>): Promise<T> {
    return this.database.read(query);
  }

  commit(
    edits: DocumentEdit[],
    options?: CommitOptions,
  ): Promise<DocumentChange[]> {
    return this.client.commitChangeSet(this.account.companyId, edits, options);
  }

  updateDocument(id: string, fields: object): Promise<DocumentChange[]> {
    return this.commit([
      { id, update: (current): DocumentDraft => ({ ...current, ...fields }) },
    ]);
  }

  getObject(id: string): Promise<GeoObject | null> {
    return this.read((reader) => getDocument(reader, 'geoObject', id));
  }

  async listObjectNames(regionId: string): Promise<string[]> {
    const objects = await this.read((reader) =>
      listDocuments(reader, 'geoObject', { regionId }),
    );
    return objects.map(({ name }) => name).sort();
  }

  /** Re-evaluates `isMet` after each database or status change. */
  waitUntil(isMet: () => boolean | Promise<boolean>): Promise<void> {
    return new Promise((resolve, reject) => {
      const evaluate = (): void => {
        Promise.resolve(isMet()).then((result) => {
          if (result) {
            subscriptions.forEach((unsubscribe) => unsubscribe());
            resolve();
          }
        }, reject);
      };
      const subscriptions = [
        this.database.subscribe(evaluate),
        this.client.subscribe(evaluate),
      ];
      evaluate();
    });
  }
}
