import type { ObjectInput } from '../../company/region-client';
import type { Demo } from '../demo';
import {
  CROSS_ROAD,
  MAIN_ESTATE,
  MAIN_ROAD,
  THINNING_PLOT,
} from '../demo-estates';

const SKID_TRAIL_OFFSETS = [-0.5, 0, 0.5];

export async function seedForestTracks({
  company,
  accounts,
}: Demo): Promise<void> {
  await company.addObjects(
    [
      {
        type: 'forestTrack',
        name: 'Ridge road',
        geometry: { type: 'LineString', coordinates: MAIN_ROAD },
        attrs: {
          kind: 'forestRoad',
          widthM: 4,
          notes: 'Open to timber trucks all year.',
        },
      },
      {
        type: 'forestTrack',
        name: 'Mill road',
        geometry: { type: 'LineString', coordinates: CROSS_ROAD },
        attrs: { kind: 'forestRoad', widthM: 3.5 },
      },
      {
        type: 'forestTrack',
        name: 'Charcoal path',
        geometry: {
          type: 'LineString',
          coordinates: MAIN_ESTATE.createRoute([
            [300, 1400],
            [700, -900],
          ]),
        },
        attrs: { kind: 'footpath', widthM: 1 },
      },
      ...SKID_TRAIL_OFFSETS.map(createSkidTrail),
    ],
    accounts.forester,
  );
}

function createSkidTrail(x: number, index: number): ObjectInput {
  const coordinates = [-0.8, -0.4, 0, 0.4, 0.8].map((y) =>
    THINNING_PLOT.getPosition([x, y]),
  );
  return {
    type: 'forestTrack',
    name: `Skid trail ${index + 1}`,
    geometry: { type: 'LineString', coordinates },
    attrs: { kind: 'skidTrail', widthM: 4 },
  };
}
