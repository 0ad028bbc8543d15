import type { Demo } from '../demo';
import { MEADOW_PLOT, POND_RING, CLEARING_PLOT } from '../demo-estates';

export async function seedOtherAreas({
  company,
  accounts,
}: Demo): Promise<void> {
  await company.addObjects(
    [
      {
        type: 'otherArea',
        name: 'Deer meadow',
        geometry: { type: 'Polygon', coordinates: [MEADOW_PLOT.ring] },
        attrs: {
          kind: 'gameMeadow',
          notes: 'Mown once a year, after 15 July.',
        },
      },
      {
        type: 'otherArea',
        name: 'Fire pond',
        geometry: { type: 'Polygon', coordinates: [POND_RING] },
        attrs: { kind: 'waterBody' },
      },
      {
        type: 'otherArea',
        name: 'Storm clearing',
        geometry: { type: 'Polygon', coordinates: [CLEARING_PLOT.ring] },
        activeForest: true,
        attrs: {
          kind: 'unstockedArea',
          notes: 'To be replanted with oak and lime in spring.',
        },
      },
    ],
    accounts.forester,
  );
}
