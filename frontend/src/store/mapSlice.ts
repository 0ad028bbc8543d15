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
}

interface MapState {
  layers: LayerSettings;
  camerasByRegion: Record<string, MapCamera>;
}

const initialState: MapState = {
  layers: {
    baseMap: 'road',
    opacityPercent: 60,
    standColoring: 'type',
    hasLabels: true,
  },
  camerasByRegion: {},
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    layersChanged(state, { payload }: PayloadAction<Partial<LayerSettings>>) {
      Object.assign(state.layers, payload);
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
    selectRegionCamera: (state, regionId: string): MapCamera | undefined =>
      state.camerasByRegion[regionId],
  },
});

export const { cameraMoved, layersChanged } = mapSlice.actions;
export const { selectLayerSettings, selectRegionCamera } = mapSlice.selectors;
