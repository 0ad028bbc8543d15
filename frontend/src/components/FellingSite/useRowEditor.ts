import type {
  ActualCost,
  DocumentDraft,
  GeoObject,
  PriceListItem,
} from '@standbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform';
import { useCommit } from '../../store';
import { createFieldUpdate } from '../../sync';
import { useConfirm } from '../ConfirmationDialog';
import { usePermissionGuard } from '../hooks/usePermissionGuard';

export interface RowSheetProps<Row> {
  site: GeoObject;
  /** Null for a new row. */
  row: Row | null;
  onClose: () => void;
}

interface RowEditor {
  rowKeys: { id: string; regionId: string; fellingSiteId: string };
  saveRow: (draft: DocumentDraft) => Promise<void>;
  deleteRow: (name: string) => Promise<void>;
}

/** Saves or deletes a price or a cost entry, and closes its sheet on success. */
export function useRowEditor({
  site,
  row,
  onClose,
}: RowSheetProps<PriceListItem | ActualCost>): RowEditor {
  const { t } = useTranslation(['fellingSites', 'common']);
  const { crypto } = useServices();
  const [newId] = useState(() => crypto.createUuid());
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();

  async function saveRow(draft: DocumentDraft): Promise<void> {
    const result = await commit([row ? createFieldUpdate(row, draft) : draft]);
    if (result.ok) onClose();
  }

  async function deleteRow(name: string): Promise<void> {
    if (!row || !checkPermission(['contract'], 'd')) return;
    const isConfirmed = await confirm({
      title: t('row.deleteTitle', { name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await commit(
      [createFieldUpdate(row, { ...row, deleted: true })],
      { successMessage: t('row.deleted', { name }), canUndo: true },
    );
    if (result.ok) onClose();
  }

  return {
    rowKeys: {
      id: row?.id ?? newId,
      regionId: site.regionId,
      fellingSiteId: site.id,
    },
    saveRow,
    deleteRow,
  };
}
