import { registerCompany } from '../company/company-client';
import type { ControllableServer } from '../network/controllable-server';
import { seedBoundaryStones } from './content/boundary-stones';
import { seedCalamities } from './content/calamities';
import { seedCompanyDetails } from './content/company-details';
import { seedContracts } from './content/contracts';
import { seedFellingSites } from './content/felling-sites';
import { seedForestTracks } from './content/forest-tracks';
import { seedHabitatTrees } from './content/habitat-trees';
import { seedHuntingFacilities } from './content/hunting-facilities';
import { seedLicence } from './content/licence';
import { seedMarkers } from './content/markers';
import { seedOtherAreas } from './content/other-areas';
import { seedPlantingPlans } from './content/planting-plans';
import { seedParcels } from './content/parcels';
import { seedRoles } from './content/roles';
import { seedStands } from './content/stands';
import { seedSubAreas } from './content/sub-areas';
import { seedValuableTimber } from './content/valuable-timber';
import { seedWorkflows } from './content/workflows';
import type { Demo } from './demo';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo-logins';

/** In order: a step may refer to what earlier steps added. */
const SEED_STEPS: ((demo: Demo) => Promise<void>)[] = [
  seedCompanyDetails,
  seedRoles,
  seedStands,
  seedLicence,
  seedOtherAreas,
  seedSubAreas,
  seedParcels,
  seedForestTracks,
  seedCalamities,
  seedFellingSites,
  seedContracts,
  seedHabitatTrees,
  seedValuableTimber,
  seedBoundaryStones,
  seedHuntingFacilities,
  seedMarkers,
  seedWorkflows,
  seedPlantingPlans,
];

/** Creates the demo company on `server`. Its logins must not exist yet. */
export async function seedDemo(server: ControllableServer): Promise<Demo> {
  const company = await registerCompany(server, {
    ...DEMO_LOGINS.administrator,
    password: DEMO_PASSWORD,
    companyName: 'Eichgrund Forestry',
    operationName: 'Upland estate',
    regionName: 'North range',
  });
  const demo: Demo = {
    company,
    secondRegion: await company.addRegion('Valley wood'),
    accounts: {
      administrator: company.administrator,
      forester: await company.addMember('forester', DEMO_LOGINS.forester),
      fieldWorker: await company.addMember(
        'fieldWorker',
        DEMO_LOGINS.fieldWorker,
      ),
      contractor: await company.addMember('contractor', DEMO_LOGINS.contractor),
    },
  };
  for (const seedContent of SEED_STEPS) {
    await seedContent(demo);
  }
  return demo;
}
