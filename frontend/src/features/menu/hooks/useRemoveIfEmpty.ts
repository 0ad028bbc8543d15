import type { Operation, Region } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm, useRunAction } from '../../../components';
import { hasObjects } from '../../../database';
import { useCommit, useDatabase, useWorkspace } from '../../../store';
import { useRegionDownloads } from './useRegionDownloads';

/** Returns a function that removes a region, or an operation with its regions, if they are empty. */
export function useRemoveIfEmpty(): (
  target: Operation | Region,
) => Promise<unknown> {
  const { t } = useTranslation('menu');
  const confirm = useConfirm();
  const commit = useCommit();
  const runAction = useRunAction();
  const database = useDatabase();
  const { organisation } = useWorkspace();
  const { getState } = useRegionDownloads();

  /** Returns the message for the first of `regions` that is not known to be empty. */
  async function findRefusal(regions: Region[]): Promise<string | null> {
    for (const region of regions) {
      const { id, name, bbox } = region;
      if (await database.read((reader) => hasObjects(reader, id)))
        return t('region.notEmpty', { name });
      // A null bbox means that the region never had an object.
      if (bbox !== null && getState(region) !== 'complete')
        return t('region.downloadFirst', { name });
    }
    return null;
  }

  async function removeIfEmpty(target: Operation | Region): Promise<void> {
    const { entity, name } = target;
    const childRegions = organisation.regions.filter(
      ({ operationId }) => operationId === target.id,
    );
    const refusal = await findRefusal(
      target.entity === 'region' ? [target] : childRegions,
    );
    if (refusal) {
      showToast({ message: refusal, tone: 'danger' });
      return;
    }

    const isConfirmed = await confirm({
      title: t('removeTitle', { name }),
      message: t(`${entity}.removeMessage`),
      confirmLabel: t(`${entity}.remove`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const drafts = [...childRegions, target].map((removed) => ({
      ...removed,
      deleted: true,
    }));
    await commit(drafts, {
      successMessage: t('removed', { name }),
      canUndo: true,
    });
  }

  return (target) => runAction(() => removeIfEmpty(target));
}
