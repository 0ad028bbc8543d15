import { buildDocument, type ChangeSet } from '../changes';
import {
  documentContentSchema,
  type DocumentDraft,
  type DocumentOf,
  type DraftOf,
  type Entity,
  type GeoObject,
} from '../documents';
import type {
  AreaGeometry,
  Bounds,
  Geometry,
  PointGeometry,
} from '../geometry';
import { GEOMETRY_KINDS_BY_TYPE } from '../objects';
import { BUILTIN_ROLE_PERMISSIONS, type MemberActor } from '../permissions';
import type { BuiltinRoleKey, ObjectType } from '../vocabulary';

let idCount = 0;

/** Returns a new UUID that is the same in every run. */
export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const TEST_COMPANY_ID = createTestId();
export const TEST_OPERATION_ID = createTestId();
export const TEST_REGION_ID = createTestId();
export const TEST_USER_ID = createTestId();
export const TEST_TIME = '2027-01-04T09:00:00.000Z';

function buildRectangle([west, south, east, north]: Bounds): AreaGeometry {
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

export function buildSquare({
  west = 11,
  south = 48,
  sizeDeg = 0.001,
} = {}): AreaGeometry {
  return buildRectangle([west, south, west + sizeDeg, south + sizeDeg]);
}

const METRES_PER_DEGREE_EAST = 74_625.4;
const METRES_PER_DEGREE_NORTH = 111_190.3;

/** A strip along 48° N that is 100 m tall and measures `areaHa` on the ellipsoid. */
export function buildStrip(areaHa: number, west = 11): AreaGeometry {
  const east = west + (areaHa * 100) / METRES_PER_DEGREE_EAST;
  const south = 48 - 50 / METRES_PER_DEGREE_NORTH;
  const north = 48 + 50 / METRES_PER_DEGREE_NORTH;
  return buildRectangle([west, south, east, north]);
}

/** The default lies in the centre of the default square. */
export function buildPoint(
  longitude = 11.0005,
  latitude = 48.0005,
): PointGeometry {
  return { type: 'Point', coordinates: [longitude, latitude] };
}

function buildGeometry(type: ObjectType): Geometry {
  const [kind] = GEOMETRY_KINDS_BY_TYPE[type];
  if (kind === 'line') {
    return {
      type: 'LineString',
      coordinates: [
        [11, 48],
        [11.001, 48.001],
      ],
    };
  }
  return kind === 'area' ? buildSquare() : buildPoint();
}

type ObjectOverrides = Partial<DraftOf<'geoObject'>>;

/** Builds a stand unless `overrides.type` says otherwise. */
export function buildObjectDraft(
  overrides: ObjectOverrides = {},
): DraftOf<'geoObject'> {
  const type = overrides.type ?? 'stand';
  return {
    entity: 'geoObject',
    id: createTestId(),
    regionId: TEST_REGION_ID,
    name: '12 a',
    geometry: buildGeometry(type),
    ...overrides,
    type,
  } as DraftOf<'geoObject'>;
}

/** Completes `draft` to a stored document. */
export function buildStoredDocument<E extends Entity>(
  draft: DocumentDraft & { entity: E },
): DocumentOf<E> {
  return buildDocument(documentContentSchema.parse(draft), {
    companyId: TEST_COMPANY_ID,
    rev: createTestId(),
    createdBy: TEST_USER_ID,
    createdAt: TEST_TIME,
    updatedBy: TEST_USER_ID,
    updatedAt: TEST_TIME,
  }) as DocumentOf<E>;
}

export function buildObject(overrides: ObjectOverrides = {}): GeoObject {
  return buildStoredDocument(buildObjectDraft(overrides));
}

export function buildActor(
  builtinKey: BuiltinRoleKey = 'administrator',
): MemberActor {
  return {
    kind: 'member',
    userId: TEST_USER_ID,
    role: { builtinKey, perms: BUILTIN_ROLE_PERMISSIONS[builtinKey] },
  };
}

/** Uses the `rev` of each stored document in `drafts` as its `baseRev`. */
export function buildChangeSet(
  drafts: (DocumentDraft & { rev?: string })[],
  overrides: Partial<ChangeSet> = {},
): ChangeSet {
  return {
    id: createTestId(),
    editedAt: TEST_TIME,
    changes: drafts.map((document) => ({
      baseRev: document.rev ?? null,
      document,
    })),
    ...overrides,
  };
}
