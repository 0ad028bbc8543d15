import {
  buildDocument,
  documentMetadataSchema,
  isEntity,
} from '@standbook/domain';
import { useMemo } from 'react';
import { useFieldChanges } from '../../../components';
import { useFormat } from '../../../locales';
import {
  listFieldDifferences,
  type FieldDifference,
} from '../lib/listFieldDifferences';
import type { ConflictEntry } from '../lib/syncOverviewApi';
import { useSyncTranslator } from './useSyncTranslator';

/** Lists the differences, with the user's lost version as `before` and the current one as `after`. */
export function useConflictDifferences({
  conflict,
  current,
}: ConflictEntry): FieldDifference[] {
  const t = useSyncTranslator();
  const format = useFormat();
  const listObjectChanges = useFieldChanges();
  // The conflict stores content only, and an object's comparison needs its measured area.
  const lost = useMemo(
    () =>
      current &&
      buildDocument(
        conflict.losingContent,
        documentMetadataSchema.parse(current),
        current,
      ),
    [conflict, current],
  );
  if (!lost || !current) return [];

  const objectChanges =
    isEntity(lost, 'geoObject') && isEntity(current, 'geoObject')
      ? listObjectChanges(lost, current)
      : [];
  return [...objectChanges, ...listFieldDifferences(lost, current, t, format)];
}
