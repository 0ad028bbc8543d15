import type {
  DevelopmentStage,
  ObjectAttributes,
  Species,
} from '@standbook/domain';
import { getRelativeDate } from '../demo-dates';
import type { Random } from '../random';

interface ForestType {
  species: [dominant: Species, admixed: Species, minor: Species];
  maximumAge: number;
  maximumHeightM: number;
  diameterCmPerYear: number;
}

const BEECH: ForestType = {
  species: ['BU', 'TEI', 'BAH'],
  maximumAge: 160,
  maximumHeightM: 38,
  diameterCmPerYear: 0.36,
};
const OAK: ForestType = {
  species: ['TEI', 'BU', 'HBU'],
  maximumAge: 210,
  maximumHeightM: 33,
  diameterCmPerYear: 0.33,
};
const SPRUCE: ForestType = {
  species: ['FI', 'BU', 'WTA'],
  maximumAge: 105,
  maximumHeightM: 40,
  diameterCmPerYear: 0.44,
};
const PINE: ForestType = {
  species: ['KI', 'ELA', 'GBI'],
  maximumAge: 130,
  maximumHeightM: 32,
  diameterCmPerYear: 0.36,
};
const DOUGLAS_FIR: ForestType = {
  species: ['DG', 'BU', 'FI'],
  maximumAge: 80,
  maximumHeightM: 50,
  diameterCmPerYear: 0.65,
};

/** Repetition sets the frequency of each type. */
const FOREST_TYPES = [
  BEECH,
  BEECH,
  BEECH,
  OAK,
  OAK,
  SPRUCE,
  SPRUCE,
  PINE,
  DOUGLAS_FIR,
];
const SHARE_PATTERNS = [
  [100],
  [90, 10],
  [70, 30],
  [80, 15, 5],
  [60, 30, 10],
  [50, 35, 15],
];
const FORM_FACTOR = 0.46;

/** Derives height, diameter and stock from the age, so that they agree. */
export function createStandAttributes(
  random: Random,
): ObjectAttributes<'stand'> {
  const type = random.pickItem(FOREST_TYPES);
  const age = random.getInteger(4, type.maximumAge);
  const shares = random.pickItem(SHARE_PATTERNS);
  const siteFactor = random.getNumber(0.85, 1.05);
  const stockingDegree = random.getInteger(7, 11) / 10;
  const heightM =
    type.maximumHeightM * siteFactor * (1 - Math.exp(-age / 45)) ** 1.3;
  const diameterCm = Math.ceil(age * type.diameterCmPerYear * siteFactor);
  const basalAreaM2PerHa = 36 * stockingDegree * (1 - Math.exp(-age / 35));
  return {
    speciesShares: type.species
      .slice(0, shares.length)
      .map((species, index) => ({ species, share: shares[index] ?? null })),
    establishmentYear: new Date().getFullYear() - age,
    developmentStage: getDevelopmentStage(diameterCm),
    standingVolumeM3PerHa: Math.round(basalAreaM2PerHa * heightM * FORM_FACTOR),
    stockingDegree,
    yieldClass: siteFactor > 0.95 ? 'I' : 'II',
    meanHeightM: Math.ceil(heightM),
    meanDiameterCm: diameterCm,
    basalAreaM2PerHa: Math.round(basalAreaM2PerHa),
    inventoryDate: getRelativeDate(-280),
  };
}

function getDevelopmentStage(diameterCm: number): DevelopmentStage {
  if (diameterCm < 4) return 'regeneration';
  if (diameterCm < 7) return 'thicket';
  if (diameterCm <= 20) return 'poleStage';
  if (diameterCm <= 35) return 'smallTimber';
  return diameterCm < 50 ? 'mediumTimber' : 'largeTimber';
}
