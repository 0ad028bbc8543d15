import {
  EXPORT_PAGE_SIZE,
  GEOJSON_FRAME,
  loadExportFeatures,
  splitIntoPages,
  type ObjectType,
} from '@standbook/domain';
import { and } from 'drizzle-orm';

import { createDocumentReader, matchAnyOf } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';

interface ExportSelection {
  companyId: string;
  objectIds: readonly string[];
  readableTypes: readonly ObjectType[];
}

async function listSortedIds(
  reader: DatabaseReader,
  { objectIds, readableTypes }: ExportSelection,
): Promise<string[]> {
  const rows = await reader
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        matchAnyOf(documents.id, objectIds),
        matchAnyOf(documents.objectType, readableTypes),
      ),
    )
    .orderBy(documents.sortKey);
  return rows.map(({ id }) => id);
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((sum, { length }) => sum + length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Encodes page by page, because parsed outlines take several times the size of the file. */
export async function createGeoJsonFile(
  reader: DatabaseReader,
  selection: ExportSelection,
): Promise<Uint8Array> {
  const documentReader = createDocumentReader(reader, selection.companyId);
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(GEOJSON_FRAME.start)];
  const objectIds = await listSortedIds(reader, selection);
  let separator = '';
  for (const pageIds of splitIntoPages(objectIds, EXPORT_PAGE_SIZE)) {
    for (const feature of await loadExportFeatures(documentReader, pageIds)) {
      chunks.push(encoder.encode(separator + JSON.stringify(feature)));
      separator = ',\n';
    }
  }
  chunks.push(encoder.encode(GEOJSON_FRAME.end));
  return concatenateChunks(chunks);
}
