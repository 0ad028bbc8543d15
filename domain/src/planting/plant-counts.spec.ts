import {
  countPlants,
  countPlantsPerHectare,
  countTotalPlants,
  getTriangularRowSpacingM,
  roundUpToBundles,
} from '.';

function buildPlan(spacingRowM: number, spacingPlantM: number, share = 100) {
  return {
    pattern: 'rectangular' as const,
    spacingRowM,
    spacingPlantM,
    share,
    netAreaHa: null,
  };
}

it.each([
  [2, 1, 1, 5000],
  [2.5, 2.5, 1, 1600],
  [2, 1.5, 0.75, 2500],
])(
  'counts the plants at %d × %d m on %d ha as %d',
  (rowM, plantM, areaHa, expected) => {
    expect(countPlants(buildPlan(rowM, plantM), areaHa)).toBe(expected);
  },
);

describe('1.5 ha with 80 % oak at 8,000/ha and 20 % lime at 4,000/ha', () => {
  const plans = [buildPlan(1.25, 1, 80), buildPlan(2.5, 1, 20)];

  it('needs 9,600 oaks and 1,200 limes', () => {
    expect(plans.map((plan) => countPlants(plan, 1.5))).toEqual([9600, 1200]);
  });

  it('needs 10,800 plants in total', () => {
    expect(countTotalPlants(plans, 1.5)).toBe(10_800);
  });
});

it('rounds a fraction of a plant up', () => {
  expect(countPlantsPerHectare(buildPlan(2, 1.5))).toBe(3334);
});

it('does not round up a floating-point error', () => {
  expect(countPlants(buildPlan(1, 1), 0.07)).toBe(700);
});

it('multiplies the square-grid count by 1.1547 for triangular spacing', () => {
  expect(
    countPlantsPerHectare({ ...buildPlan(0.87, 1), pattern: 'triangular' }),
  ).toBe(11_547);
});

it('puts the rows of a 2 m triangular grid 1.73 m apart', () => {
  expect(getTriangularRowSpacingM(2)).toBe(1.73);
});

it.each([
  [0.5, 2500],
  [3, 5000],
])(
  'counts a net area of %d ha in a stand of 1 ha as %d plants',
  (netAreaHa, expected) => {
    expect(countPlants({ ...buildPlan(2, 1), netAreaHa }, 1)).toBe(expected);
  },
);

it.each([
  [3301, 25, 3325],
  [3301, 50, 3350],
  [2500, 50, 2500],
])(
  'rounds %d plants in bundles of %d to %d',
  (plantCount, bundleSize, expected) => {
    expect(roundUpToBundles(plantCount, bundleSize)).toBe(expected);
  },
);
