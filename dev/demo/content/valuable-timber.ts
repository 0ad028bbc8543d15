import type { Demo } from '../demo';
import { getPlot } from '../demo-estates';
import { locateInPlot } from './locations';

export async function seedValuableTimber({
  company,
  accounts,
}: Demo): Promise<void> {
  await company.addObjects(
    [
      {
        type: 'valuableTimber',
        name: 'Veneer oak',
        geometry: locateInPlot(getPlot(8)),
        attrs: {
          species: 'TEI',
          diameterCm: 74,
          clearStemLengthM: 8,
          qualityClass: 'veneer',
          volumeM3: 3.1,
        },
      },
      {
        type: 'valuableTimber',
        name: 'Pruned larch',
        geometry: locateInPlot(getPlot(17)),
        attrs: {
          species: 'ELA',
          diameterCm: 63,
          clearStemLengthM: 10,
          qualityClass: 'A',
          volumeM3: 2.6,
        },
      },
    ],
    accounts.forester,
  );
}
