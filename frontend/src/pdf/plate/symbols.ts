import {
  html,
  type Html,
  isAreaGeometry,
  toSvgPath,
  type GeoObject,
  type PlanePoint,
  type Projection,
} from '@standbook/domain';

import { getShapeStyle } from '../../components/mapStyle/objectStyle';
import { applyOpacity } from '../../theme/colors';
import { lightTheme } from '../../theme/themes';

const { map: mapColors, objectColors, colors } = lightTheme;
const NEIGHBOUR_FILL_OPACITY = 0.2;
const TARGET_FILL_OPACITY = 0.55;

// Outlines differ by type, so that a black-and-white copy stays readable.
const CIRCLE_PATH = 'M-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z';
const POINT_PATHS: Partial<Record<GeoObject['type'], string>> = {
  habitatTree: 'M0 -7L6.5 5H-6.5Z',
  boundaryStone: 'M0 -6L5 0L0 6L-5 0Z',
  huntingFacility: 'M0 -6.5L5 -2V5H-5V-2Z',
};

export function isRescuePoint(object: GeoObject): boolean {
  return object.type === 'marker' && object.attrs.kind === 'rescuePoint';
}

export function renderPointSymbol(object: GeoObject, [x, y]: PlanePoint): Html {
  const symbol = isRescuePoint(object)
    ? html`<path d="M-7 -7H7V7H-7Z" fill="${colors.primary}" /><path
          d="M-4.5 0H4.5M0 -4.5V4.5"
          stroke-width="3"
        />`
    : html`<path
        d="${POINT_PATHS[object.type] ?? CIRCLE_PATH}"
        fill="${objectColors[object.type]}"
      />`;
  return html`<g
    transform="translate(${x.toFixed(1)} ${y.toFixed(1)})"
    stroke="${mapColors.casing}"
    >${symbol}</g
  >`;
}

/** Draws `path` in the map style of `object`, paler than on screen. */
export function renderShape(object: GeoObject, path: string): Html {
  const style = getPrintStyle(object);
  return html`<path
    d="${path}"
    fill="${isAreaGeometry(object.geometry) ? style.fillColor : 'none'}"
    stroke="${style.strokeColor}"
    stroke-width="${style.strokeWidth * 0.6}"
    stroke-dasharray="${style.isDashed ? '5 3' : 'none'}"
  />`;
}

export function getPrintStyle(
  object: GeoObject,
): ReturnType<typeof getShapeStyle> {
  return getShapeStyle(object, {
    theme: lightTheme,
    isSatellite: false,
    fillOpacity: NEIGHBOUR_FILL_OPACITY,
    standColoring: 'type',
    currentYear: new Date().getFullYear(),
  });
}

export function renderHighlight(path: string, isArea: boolean): Html {
  const { selection, selectionOutline } = mapColors;
  return isArea
    ? html`<path
        d="${path}"
        fill="${applyOpacity(selection, TARGET_FILL_OPACITY)}"
        stroke="${selectionOutline}"
        stroke-width="1.6"
      />`
    : html`<g fill="none"
        ><path d="${path}" stroke="${selection}" stroke-width="7" /><path
          d="${path}"
          stroke="${selectionOutline}"
          stroke-width="1.6"
      /></g>`;
}

export function renderTarget(target: GeoObject, projection: Projection): Html {
  const { geometry } = target;
  if (geometry.type !== 'Point') {
    const path = toSvgPath(geometry, projection);
    return renderHighlight(path, isAreaGeometry(geometry));
  }
  const [x, y] = projection.project(geometry.coordinates);
  const ring = renderHighlight(
    `M${x - 10} ${y}a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z`,
    true,
  );
  return html`${ring}${renderPointSymbol(target, [x, y])}`;
}

export function renderFrame(path: string): Html {
  return html`<g fill="none"
    ><path d="${path}" stroke="${mapColors.casing}" stroke-width="7" /><path
      d="${path}"
      stroke="${colors.info}"
      stroke-width="3"
  /></g>`;
}
