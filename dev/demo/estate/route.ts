import {
  findMinimum,
  getEdges,
  measureDistance,
  type Cell,
  type Edge,
  type PlanePoint,
} from './plane-geometry';

/** Breadth-first search along cell borders, between the vertices nearest to `ends`. */
export function findRoute(cells: readonly Cell[], ends: Edge): Edge[] {
  const edges = cells.flatMap(getEdges);
  const start = findNearestVertex(cells, ends[0]);
  const end = findNearestVertex(cells, ends[1]);
  const routeByVertex = new Map<string, Edge[]>([[String(start), []]]);
  for (const [vertexKey, route] of routeByVertex) {
    if (vertexKey === String(end)) return route;
    for (const edge of edges) {
      if (
        String(edge[0]) === vertexKey &&
        !routeByVertex.has(String(edge[1]))
      ) {
        routeByVertex.set(String(edge[1]), [...route, edge]);
      }
    }
  }
  throw new Error(`No route from start=${String(start)} to end=${String(end)}`);
}

function findNearestVertex(
  cells: readonly Cell[],
  point: PlanePoint,
): PlanePoint {
  return findMinimum(cells.flat(), (vertex) => measureDistance(vertex, point));
}
