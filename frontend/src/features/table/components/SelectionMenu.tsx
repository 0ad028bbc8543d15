import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ExportSheet,
  OverflowMenu,
  useObjectActions,
  useShowOnMap,
  type SheetAction,
} from '../../../components';
import type { SelectionProps } from './SelectionActions';

/** The less frequent actions on a selection; `SelectionActions` shows the others. */
export function SelectionMenu({
  ids,
  status,
  onDone,
}: SelectionProps): ReactElement | null {
  const { t } = useTranslation(['table', 'export', 'objects']);
  const { archiveObjects } = useObjectActions();
  const showOnMap = useShowOnMap();
  const [isExporting, setIsExporting] = useState(false);
  if (ids.length === 0) return null;

  const exportAction: SheetAction = {
    label: t('export:title'),
    icon: 'share-outline',
    onPress: () => setIsExporting(true),
  };
  const mapAction: SheetAction = {
    label: t('selection.showOnMap'),
    icon: 'map-outline',
    onPress() {
      onDone();
      return showOnMap(ids);
    },
  };
  const archiveAction: SheetAction = {
    label: t('objects:action.archive'),
    icon: 'archive-outline',
    async onPress() {
      if (await archiveObjects(ids)) onDone();
    },
  };

  return (
    <>
      <OverflowMenu
        actions={
          status === 'active'
            ? [mapAction, exportAction, archiveAction]
            : [exportAction]
        }
      />
      <ExportSheet
        isOpen={isExporting}
        onClose={() => setIsExporting(false)}
        objectCount={ids.length}
        listObjectIds={() => ids}
      />
    </>
  );
}
