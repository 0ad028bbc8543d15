import {
  canReadDocument,
  createChangeSet,
  createMemoryReader,
  createPushResult,
  DomainError,
  isEntity,
  planWrite,
  getActiveForestHa,
  sumDecimals,
  type Actor,
  type AnyDocument,
  type DocumentDraft,
  type HistoryReader,
  type HistorySource,
  type MemberActor,
  type PageEntry,
  type PullSource,
  type PushResult,
  type RevisionEntry,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';

type StoredDocument = PageEntry & { document: AnyDocument };

/**
 * One company's documents and history. No method waits for I/O, so requests
 * cannot interleave and no lock is needed.
 */
export class MemoryCompany {
  sequence = 0;
  /** In sequence order. */
  private readonly documents = new Map<string, StoredDocument>();
  private readonly revisions: (RevisionEntry & StoredDocument)[] = [];
  private readonly results = new Map<string, PushResult>();

  constructor(
    readonly id: string,
    private readonly onChange: () => void,
  ) {}

  findDocument(id: string): AnyDocument | null {
    return this.documents.get(id)?.document ?? null;
  }

  findActor(userId: string): MemberActor | null {
    const member = this.listDocuments()
      .filter((document) => isEntity(document, 'member'))
      .find(
        (candidate) =>
          candidate.userId === userId && candidate.status === 'active',
      );
    const role = member && this.findDocument(member.roleId);
    return isEntity(role, 'role') ? { kind: 'member', userId, role } : null;
  }

  /** Writes `drafts` as the server itself, on top of the current revisions. */
  async writeDocuments(
    drafts: DocumentDraft[],
    userId: string | null = null,
  ): Promise<void> {
    const changeSet = await createChangeSet(
      createMemoryReader(this.listDocuments()),
      drafts,
      {
        id: randomUUID(),
        editedAt: new Date().toISOString(),
      },
    );
    await this.applyChangeSet({ kind: 'system', userId }, changeSet);
  }

  async pushChangeSet(
    actor: MemberActor,
    changeSet: { id: string },
    { isRefusing, isReplay }: { isRefusing: boolean; isReplay: boolean },
  ): Promise<PushResult> {
    let result = this.results.get(changeSet.id);
    if (!result) {
      const error = isRefusing
        ? new DomainError('PERMISSION_DENIED')
        : await this.tryChangeSet(actor, changeSet);
      result = createPushResult(changeSet.id, error);
      if (!error || !isReplay) this.results.set(changeSet.id, result);
    }
    return result;
  }

  createPullSource(actor: MemberActor, regionId: string | null): PullSource {
    const listAfter = (afterSequence: number): StoredDocument[] =>
      [...this.documents.values()].filter(
        ({ sequence, document }) =>
          sequence > afterSequence &&
          document.regionId === regionId &&
          canReadDocument(actor, document),
      );
    return {
      listEntries: async (afterSequence, limit) =>
        listAfter(afterSequence).slice(0, limit),
      listBodies: async (afterSequence, lastSequence) =>
        listAfter(afterSequence)
          .filter(({ sequence }) => sequence <= lastSequence)
          .map(({ document }) => JSON.stringify(document)),
    };
  }

  createHistorySource(documentId: string): HistorySource {
    const revisions = this.revisions
      .filter((revision) => revision.documentId === documentId)
      .reverse();
    return {
      getCurrent: async () => this.findDocument(documentId),
      listEntries: async () => revisions,
      listDocuments: async (revs) =>
        revisions
          .filter(({ rev }) => revs.includes(rev))
          .map(({ document }) => document),
    };
  }

  sumActiveArea(): number {
    const objects = this.listDocuments().filter((document) =>
      isEntity(document, 'geoObject'),
    );
    return sumDecimals(objects.map(getActiveForestHa));
  }

  private listDocuments(): AnyDocument[] {
    return [...this.documents.values()].map(({ document }) => document);
  }

  private createHistoryReader(): HistoryReader {
    return {
      listRevisionLinks: async (documentIds) =>
        this.revisions.filter(({ documentId }) =>
          documentIds.includes(documentId),
        ),
      filterRejected: async (ids) =>
        ids.filter((id) => this.results.get(id)?.status === 'rejected'),
    };
  }

  private createEntry(document: AnyDocument): StoredDocument {
    this.sequence += 1;
    const sizeBytes = Buffer.byteLength(JSON.stringify(document));
    return { sequence: this.sequence, sizeBytes, document };
  }

  private async tryChangeSet(
    actor: Actor,
    changeSet: unknown,
  ): Promise<DomainError | null> {
    try {
      await this.applyChangeSet(actor, changeSet);
      return null;
    } catch (error) {
      if (error instanceof DomainError) return error;
      throw error;
    }
  }

  private async applyChangeSet(
    actor: Actor,
    changeSet: unknown,
  ): Promise<void> {
    const plan = await planWrite(changeSet, {
      companyId: this.id,
      actor,
      reader: createMemoryReader(this.listDocuments()),
      history: this.createHistoryReader(),
      now: new Date().toISOString(),
      createId: randomUUID,
    });
    for (const { baseRev, next } of plan.revisions) {
      this.revisions.push({
        ...this.createEntry(next),
        documentId: next.id,
        rev: next.rev,
        baseRev,
      });
    }
    for (const document of plan.documents) {
      this.documents.delete(document.id);
      this.documents.set(document.id, this.createEntry(document));
    }
    this.onChange();
  }
}
