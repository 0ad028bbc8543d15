import type { DraftOf } from '../../documents';
import {
  buildObject,
  buildStoredDocument,
  checkDrafts,
  createTestId,
  TEST_REGION_ID,
} from '../../testing';
import { SPECIES, type Species } from '../../vocabulary';

const [firstSpecies, secondSpecies] = SPECIES;
const stand = buildObject();

function buildPlan(species: Species, share: number): DraftOf<'plantingPlan'> {
  return {
    entity: 'plantingPlan',
    id: createTestId(),
    regionId: TEST_REGION_ID,
    standId: stand.id,
    species,
    share,
    spacingRowM: 2,
    spacingPlantM: 1,
  };
}

const storedDocuments = [
  stand,
  buildStoredDocument(buildPlan(firstSpecies, 80)),
];

it('accepts shares that sum to 100 percent', async () => {
  await expect(
    checkDrafts([buildPlan(secondSpecies, 20)], { storedDocuments }),
  ).resolves.toHaveLength(1);
});

it('rejects shares that sum to more than 100 percent', async () => {
  await expect(
    checkDrafts([buildPlan(secondSpecies, 30)], { storedDocuments }),
  ).rejects.toMatchObject({
    code: 'PLANTING_SHARE_EXCEEDED',
    details: { actualSum: 110 },
  });
});

it('rejects a second plan for the same species', async () => {
  await expect(
    checkDrafts([buildPlan(firstSpecies, 10)], { storedDocuments }),
  ).rejects.toMatchObject({ code: 'PLANTING_SPECIES_DUPLICATED' });
});
