import type { DraftOf } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { Demo } from '../demo';

type DemoPlan = Omit<
  DraftOf<'plantingPlan'>,
  'entity' | 'id' | 'regionId' | 'standId'
>;

const PLANS_BY_STAND_NAME: Record<string, DemoPlan[]> = {
  'Eichhalde 5 a': [
    { species: 'SEI', share: 70, spacingRowM: 2, spacingPlantM: 1 },
    { species: 'WLI', share: 20, spacingRowM: 2, spacingPlantM: 1.5 },
    {
      species: 'VK',
      share: 10,
      pattern: 'triangular',
      spacingRowM: 2.6,
      spacingPlantM: 3,
    },
  ],
  'Eichhalde 6 b': [
    {
      species: 'WTA',
      share: 60,
      netAreaHa: 0.75,
      spacingRowM: 2.5,
      spacingPlantM: 2,
    },
    {
      species: 'DG',
      share: 40,
      netAreaHa: 0.75,
      spacingRowM: 2.5,
      spacingPlantM: 2.5,
    },
  ],
};

export async function seedPlantingPlans({
  company,
  accounts,
}: Demo): Promise<void> {
  for (const [name, plans] of Object.entries(PLANS_BY_STAND_NAME)) {
    const { id: standId, regionId } = await company.getObject(name);
    await company.push(
      plans.map((plan) => ({
        ...plan,
        entity: 'plantingPlan',
        id: randomUUID(),
        regionId,
        standId,
      })),
      accounts.forester,
    );
  }
}
