import { useState } from 'react';
import { useRunAction } from '../../../components';
import { listTableIds, type TableFilter } from '../../../database';
import { useDatabase } from '../../../store';

export interface TableSelection {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  start: () => void;
  end: () => void;
  toggle: (id: string) => void;
  selectAll: () => Promise<unknown>;
}

/** Another region or filter ends the selection, so that no action hits objects that it hides. */
export function useTableSelection(filter: TableFilter): TableSelection {
  const database = useDatabase();
  const runAction = useRunAction();
  const scopeKey = JSON.stringify(filter.scope);
  const [selection, setSelection] = useState<{
    scopeKey: string;
    ids: ReadonlySet<string>;
  } | null>(null);
  if (selection && selection.scopeKey !== scopeKey) setSelection(null);
  const ids = selection?.ids ?? null;

  function selectIds(nextIds: Iterable<string>): void {
    setSelection({ scopeKey, ids: new Set(nextIds) });
  }

  return {
    ids,
    start: () => {
      selectIds([]);
    },
    end: () => {
      setSelection(null);
    },
    toggle: (id) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      selectIds(nextIds);
    },
    selectAll: () =>
      runAction(async () => {
        selectIds(
          await database.read((reader) => listTableIds(reader, filter)),
        );
      }),
  };
}
