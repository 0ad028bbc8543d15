import type { Demo } from '../demo';
import { RETENTION_PLOT } from '../demo-estates';

export async function seedSubAreas({ company, accounts }: Demo): Promise<void> {
  await company.addObjects(
    [
      {
        type: 'subArea',
        name: 'Old beech group',
        geometry: {
          type: 'Polygon',
          coordinates: [RETENTION_PLOT.createPatch([0, 0], 0.7)],
        },
        attrs: {
          speciesShares: [{ species: 'BU', share: 100 }],
          establishmentYear: 1848,
          developmentStage: 'largeTimber',
          notes: 'Retained as old growth. No felling.',
        },
      },
    ],
    accounts.forester,
  );
}
