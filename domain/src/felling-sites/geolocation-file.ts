import { DomainError } from '../errors';
import {
  arePositionsEqual,
  getBounds,
  getBoundsCenter,
  getPolygons,
  getSegments,
  intersectAreas,
  uniteAreas,
  validateGeometry,
  type AreaGeometry,
  type Position,
} from '../geometry';
import { getSignedRingArea } from '../geometry/planar';

type Ring = Position[];

/** The EU's information system truncates further decimals. */
const DECIMAL_COUNT = 6;
const MAX_REPAIR_COUNT = 5;

export interface ProductionPlace {
  producerName: string;
  name: string;
  geometry: AreaGeometry;
}

function createPolygon(rings: Ring[]): AreaGeometry {
  return { type: 'Polygon', coordinates: rings };
}

function listPolygons(area: AreaGeometry | null): Ring[][] {
  return area ? getPolygons(area) : [];
}

function createLongitudeBand(west: number, east: number): AreaGeometry {
  return createPolygon([
    [
      [west, -90],
      [east, -90],
      [east, 90],
      [west, 90],
      [west, -90],
    ],
  ]);
}

/** A cut along the meridian through a hole makes it a notch in both halves. */
function splitAtHoles(rings: Ring[]): Ring[] {
  const hole = rings[1];
  if (!hole) return rings;
  const [longitude] = getBoundsCenter(getBounds(createPolygon([hole])));
  return [
    createLongitudeBand(-180, longitude),
    createLongitudeBand(longitude, 180),
  ]
    .flatMap((band) => listPolygons(intersectAreas(createPolygon(rings), band)))
    .flatMap(splitAtHoles);
}

function roundCoordinate(value: number): number {
  return Number(value.toFixed(DECIMAL_COUNT));
}

/** Drops the vertices that rounding makes equal to their predecessor. */
function roundRing(ring: Ring): Ring {
  const positions = ring.map(([longitude, latitude]): Position => [
    roundCoordinate(longitude),
    roundCoordinate(latitude),
  ]);
  const edgeEnds = getSegments(positions)
    .filter(([start, end]) => !arePositionsEqual(start, end))
    .map(([, end]) => end);
  return [...positions.slice(0, 1), ...edgeEnds];
}

/** Rounding can make a narrow part cross itself; a union with itself separates the lobes. */
function createValidRings(ring: Ring, repairCount = 0): Ring[] {
  const roundedRing = roundRing(ring);
  const polygon = createPolygon([roundedRing]);
  const errorCode = validateGeometry(polygon);
  if (errorCode === null) return [roundedRing];
  if (errorCode === 'GEOMETRY_TOO_FEW_VERTICES') return [];
  if (repairCount === MAX_REPAIR_COUNT) throw new DomainError(errorCode);
  return listPolygons(uniteAreas([polygon, polygon]))
    .flatMap(splitAtHoles)
    .flatMap((part) => createValidRings(part, repairCount + 1));
}

/** Writes trailing zeros, which `JSON.stringify` drops, and winds as RFC 7946 requires. */
function serialiseRing(ring: Ring): string {
  const positions = getSignedRingArea(ring) > 0 ? ring : [...ring].reverse();
  const pairs = positions.map(
    (position) =>
      `[${position.map((value) => value.toFixed(DECIMAL_COUNT)).join(',')}]`,
  );
  return `[${pairs.join(',')}]`;
}

/**
 * Returns the GeoJSON for a declaration under the EU Deforestation Regulation.
 * Each part is a feature of its own, because the parts of a MultiPolygon may
 * not share an edge. Throws if nothing of `geometry` survives the rounding.
 */
export function createGeolocationFile({
  producerName,
  name,
  geometry,
}: ProductionPlace): string {
  const rings = getPolygons(geometry)
    .flatMap(splitAtHoles)
    .flatMap((ring) => createValidRings(ring));
  if (rings.length === 0) throw new DomainError('GEOMETRY_TOO_FEW_VERTICES');
  const properties = JSON.stringify({
    ProducerName: producerName,
    ProductionPlace: name,
  });
  const features = rings.map(
    (ring) =>
      `{"type":"Feature","properties":${properties},"geometry":{"type":"Polygon","coordinates":[${serialiseRing(ring)}]}}`,
  );
  return `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
}
