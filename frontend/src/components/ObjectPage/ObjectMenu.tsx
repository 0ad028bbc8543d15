import { isActiveObject, type GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu, type SheetAction } from '../ActionSheet';
import { useFellingSiteAction } from '../FellingSite';
import { useEditGeometryAction } from '../hooks/useEditGeometryAction';
import { useObjectActions } from '../hooks/useObjectActions';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { RenameSheet } from './RenameSheet';

export function ObjectMenu({ object }: { object: GeoObject }): ReactElement {
  const { t } = useTranslation(['objects', 'common']);
  const router = useRouter();
  const checkPermission = usePermissionGuard();
  const { archiveObjects, deleteObjects } = useObjectActions();
  const fellingSiteAction = useFellingSiteAction([object.id]);
  const [isRenaming, setIsRenaming] = useState(false);
  const editGeometryAction = useEditGeometryAction(object);

  async function deleteAndLeave(): Promise<void> {
    if ((await deleteObjects([object.id])) && router.canGoBack()) router.back();
  }

  const editActions: SheetAction[] = [
    {
      label: t('common:rename'),
      icon: 'text-outline',
      onPress: () => {
        setIsRenaming(checkPermission([object.type], 'u'));
      },
    },
    editGeometryAction,
    {
      label: t('action.archive'),
      icon: 'archive-outline',
      onPress: () => archiveObjects([object.id]),
    },
  ];
  const historyAction: SheetAction = {
    label: t('action.history'),
    icon: 'time-outline',
    onPress: () => {
      router.push(`/objects/${object.id}/history`);
    },
  };
  const deleteAction: SheetAction = {
    label: t('common:delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: deleteAndLeave,
  };

  return (
    <>
      <OverflowMenu
        title={object.name}
        actions={[
          ...(fellingSiteAction ? [fellingSiteAction] : []),
          ...(isActiveObject(object) ? editActions : []),
          historyAction,
          ...(object.deleted ? [] : [deleteAction]),
        ]}
      />
      {isRenaming && (
        <RenameSheet
          object={object}
          onClose={() => {
            setIsRenaming(false);
          }}
        />
      )}
    </>
  );
}
