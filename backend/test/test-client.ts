import {
  PULL_HEADERS,
  type AnyDocument,
  type ChangeSet,
  type Conflict,
  type DocumentDraft,
  type DocumentOf,
  type HistoryPage,
  type MediaUpload,
  type PushResult,
  isEntity,
} from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import request, { type Test } from 'supertest';
import { computeSha256 } from '../src/media/media-storage';

export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

export interface PulledPage {
  documents: AnyDocument[];
  cursor: string;
  hasMore: boolean;
  isReset: boolean;
  epoch: string;
  sequence: number;
}

export interface ClientSession {
  url: string;
  token: string;
  userId: string;
  companyId: string;
  regionId: string;
}

/** A signed-in device that speaks HTTP to the server. */
export class TestClient {
  constructor(readonly session: ClientSession) {}

  get userId(): string {
    return this.session.userId;
  }

  /** Returns the same user, with another server instance or other ids. */
  withSession(overrides: Partial<ClientSession>): TestClient {
    return new TestClient({ ...this.session, ...overrides });
  }

  get(path: string, query: object = {}): Test {
    const { url, token } = this.session;
    return request(url).get(path).auth(token, { type: 'bearer' }).query(query);
  }

  post(path: string): Test {
    const { url, token } = this.session;
    return request(url).post(path).auth(token, { type: 'bearer' });
  }

  patch(path: string): Test {
    const { url, token } = this.session;
    return request(url).patch(path).auth(token, { type: 'bearer' });
  }

  delete(path: string): Test {
    const { url, token } = this.session;
    return request(url).delete(path).auth(token, { type: 'bearer' });
  }

  async pull(
    scope: 'company' | 'region',
    cursor?: string,
  ): Promise<PulledPage> {
    const { companyId, regionId } = this.session;
    const query =
      scope === 'company' ? { companyId, cursor } : { regionId, cursor };
    const response = await this.get('/sync/pull', query).expect(200);
    return {
      documents: response.body as AnyDocument[],
      cursor: response.get(PULL_HEADERS.cursor) ?? '',
      hasMore: response.get(PULL_HEADERS.hasMore) === 'true',
      isReset: response.get(PULL_HEADERS.isReset) === 'true',
      epoch: response.get(PULL_HEADERS.epoch) ?? '',
      sequence: Number(response.get(PULL_HEADERS.sequence)),
    };
  }

  /** Pulls the current version of a document that is on its scope's first page. */
  async pullDocument<Draft extends DocumentDraft>(
    draft: Draft,
  ): Promise<DocumentOf<Draft['entity']>> {
    const { documents } = await this.pull(
      draft.regionId ? 'region' : 'company',
    );
    const document = documents.find(({ id }) => id === draft.id);
    if (!document) {
      throw new Error(`The pull did not return the document ${draft.id}`);
    }
    return document as DocumentOf<Draft['entity']>;
  }

  async pullOpenConflicts(): Promise<Conflict[]> {
    const { documents } = await this.pull('company');
    return documents
      .filter((document) => isEntity(document, 'conflict'))
      .filter(({ deleted }) => !deleted);
  }

  async sendPush(changeSets: unknown[]): Promise<request.Response> {
    const { epoch } = await this.pull('company');
    return this.post('/sync/push').send({
      companyId: this.session.companyId,
      epoch,
      changeSets,
    });
  }

  /** Returns `applied` or the error code of each change set. */
  async push(...changeSets: ChangeSet[]): Promise<string[]> {
    const response = await this.sendPush(changeSets);
    if (!response.ok) {
      throw new Error(
        `The push failed with ${response.status}: ${response.text}`,
      );
    }
    return (response.body as { results: PushResult[] }).results.map((result) =>
      result.status === 'rejected' ? result.error.code : result.status,
    );
  }

  /** Pushes one change set that must apply, and returns the draft with its new `rev`. */
  async save<Draft extends DocumentDraft>(
    draft: Draft,
    overrides: Partial<ChangeSet> = {},
  ): Promise<Draft & { rev: string }> {
    const changeSet = buildChangeSet([draft], overrides);
    const [outcome] = await this.push(changeSet);
    if (outcome !== 'applied') {
      throw new Error(
        `Saving ${draft.entity} ${draft.id} failed with ${outcome}`,
      );
    }
    return { ...draft, rev: changeSet.id };
  }

  requestHistory(documentId: string, cursor?: string | null): Test {
    const query = {
      companyId: this.session.companyId,
      cursor: cursor ?? undefined,
    };
    return this.get(`/documents/${documentId}/history`, query);
  }

  async getHistory(
    documentId: string,
    cursor?: string | null,
  ): Promise<HistoryPage> {
    return (await this.requestHistory(documentId, cursor).expect(200))
      .body as HistoryPage;
  }

  uploadFile(fields: Partial<MediaUpload>, bytes: Buffer = PDF_BYTES): Test {
    return this.post('/media')
      .field({
        id: randomUUID(),
        companyId: this.session.companyId,
        documentId: randomUUID(),
        sha256: computeSha256(bytes),
        ...fields,
      })
      .attach('file', bytes, 'file');
  }
}
