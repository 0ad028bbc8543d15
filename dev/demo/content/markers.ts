import type { Demo } from '../demo';
import { CROSS_ROAD, MAIN_ROAD } from '../demo-estates';
import { locateOnPath } from './locations';

export async function seedMarkers({ company, accounts }: Demo): Promise<void> {
  await company.addObjects(
    [
      {
        type: 'marker',
        name: 'Rescue point EG-101',
        geometry: locateOnPath(MAIN_ROAD, 0),
        attrs: { kind: 'rescuePoint', notes: 'North end of Ridge road.' },
      },
      {
        type: 'marker',
        name: 'Rescue point EG-102',
        geometry: locateOnPath(CROSS_ROAD, 0),
        attrs: {
          kind: 'rescuePoint',
          notes: 'Car park on Mill road. Good mobile signal.',
        },
      },
      {
        type: 'marker',
        name: 'Rescue point EG-103',
        geometry: locateOnPath(MAIN_ROAD, 1),
        attrs: { kind: 'rescuePoint', notes: 'South end of Ridge road.' },
      },
      {
        type: 'marker',
        name: 'East barrier',
        geometry: locateOnPath(CROSS_ROAD, 1),
        attrs: { kind: 'barrier', notes: 'The key is at the forest office.' },
      },
    ],
    accounts.administrator,
  );
  await company.addObjects(
    [
      {
        type: 'marker',
        name: 'Log pile 7',
        geometry: locateOnPath(MAIN_ROAD, 0.35),
        attrs: {
          kind: 'logPile',
          notes: '46 m³ spruce, ready for collection.',
        },
      },
      {
        type: 'marker',
        name: 'Washed-out culvert',
        geometry: locateOnPath(MAIN_ROAD, 0.7),
        attrs: { kind: 'hazard', notes: 'Keep to the uphill side.' },
      },
    ],
    accounts.contractor,
  );
}
