import { listReferences, type AnyDocument } from '@standbook/domain';
import { useFieldText } from '../../../components';
import { useFormat } from '../../../locales';
import { getDocumentTitle } from '../lib/describeDocument';
import type { FieldContext } from '../lib/documentFields';
import { useGetDocumentsByIdQuery } from '../lib/syncOverviewApi';
import { useSyncTranslator } from './useSyncTranslator';

/** A workflow can have 10,000 targets, whose outlines would all be loaded. */
const MAX_NAMED_OBJECT_COUNT = 20;

function listNamedIds(document: AnyDocument): string[] {
  const references = listReferences(document);
  return [
    ...references.filter(({ entity }) => entity !== 'geoObject'),
    ...references
      .filter(({ entity }) => entity === 'geoObject')
      .slice(0, MAX_NAMED_OBJECT_COUNT),
  ].map(({ id }) => id);
}

/** Loads the titles of what `documents` refer to. */
export function useFieldContext(documents: AnyDocument[]): FieldContext {
  const t = useSyncTranslator();
  const { data: referencedDocuments } = useGetDocumentsByIdQuery(
    documents.flatMap(listNamedIds),
  );

  return {
    t,
    format: useFormat(),
    describeObjectField: useFieldText(),
    getTitle(documentId) {
      const document = referencedDocuments?.find(({ id }) => id === documentId);
      return document && getDocumentTitle(document, t);
    },
  };
}
