import type { WmsLayer } from '@standbook/domain';
import { useMemo } from 'react';

import { sortLayerStack } from '../wms';
import { useDocuments, type QueryResult } from './documentApi';
import { useAppSelector } from './hooks';
import { selectWmsVisibility } from './mapSlice';
import { selectCompanyId } from './workspaceSlice';

/** The company's layers, the bottom one first. */
export function useWmsLayers(): QueryResult<WmsLayer[]> {
  const companyId = useAppSelector(selectCompanyId);
  const query = useDocuments('wmsLayer', companyId ? { companyId } : null);
  const data = useMemo(
    () => query.data && sortLayerStack(query.data),
    [query.data],
  );
  return { ...query, data };
}

/** The layers that this device shows, the bottom one first. */
export function useVisibleWmsLayers(): WmsLayer[] {
  const { data: layers } = useWmsLayers();
  const visibilityById = useAppSelector(selectWmsVisibility);
  return useMemo(
    () =>
      layers?.filter(({ id, visible }) => visibilityById[id] ?? visible) ?? [],
    [layers, visibilityById],
  );
}
