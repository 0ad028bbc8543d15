import { OBJECT_TYPES, type ObjectType } from '@standbook/domain';

import type { MapContent } from '../../database';
import type { MapStyleContext } from './objectStyle';
import {
  getAgeClassIndex,
  getSpeciesGroup,
  type SpeciesGroup,
} from './standClasses';

export type LegendEntry =
  | { kind: 'type'; type: ObjectType }
  | { kind: 'ageClass'; index: number }
  | { kind: 'species'; group: SpeciesGroup }
  | { kind: 'unknown' };

function listStandEntries(
  { shapes }: MapContent,
  { theme, standColoring, currentYear }: MapStyleContext,
): LegendEntry[] {
  const stands = shapes.flatMap(({ object }) =>
    object.type === 'stand' ? [object.attrs] : [],
  );
  const lastIndex = theme.map.ageClassFills.length - 1;
  const values = new Set(
    stands.map((attrs) => {
      if (standColoring === 'species') return getSpeciesGroup(attrs);
      const index = getAgeClassIndex(attrs, currentYear);
      return index === null ? null : Math.min(index, lastIndex);
    }),
  );
  return [
    ...theme.map.ageClassFills.flatMap((_, index) =>
      values.has(index) ? [{ kind: 'ageClass', index } as const] : [],
    ),
    ...(Object.keys(theme.map.speciesFills) as SpeciesGroup[])
      .filter((group) => values.has(group))
      .map((group) => ({ kind: 'species', group }) as const),
    ...(values.has(null) ? [{ kind: 'unknown' } as const] : []),
  ];
}

/** Explains only what `content` shows. */
export function buildLegend(
  content: MapContent,
  context: MapStyleContext,
): LegendEntry[] {
  const types = new Set([
    ...content.shapes.map(({ object }) => object.type),
    ...content.pointGroups.flatMap(({ points }) =>
      points.map(({ type }) => type),
    ),
  ]);
  return OBJECT_TYPES.filter((type) => types.has(type)).flatMap((type) =>
    type === 'stand' && context.standColoring !== 'type'
      ? listStandEntries(content, context)
      : [{ kind: 'type', type } as const],
  );
}
