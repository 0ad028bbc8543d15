import {
  getGeometryKind,
  getPaths,
  OBJECT_COLUMNS,
  type Geometry,
  type GeoObject,
  type ImportedObject,
  type ImportMapping,
} from '@standbook/domain';
import { computeSha256 } from '../media/media-storage';

/** Positions are compared to about a centimetre. */
const STEPS_PER_DEGREE = 1e7;

interface Candidate {
  id: string;
  name: string;
  externalId: string | null;
  isMatched: boolean;
}

/** Ignores winding, first vertex and the order of parts, all of which formats change. */
export function hashGeometry(geometry: Geometry): string {
  const vertices = getPaths(geometry)
    .flat()
    .map((position) =>
      position.map((value) => Math.round(value * STEPS_PER_DEGREE)).join(),
    );
  return computeSha256([...new Set(vertices)].sort().join(' '));
}

function getExternalId(
  object: GeoObject,
  { idColumn, columns }: ImportMapping,
): string | null {
  if (idColumn === null) return null;
  if (idColumn === OBJECT_COLUMNS.id) return object.id;
  const target = columns.find(({ column }) => column === idColumn)?.target;
  const fields: Record<string, unknown> = {
    ...object.attrs,
    name: object.name,
  };
  const value = object.attrs.extraDetails?.[idColumn] ?? fields[target ?? ''];
  return typeof value === 'string' ? value : null;
}

function appendCandidate(
  index: Map<string, Candidate[]>,
  key: string,
  candidate: Candidate,
): void {
  const candidates = index.get(key) ?? [];
  candidates.push(candidate);
  index.set(key, candidates);
}

/** Pairs the features of one import with the region's objects. Each object is matched once. */
export class ObjectMatcher {
  private readonly candidatesById = new Map<string, Candidate[]>();
  private readonly candidatesByGeometry = new Map<string, Candidate[]>();
  private readonly seenFeatureKeys = new Set<string>();

  constructor(private readonly mapping: ImportMapping) {}

  addObject(object: GeoObject): void {
    const { id, name, type, geometry } = object;
    const externalId = getExternalId(object, this.mapping);
    const candidate = { id, name, externalId, isMatched: false };
    if (externalId !== null) {
      appendCandidate(this.candidatesById, `${type} ${externalId}`, candidate);
    }
    appendCandidate(
      this.candidatesByGeometry,
      `${type} ${hashGeometry(geometry)}`,
      candidate,
    );
  }

  /** Returns the id of the matching object, `duplicate` for a feature seen before, or null. */
  matchFeature(
    object: ImportedObject,
    values: string[],
  ): { id: string } | 'duplicate' | null {
    const { type, externalId } = object;
    const geometryKey = `${type} ${hashGeometry(object.geometry)}`;
    const featureKey =
      externalId === null
        ? computeSha256(JSON.stringify([geometryKey, values]))
        : `${type} ${externalId}`;
    if (this.seenFeatureKeys.has(featureKey)) return 'duplicate';
    this.seenFeatureKeys.add(featureKey);

    const match =
      this.candidatesById
        .get(featureKey)
        ?.find(({ isMatched }) => !isMatched) ??
      this.findByGeometry(object, geometryKey);
    if (!match) return null;
    match.isMatched = true;
    return match;
  }

  private findByGeometry(
    { geometry, name, externalId }: ImportedObject,
    geometryKey: string,
  ): Candidate | undefined {
    // Two trees can share a surveyed position, so there a different id means another object.
    const doesIdDecide =
      getGeometryKind(geometry) === 'point' &&
      externalId !== null &&
      this.mapping.idColumn !== OBJECT_COLUMNS.id;
    const candidates = (
      this.candidatesByGeometry.get(geometryKey) ?? []
    ).filter(
      (candidate) =>
        !candidate.isMatched &&
        !(doesIdDecide && candidate.externalId !== null),
    );
    return (
      candidates.find((candidate) => candidate.name === name) ?? candidates[0]
    );
  }
}
