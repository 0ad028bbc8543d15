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

  return current
    ? listFieldDifferences(conflict.losingContent, current, t, format)
    : [];
}
