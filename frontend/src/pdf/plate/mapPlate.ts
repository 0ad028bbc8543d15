import {
  html,
  type Html,
  createProjection,
  doBoundsIntersect,
  fitCamera,
  getViewport,
  intersectsBounds,
  mergeBounds,
  simplifyGeometry,
  toSvgPath,
  type Geometry,
  type GeoObject,
  type MapSize,
  type MapViewport,
  type ObjectType,
  type Projection,
} from '@standbook/domain';

import { listObjectsInBounds } from '../../database';
import type { PdfContext, PlateBackground } from '../pdfContext';
import { renderLabels, type PlateLabel } from './labels';
import {
  formatPosition,
  renderLegend,
  renderNorthArrow,
  renderScaleBar,
} from './marginalia';
import {
  getPrintStyle,
  isRescuePoint,
  renderFrame,
  renderPointSymbol,
  renderShape,
  renderTarget,
} from './symbols';

/** In CSS pixels: the printable width of A4, and a height that fits twice on a page. */
const PLATE_SIZE: MapSize = { width: 680, height: 380 };
const MAX_NEIGHBOUR_COUNT = 1500;
/** A PDF goes to contractors and buyers, so these appear only as targets. */
const CONFIDENTIAL_TYPES: ObjectType[] = ['huntingFacility', 'valuableTimber'];

interface MapPlate {
  heading: string;
  /** Highlighted. At least one. */
  targets: GeoObject[];
  /** The targets that must be in view; by default all. */
  focus?: GeoObject[];
  /** What the legend calls the highlight. */
  targetLabel: string;
  /** The text on a target; by default its name. */
  getTargetText?: (target: GeoObject) => string;
  /** In view as well, without a highlight. */
  landmarks?: GeoObject[];
  /** Labelled outlines of the detail plates. They replace the texts on the targets. */
  frames?: { text: string; geometry: Geometry }[];
  /** Shown beside the heading. */
  note?: string;
  height?: number;
  maxZoom?: number;
}

function renderBackground({ dataUri }: PlateBackground, size: MapSize): Html {
  return html`<image
    href="${dataUri}"
    width="${size.width}"
    height="${size.height}"
    preserveAspectRatio="none"
  />`;
}

/** Drops vertices closer than a third of a pixel, which keeps an overview of thousands of objects printable. */
function simplifyObject(object: GeoObject, viewport: MapViewport): GeoObject {
  const [west, , east] = viewport.bounds;
  const toleranceDeg = (east - west) / PLATE_SIZE.width / 3;
  return {
    ...object,
    geometry: simplifyGeometry(object.geometry, toleranceDeg),
  };
}

function renderObjects(
  targets: GeoObject[],
  neighbours: GeoObject[],
  projection: Projection,
): Html {
  const shapes = neighbours
    .filter(({ geometry }) => geometry.type !== 'Point')
    .map((object) => ({ object, zIndex: getPrintStyle(object).zIndex }))
    .sort((first, second) => first.zIndex - second.zIndex)
    .map(({ object }) =>
      renderShape(object, toSvgPath(object.geometry, projection)),
    );
  const highlights = targets.map((target) => renderTarget(target, projection));
  return html`${shapes}${highlights}`;
}

/** Drawn above the labels, because a label must not hide a tree that is to be protected. */
function renderPoints(neighbours: GeoObject[], projection: Projection): Html[] {
  return neighbours.flatMap((object) =>
    object.geometry.type === 'Point'
      ? renderPointSymbol(
          object,
          projection.project(object.geometry.coordinates),
        )
      : [],
  );
}

function listLabels(
  plate: MapPlate,
  targets: GeoObject[],
  neighbours: GeoObject[],
): PlateLabel[] {
  const namedNeighbours = [
    ...neighbours.filter(isRescuePoint),
    ...neighbours.filter(({ type }) => type === 'stand'),
  ];
  const targetLabels =
    plate.frames ??
    targets.map((target) => ({
      text: plate.getTargetText?.(target) ?? target.name,
      geometry: target.geometry,
    }));
  return [
    ...targetLabels.map((label) => ({ ...label, isTarget: true })),
    ...namedNeighbours.map(({ name, attrs, geometry }) => ({
      text: ('standCode' in attrs && attrs.standCode) || name,
      geometry,
      isTarget: false,
    })),
  ];
}

async function loadNeighbours(
  { database, scope }: PdfContext,
  { targets, landmarks = [] }: MapPlate,
  { bounds }: MapViewport,
): Promise<GeoObject[]> {
  const regionId = targets[0]?.regionId ?? scope.regionId;
  const types = scope.types.filter(
    (type) => !CONFIDENTIAL_TYPES.includes(type),
  );
  const knownIds = new Set([...targets, ...landmarks].map(({ id }) => id));
  const candidates = await database.read((reader) =>
    listObjectsInBounds(
      reader,
      { ...scope, regionId, types },
      bounds,
      MAX_NEIGHBOUR_COUNT,
    ),
  );
  return candidates
    .filter(
      ({ id, geometry }) =>
        !knownIds.has(id) && intersectsBounds(geometry, bounds),
    )
    .concat(landmarks);
}

/** A vector map of the targets among their neighbours. It needs no connection. */
export async function renderMapPlate(
  context: PdfContext,
  plate: MapPlate,
): Promise<Html> {
  const size = { ...PLATE_SIZE, height: plate.height ?? PLATE_SIZE.height };
  const contentBounds = [
    ...(plate.focus ?? plate.targets),
    ...(plate.landmarks ?? []),
  ]
    .map(({ bounds }) => bounds)
    .reduce(mergeBounds);
  const viewport = getViewport(
    fitCamera(contentBounds, size, plate.maxZoom),
    size,
  );
  const projection = createProjection(viewport, size);
  const simplify = (object: GeoObject): GeoObject =>
    simplifyObject(object, viewport);
  const targets = plate.targets
    .filter(({ bounds }) => doBoundsIntersect(bounds, viewport.bounds))
    .map(simplify);
  const neighbours = (await loadNeighbours(context, plate, viewport)).map(
    simplify,
  );
  const background = await context.loadBackground?.(viewport.bounds, size);
  const [west, south, east, north] = viewport.bounds;
  const renderCorners = (latitude: number): Html =>
    html`<div class="corners">
      <span>${formatPosition(context, [west, latitude])}</span>
      <span>${formatPosition(context, [east, latitude])}</span>
    </div>`;
  const pointTargets = targets.filter(
    ({ geometry }) => geometry.type === 'Point',
  );

  return html`<figure>
    <figcaption>
      <h2>${plate.heading}</h2>
      <span>${plate.note}</span>
    </figcaption>
    ${renderCorners(north)}
    <svg
      viewBox="0 0 ${size.width} ${size.height}"
      fill-rule="evenodd"
      stroke-linejoin="round"
    >
      ${background && renderBackground(background, size)}
      ${renderObjects(targets, neighbours, projection)}
      ${plate.frames?.map(({ geometry }) => renderFrame(toSvgPath(geometry, projection)))}
      ${renderLabels(listLabels(plate, targets, neighbours), projection, size)}
      ${renderPoints(neighbours, projection)}
      ${renderScaleBar(context.format, viewport.metersPerPoint, size)}
      ${renderNorthArrow(context.i18n.t('pdf:compass.north'), size)}
    </svg>
    ${renderCorners(south)}
    ${renderLegend(context, plate.targetLabel, [...neighbours, ...pointTargets])}
    ${background && html`<p class="corners">${background.attribution}</p>`}
  </figure>`;
}
