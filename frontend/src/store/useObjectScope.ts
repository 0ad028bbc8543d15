import { OBJECT_TYPES } from '@standbook/domain';
import { useMemo } from 'react';

import type { ObjectScope } from '../database';
import { selectObjectFilters, type ObjectFilters } from './filtersSlice';
import { useAppSelector } from './hooks';
import { usePermissions } from './usePermissions';
import { selectRegionId } from './workspaceSlice';

/** The current region within the user's read permissions and `filters`, by default the shared ones. */
export function useObjectScope(filters?: ObjectFilters): ObjectScope {
  const sharedFilters = useAppSelector(selectObjectFilters);
  const regionId = useAppSelector(selectRegionId);
  const { can } = usePermissions();
  const appliedFilters = filters ?? sharedFilters;

  return useMemo(() => {
    const { types } = appliedFilters;
    return {
      ...appliedFilters,
      // The region is null only while a sign-out unmounts the screen.
      regionId: regionId ?? '',
      types: (types.length > 0 ? types : OBJECT_TYPES).filter((type) =>
        can(type, 'r'),
      ),
    };
  }, [appliedFilters, regionId, can]);
}
