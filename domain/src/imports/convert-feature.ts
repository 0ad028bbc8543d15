import {
  arePositionsEqual,
  containsPosition,
  getGeometryKind,
  getPaths,
  measureGeometry,
  type Geometry,
  type Position,
} from '../geometry';
import { TERMS } from '../labels';
import { LIMITS } from '../limits';
import { GEOMETRY_KINDS_BY_TYPE } from '../objects';
import type { ObjectType } from '../vocabulary';
import { OBJECT_COLUMNS } from './exchange-columns';
import type { SkipReason } from './import-account';
import type { ImportMapping } from './import-mapping';
import { findName } from './import-names';
import type { SourceFeature, SourceLayer } from './import-source';
import { createLandUseRows, type LandUseRow } from './official-land-uses';
import type { Cell } from './parse-values';
import { readCells } from './read-cells';

export type { LandUseRow };

/** What a feature says about an object. Undefined fields are not in the file. */
export interface ImportedObject {
  type: ObjectType;
  geometry: Geometry;
  name: string;
  /** True if `name` only numbers the feature, and must not replace a real name. */
  isNameNumbered: boolean;
  attrs: Record<string, unknown>;
  extraDetails: Record<string, string>;
  activeForest: boolean | undefined;
  archived: boolean | undefined;
  landUses: LandUseRow[];
  /** The value of the id column. */
  externalId: string | null;
  unreadValueCount: number;
}

type LayerSchema = Pick<SourceLayer, 'columns' | 'decimalSeparator'>;

const MIN_RING_POSITION_COUNT = 4;

function isRing(path: Position[]): boolean {
  const [first, last] = [path[0], path.at(-1)];
  return (
    path.length >= MIN_RING_POSITION_COUNT &&
    !!first &&
    !!last &&
    arePositionsEqual(first, last)
  );
}

export function isClosedLine(geometry: Geometry): boolean {
  return (
    getGeometryKind(geometry) === 'line' && getPaths(geometry).every(isRing)
  );
}

/** A ring inside an earlier one is its hole. */
function toArea(closedLine: Geometry): Geometry {
  const polygons: Position[][][] = [];
  for (const ring of getPaths(closedLine)) {
    const enclosingPolygon = polygons.find((coordinates) =>
      ring.every((position) =>
        containsPosition({ type: 'Polygon', coordinates }, position),
      ),
    );
    if (enclosingPolygon) enclosingPolygon.push(ring);
    else polygons.push([ring]);
  }
  const [firstPolygon] = polygons;
  return firstPolygon && polygons.length === 1
    ? { type: 'Polygon', coordinates: firstPolygon }
    : { type: 'MultiPolygon', coordinates: polygons };
}

function listCells(
  { values }: SourceFeature,
  { columns, decimalSeparator }: LayerSchema,
  mapping: ImportMapping,
): Cell[] {
  return columns.flatMap(({ name: column }, index) => {
    const text = values[index];
    if (!text) return [];
    const { target = 'extraDetail', codes = [] } =
      mapping.columns.find((entry) => entry.column === column) ?? {};
    return [{ column, target, codes, text, decimalSeparator }];
  });
}

function resolveType(
  geometry: Geometry,
  cells: Cell[],
  mapping: ImportMapping,
): ObjectType | null {
  const text = cells.find(({ column }) => column === mapping.typeColumn)?.text;
  const rule = mapping.typesByValue.find(({ value }) => value === text);
  return rule ? rule.type : mapping.typesByGeometry[getGeometryKind(geometry)];
}

function limitExtraDetails(
  details: Map<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    [...details].map(([key, text]) => [
      key.slice(0, LIMITS.shortTextLength).trim(),
      text.slice(0, LIMITS.longTextLength),
    ]),
  );
}

/** Applies `mapping` to one feature, or returns why it gives no object. */
export function convertFeature(
  feature: SourceFeature,
  featureNumber: number,
  layer: LayerSchema,
  mapping: ImportMapping,
): ImportedObject | SkipReason {
  if (typeof feature.geometry === 'string') return feature.geometry;
  const cells = listCells(feature, layer, mapping);
  const closedGeometry =
    mapping.closesLines && isClosedLine(feature.geometry)
      ? toArea(feature.geometry)
      : feature.geometry;
  const type = resolveType(closedGeometry, cells, mapping);
  if (!type) return 'excluded';
  const geometry = GEOMETRY_KINDS_BY_TYPE[type].includes('area')
    ? closedGeometry
    : feature.geometry;

  const values = readCells(type, cells, mapping.referenceYear);
  const idCell = cells.find(({ column }) => column === mapping.idColumn);
  // The next import finds the object by this detail, whatever is edited meanwhile.
  if (idCell && idCell.column !== OBJECT_COLUMNS.id) {
    values.extraDetails.set(idCell.column, idCell.text);
  }
  const name = findName(type, cells, values.attrs);
  return {
    type,
    geometry,
    name:
      name ?? `${TERMS[mapping.language].objectType[type]} ${featureNumber}`,
    isNameNumbered: name === null,
    attrs: values.attrs,
    extraDetails: limitExtraDetails(values.extraDetails),
    activeForest: values.activeForest,
    archived: values.archived,
    landUses:
      values.landUses.length > 0
        ? createLandUseRows(values.landUses, measureGeometry(geometry).areaHa)
        : [],
    externalId: idCell?.text ?? null,
    unreadValueCount: values.unreadValueCount,
  };
}
