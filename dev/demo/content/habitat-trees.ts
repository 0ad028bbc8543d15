import type { Demo } from '../demo';
import { getPlot, RETENTION_PLOT, THINNING_PLOT } from '../demo-estates';
import { locateInPlot } from './locations';

export async function seedHabitatTrees({
  company,
  accounts,
}: Demo): Promise<void> {
  await company.addObjects(
    [
      {
        type: 'habitatTree',
        name: 'Old beech 14',
        geometry: locateInPlot(RETENTION_PLOT, [0.2, 0.3]),
        attrs: {
          species: 'BU',
          diameterCm: 92,
          microhabitats: ['cavity', 'fungalFruitingBody'],
          marking: 'White wavy line',
          notes: 'Black woodpecker hole at about 12 m.',
        },
      },
      {
        type: 'habitatTree',
        name: 'Dead oak 15',
        geometry: locateInPlot(THINNING_PLOT, [0.25, 0.5]),
        attrs: {
          species: 'TEI',
          diameterCm: 78,
          microhabitats: ['crownDeadwood', 'exposedWood'],
          isDead: true,
          isFallingHazard: true,
        },
      },
      {
        type: 'habitatTree',
        name: 'Kite nest pine 16',
        geometry: locateInPlot(getPlot(14)),
        attrs: {
          species: 'KI',
          diameterCm: 61,
          microhabitats: ['largeNest'],
          notes: 'No work within 200 m from March to July.',
        },
      },
    ],
    accounts.fieldWorker,
  );
}
