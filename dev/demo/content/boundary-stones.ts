import { STONE_VISIBILITIES } from '@standbook/domain';
import type { Demo } from '../demo';
import { MAIN_ESTATE } from '../demo-estates';
import { getItem } from '../random';
import { locateOnPath } from './locations';

const FIRST_STONE_NUMBER = 106;

export async function seedBoundaryStones({
  company,
  accounts,
}: Demo): Promise<void> {
  const boundary = getItem(MAIN_ESTATE.compartmentRings, -1);
  await company.addObjects(
    STONE_VISIBILITIES.map((visibility, index) => ({
      type: 'boundaryStone',
      name: `Stone ${FIRST_STONE_NUMBER + index}`,
      geometry: locateOnPath(boundary, index / STONE_VISIBILITIES.length),
      attrs: {
        cadastralNo: `${FIRST_STONE_NUMBER + index}`,
        visibility,
        marking: 'Sandstone, carved EG 1874',
      },
    })),
    accounts.fieldWorker,
  );
}
