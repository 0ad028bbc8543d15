import type { Operation, Region } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../../components';
import { useCommit, useWorkspace } from '../../../store';
import { useRegionDownloads } from './useRegionDownloads';

/** Returns a function that removes a region, or an operation with its regions, if they are empty. */
export function useRemoveEmpty(): (
  target: Operation | Region,
) => Promise<void> {
  const { t } = useTranslation('menu');
  const confirm = useConfirm();
  const commit = useCommit();
  const { organisation } = useWorkspace();
  const { getState } = useRegionDownloads();

  return async (target) => {
    const { entity, name } = target;
    const childRegions = organisation.regions.filter(
      ({ operationId }) => operationId === target.id,
    );
    const regions = target.entity === 'region' ? [target] : childRegions;

    // A null bbox means that the region never had an object.
    const uncheckedRegion = regions.find(
      (region) => region.bbox !== null && getState(region) !== 'complete',
    );
    if (uncheckedRegion) {
      showToast({
        message: t('region.downloadFirst', { name: uncheckedRegion.name }),
        tone: 'info',
      });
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
  };
}
