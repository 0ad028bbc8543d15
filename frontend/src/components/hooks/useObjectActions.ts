import { GEOMETRY_KINDS_BY_TYPE, type AnyDocument } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { getObjectDigest, type ObjectDigest } from '../../database';
import { useFormat } from '../../locales';
import { useCommit, useDatabase } from '../../store';
import { useConfirm } from '../ConfirmationDialog';
import { useNameList } from './useNameList';
import { usePermissionGuard } from './usePermissionGuard';
import { useRunAction } from './useRunAction';

type StatusFields = { deleted: boolean } | { archived: boolean };

/** Resolves to true once the change is saved. Denials and failures show a toast. */
type ObjectAction = (ids: readonly string[]) => Promise<boolean>;

interface ObjectActions {
  deleteObjects: ObjectAction;
  archiveObjects: ObjectAction;
  /** Undeletes deleted objects and unarchives the others. */
  restoreObjects: ObjectAction;
}

interface StatusChange {
  /** The permission to check, and the dialog to show, before saving. */
  confirmation?: 'delete' | 'archive';
  successKey: 'deleted' | 'archived' | 'restored';
  getFields: (current: AnyDocument) => StatusFields;
}

const DELETION: StatusChange = {
  confirmation: 'delete',
  successKey: 'deleted',
  getFields: () => ({ deleted: true }),
};

const ARCHIVAL: StatusChange = {
  confirmation: 'archive',
  successKey: 'archived',
  getFields: () => ({ archived: true }),
};

const RESTORATION: StatusChange = {
  successKey: 'restored',
  getFields: ({ deleted }) =>
    deleted ? { deleted: false } : { archived: false },
};

export function useObjectActions(): ObjectActions {
  const { t } = useTranslation(['objects', 'common']);
  const format = useFormat();
  const listNames = useNameList();
  const runAction = useRunAction();
  const database = useDatabase();
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();

  function getTextValues({ count, sampleNames }: ObjectDigest): Record<
    'name' | 'names' | 'formattedCount',
    string
  > & {
    count: number;
  } {
    return {
      count,
      formattedCount: format.number(count),
      name: sampleNames[0] ?? '',
      names: listNames(sampleNames, count),
    };
  }

  async function confirmChange(
    kind: 'delete' | 'archive',
    digest: ObjectDigest,
  ): Promise<boolean> {
    const isDeletion = kind === 'delete';
    if (!checkPermission(digest.types, isDeletion ? 'd' : 'u')) return false;

    const values = getTextValues(digest);
    const message = t(`action.${kind}Message`, values);
    const hasArea = digest.types.some(
      (type) => GEOMETRY_KINDS_BY_TYPE[type][0] === 'area',
    );
    return confirm({
      title: t(`action.${kind}Title`, values),
      message: hasArea ? `${message} ${t('action.contentsStay')}` : message,
      confirmLabel: t(isDeletion ? 'common:delete' : 'action.archive'),
      isDestructive: isDeletion,
    });
  }

  async function changeStatus(
    ids: readonly string[],
    { confirmation, successKey, getFields }: StatusChange,
  ): Promise<boolean> {
    const digest = await database.read((reader) =>
      getObjectDigest(reader, ids),
    );
    if (digest.count === 0) return false;
    if (confirmation && !(await confirmChange(confirmation, digest)))
      return false;

    const result = await commit(
      ids.map((id) => ({
        id,
        update: (current) => ({ ...current, ...getFields(current) }),
      })),
      {
        successMessage: t(`action.${successKey}`, getTextValues(digest)),
        canUndo: true,
      },
    );
    return result.ok;
  }

  function createAction(change: StatusChange): ObjectAction {
    return async (ids) => {
      let isSaved = false;
      await runAction(async () => {
        isSaved = await changeStatus(ids, change);
      });
      return isSaved;
    };
  }

  return {
    deleteObjects: createAction(DELETION),
    archiveObjects: createAction(ARCHIVAL),
    restoreObjects: createAction(RESTORATION),
  };
}
