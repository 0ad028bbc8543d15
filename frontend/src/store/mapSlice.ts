import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MapCamera } from '@standbook/domain';

import type { BaseMap } from '../platform';

export type StandColoring = 'type' | 'ageClass' | 'species';

export interface LayerSettings {
  baseMap: BaseMap;
  /** Of area fills, from 25 to 100. */
  opacityPercent: number;
  standColoring: StandColoring;
  hasLabels: boolean;
  printsWmsLayers: boolean;
}

interface MapState {
  layers: LayerSettings;
  camerasByRegion: Record<string, MapCamera>;
  /** By layer id; overrides the company's default. */
  wmsVisibility: Record<string, boolean>;
}

const initialState: MapState = {
  layers: {
    baseMap: 'road',
    opacityPercent: 60,
    standColoring: 'type',
    hasLabels: true,
    printsWmsLayers: true,
  },
  camerasByRegion: {},
  wmsVisibility: {},
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    layersChanged(state, { payload }: PayloadAction<Partial<LayerSettings>>) {
      Object.assign(state.layers, payload);
    },
    wmsVisibilityChanged(
      state,
      { payload }: PayloadAction<{ layerId: string; isVisible: boolean }>,
    ) {
      state.wmsVisibility[payload.layerId] = payload.isVisible;
    },
    cameraMoved(
      state,
      { payload }: PayloadAction<{ regionId: string; camera: MapCamera }>,
    ) {
      state.camerasByRegion[payload.regionId] = payload.camera;
    },
  },
  selectors: {
    selectLayerSettings: (state) => state.layers,
    selectWmsVisibility: (state) => state.wmsVisibility,
    selectRegionCamera: (state, regionId: string): MapCamera | undefined =>
      state.camerasByRegion[regionId],
  },
});

export const { cameraMoved, layersChanged, wmsVisibilityChanged } =
  mapSlice.actions;
export const { selectLayerSettings, selectRegionCamera, selectWmsVisibility } =
  mapSlice.selectors;
