import {
  getBounds,
  getBoundsCenter,
  getPaths,
  type Bounds,
  type Geometry,
} from '@standbook/domain';
import RBush, { type BBox } from 'rbush';
import type { Executor } from '../database/database';
import type { ImportScopeDto } from './dto/import.dto';
import { PARENT_TYPES } from './feature-batches';
import { iterateObjectBounds } from './objects.repository';

function toBox([minX, minY, maxX, maxY]: Bounds): BBox {
  return { minX, minY, maxX, maxY };
}

/** Finds the areas that can contain a feature without comparing it with all of them. */
export class ParentIndex {
  private readonly tree = new RBush<BBox & { id: string }>();

  addArea(id: string, bounds: Bounds): void {
    this.tree.insert({ ...toBox(bounds), id });
  }

  /** Searches at single positions, because an estate's outline intersects all of its stands. */
  listCandidateIds(geometry: Geometry): string[] {
    const positions = [
      getBoundsCenter(getBounds(geometry)),
      ...getPaths(geometry).flat(),
    ];
    const areas = positions.flatMap((position) =>
      this.tree.search(toBox([...position, ...position])),
    );
    return [...new Set(areas.map(({ id }) => id))];
  }
}

export async function loadParentIndex(
  executor: Executor,
  scope: ImportScopeDto,
): Promise<ParentIndex> {
  const index = new ParentIndex();
  for await (const { id, bounds } of iterateObjectBounds(
    executor,
    scope,
    PARENT_TYPES,
  )) {
    index.addArea(id, bounds);
  }
  return index;
}
