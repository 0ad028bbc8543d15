import type { GeoObject } from '@standbook/domain';

import { matchAnyOf, selectDocuments } from '../documentQueries';
import type { DatabaseReader } from '../localDatabase';
import { documents } from '../schema';
import { fitShapes } from './fitShapes';
import { groupPoints } from './groupPoints';
import { listCandidates, type ShapeReference } from './listCandidates';
import { placeLabels } from './placeLabels';
import { MAP_BUDGET, type MapContent, type MapContentRequest } from './types';

export type MapContentLoader = (
  reader: DatabaseReader,
  request: MapContentRequest,
) => Promise<MapContent>;

/** The loader keeps the objects of its last result, so a pan parses only the new ones. */
export function createMapContentLoader(): MapContentLoader {
  let objectsById = new Map<string, GeoObject>();

  async function loadObjects(
    reader: DatabaseReader,
    references: ShapeReference[],
  ): Promise<GeoObject[]> {
    const missingIds = references
      .filter(({ id, rev }) => objectsById.get(id)?.rev !== rev)
      .map(({ id }) => id);
    const condition = matchAnyOf(documents.id, missingIds);
    for (const object of await selectDocuments<GeoObject>(reader, condition)) {
      objectsById.set(object.id, object);
    }
    const objects = references.flatMap(({ id }) => objectsById.get(id) ?? []);
    objectsById = new Map(objects.map((object) => [object.id, object]));
    return objects;
  }

  return async (reader, request) => {
    const { scope, bounds, zoom } = request;
    const candidates = await listCandidates(reader, scope, bounds);
    const references = candidates.shapes.slice(0, MAP_BUDGET.shapeCount);
    const shapes = fitShapes(
      await loadObjects(reader, references),
      zoom,
      MAP_BUDGET,
    );
    const pointGroups = groupPoints(candidates.points, zoom);
    return {
      shapes,
      pointGroups,
      labels: placeLabels(shapes, pointGroups, request),
      isDetailHidden:
        !candidates.isComplete || shapes.length < candidates.shapes.length,
    };
  };
}
