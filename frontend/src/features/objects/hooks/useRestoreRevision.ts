import type { GeoObject } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm, usePermissionGuard } from '../../../components';
import { useFormat } from '../../../locales';
import { useCommit } from '../../../store';

/** Returns a function that saves the content of an earlier `version` as a new revision. */
export function useRestoreRevision(): (version: GeoObject) => Promise<void> {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();

  return async (version) => {
    if (!checkPermission([version.type], 'u')) return;
    const isConfirmed = await confirm({
      title: t('restoreTitle', { time: format.dateTime(version.updatedAt) }),
      message: t('restoreMessage'),
      confirmLabel: t('common:restore'),
    });
    if (isConfirmed)
      await commit([version], { successMessage: t('restored'), canUndo: true });
  };
}
