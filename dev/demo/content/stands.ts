import type { ObjectInput } from '../../company/region-client';
import type { Demo } from '../demo';
import {
  MAIN_ESTATE,
  MEADOW_PLOT,
  POND_PLOT,
  POND_RING,
  SECOND_ESTATE,
  CLEARING_PLOT,
} from '../demo-estates';
import type { Plot } from '../estate/estate';
import { createRandom, getItem } from '../random';
import { createStandAttributes } from './stand-attributes';

const DISTRICT_NAMES = [
  'Hochrück',
  'Eichhalde',
  'Fuchsbau',
  'Lichtenau',
  'Dachsberg',
  'Steinrain',
  'Heidekopf',
  'Wolfsloch',
  'Kohlplatte',
  'Rehgrund',
  'Mühlhang',
  'Erlenau',
];
const COMPARTMENTS_PER_DISTRICT = 3;
const STAND_LETTERS = [...'abcdefghiklmnop'];

export async function seedStands({
  company,
  secondRegion,
  accounts,
}: Demo): Promise<void> {
  const stockedPlots = MAIN_ESTATE.plots.filter(
    (plot) => plot !== MEADOW_PLOT && plot !== CLEARING_PLOT,
  );
  await company.addObjects(createStands(stockedPlots, 0), accounts.forester);
  await secondRegion.addObjects(
    createStands(SECOND_ESTATE.plots, MAIN_ESTATE.compartmentRings.length),
    accounts.forester,
  );
}

function createStands(
  plots: Plot[],
  firstCompartmentIndex: number,
): ObjectInput[] {
  const random = createRandom(firstCompartmentIndex + 42);
  return plots.map((plot) => {
    const compartmentIndex = firstCompartmentIndex + plot.compartmentIndex;
    const districtIndex = Math.floor(
      compartmentIndex / COMPARTMENTS_PER_DISTRICT,
    );
    const standCode = `${compartmentIndex + 1} ${getItem(STAND_LETTERS, plot.index)}`;
    const holes = plot === POND_PLOT ? [POND_RING] : [];
    return {
      type: 'stand',
      name: `${getItem(DISTRICT_NAMES, districtIndex)} ${standCode}`,
      geometry: { type: 'Polygon', coordinates: [plot.ring, ...holes] },
      attrs: { standCode, ...createStandAttributes(random) },
    };
  });
}
