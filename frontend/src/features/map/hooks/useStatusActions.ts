import { useTranslation } from 'react-i18next';

import { useObjectActions, type SheetAction } from '../../../components';
import type { MapSelection } from './useMapSelection';

interface StatusActions {
  /** Restores instead when every selected object is archived. */
  archiveAction: SheetAction;
  deleteAction: SheetAction;
}

export function useStatusActions({
  ids,
  totals,
  clear,
}: MapSelection): StatusActions {
  const { t } = useTranslation(['common', 'objects']);
  const { archiveObjects, deleteObjects, restoreObjects } = useObjectActions();
  const isArchived = totals !== null && totals.archivedCount === totals.count;

  async function applyAction(
    action: (ids: string[]) => Promise<boolean>,
  ): Promise<void> {
    if (await action(ids)) clear();
  }

  return {
    archiveAction: {
      icon: isArchived ? 'arrow-undo-outline' : 'archive-outline',
      label: t(isArchived ? 'restore' : 'objects:action.archive'),
      onPress: () => applyAction(isArchived ? restoreObjects : archiveObjects),
    },
    deleteAction: {
      icon: 'trash-outline',
      label: t('delete'),
      onPress: () => applyAction(deleteObjects),
    },
  };
}
