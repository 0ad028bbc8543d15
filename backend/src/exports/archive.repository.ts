import type { MemberActor } from '@standbook/domain';
import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { iteratePagesById } from '../database/pages';
import { documents, media } from '../database/schema';
import { matchReadable } from '../documents/documents.repository';
import type { MediaRow } from '../media/media.repository';

const PAGE_SIZE = 200;

/** Yields the documents as lines of JSON. It pages, so that a slow download holds no connection. */
export async function* readDocumentLines(
  executor: Executor,
  companyId: string,
  actor: MemberActor,
): AsyncGenerator<string> {
  const pages = iteratePagesById((lastId) =>
    executor
      .select({ id: documents.id, body: documents.body })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, companyId),
          gt(documents.id, lastId),
          matchReadable(actor),
        ),
      )
      .orderBy(documents.id)
      .limit(PAGE_SIZE),
  );
  for await (const rows of pages) {
    yield rows.map(({ body }) => `${body}\n`).join('');
  }
}

export function listCompanyMedia(
  executor: Executor,
  companyId: string,
): Promise<MediaRow[]> {
  return executor.select().from(media).where(eq(media.companyId, companyId));
}
