import { skipToken } from '@reduxjs/toolkit/query';
import type { GeoObject } from '@standbook/domain';
import dayjs from 'dayjs';
import { useMemo } from 'react';

import type { MapContent } from '../../database';
import type { BaseMap, MapScene } from '../../platform';
import {
  countActiveFilters,
  NO_FILTERS,
  selectLayerSettings,
  selectMapFilters,
  useAppSelector,
  useGetMapContentQuery,
  useObjectScope,
} from '../../store';
import { useTheme } from '../../theme';
import {
  buildContentScene,
  buildHighlightScene,
  buildLegend,
  mergeScenes,
  type LegendEntry,
  type MapStyleContext,
} from '../mapStyle';
import type { LoadedArea } from './loadedArea';

const DIMMED_OPACITY_RATIO = 0.5;
const EMPTY_CONTENT: MapContent = {
  shapes: [],
  pointGroups: [],
  labels: [],
  isDetailHidden: false,
};

export interface RegionSceneOptions {
  /** A quiet backdrop to draw on: paler, unfiltered, and without labels. */
  isDimmed?: boolean;
  /** A cluster takes the taps on it, so a screen that needs every tap hides them. */
  hasClusters?: boolean;
  hiddenObjectId?: string;
  selectedIds?: readonly string[];
  /** Outlined above everything else. */
  highlightedObject?: GeoObject | null;
}

interface RegionScene {
  scene: MapScene;
  legend: LegendEntry[];
  isDetailHidden: boolean;
  /** True when the filters leave nothing to show in the loaded area. */
  isFilteredOut: boolean;
  isError: boolean;
  refetch: () => unknown;
}

export function useRegionScene(
  area: LoadedArea | null,
  baseMap: BaseMap,
  {
    isDimmed = false,
    hasClusters = true,
    hiddenObjectId,
    selectedIds,
    highlightedObject,
  }: RegionSceneOptions,
): RegionScene {
  const theme = useTheme();
  const { opacityPercent, standColoring, hasLabels } =
    useAppSelector(selectLayerSettings);
  const filters = useAppSelector(selectMapFilters);
  const scope = useObjectScope(isDimmed ? NO_FILTERS : filters);
  const query = useGetMapContentQuery(area ? { scope, ...area } : skipToken);
  const content = query.data ?? EMPTY_CONTENT;
  const zoom = area?.zoom;

  const context = useMemo<MapStyleContext>(
    () => ({
      theme,
      isSatellite: baseMap === 'satellite',
      fillOpacity:
        (opacityPercent / 100) * (isDimmed ? DIMMED_OPACITY_RATIO : 1),
      standColoring,
      currentYear: dayjs().year(),
    }),
    [theme, baseMap, opacityPercent, isDimmed, standColoring],
  );
  const legend = useMemo(
    () => buildLegend(content, context),
    [content, context],
  );
  const scene = useMemo(
    () =>
      mergeScenes([
        buildContentScene(content, context, {
          selectedIds: new Set(selectedIds),
          hiddenObjectId,
          hasLabels: hasLabels && !isDimmed,
          hasClusters,
        }),
        highlightedObject && zoom !== undefined
          ? buildHighlightScene(highlightedObject, zoom, context.theme)
          : {},
      ]),
    [
      content,
      context,
      selectedIds,
      hiddenObjectId,
      hasLabels,
      hasClusters,
      isDimmed,
      highlightedObject,
      zoom,
    ],
  );

  return {
    scene,
    legend,
    isDetailHidden: content.isDetailHidden,
    isFilteredOut:
      !isDimmed &&
      countActiveFilters(filters) > 0 &&
      query.data !== undefined &&
      legend.length === 0,
    isError: query.isError,
    refetch: query.refetch,
  };
}
