import {
  html,
  type Html,
  getGeometryKind,
  getScaleBarSize,
  type Bounds,
  type GeoObject,
  type MapSize,
  type Position,
} from '@standbook/domain';

import type { Formatter } from '../../locales';
import { lightColors } from '../../theme/colors';
import type { PdfContext } from '../pdfContext';
import {
  isRescuePoint,
  renderHighlight,
  renderPointSymbol,
  renderShape,
} from './symbols';

const { ink, paper } = lightColors;
const MAX_SCALE_BAR_WIDTH = 140;
const SWATCH_AREA_PATH = 'M1 3H17V13H1Z';
const SWATCH_LINE_PATH = 'M1 8H17';

export function formatPosition(
  { i18n, format }: Pick<PdfContext, 'i18n' | 'format'>,
  [longitude, latitude]: Position,
): string {
  const t = i18n.getFixedT(null, 'pdf', 'compass');
  const northing = `${format.degrees(Math.abs(latitude))} ${t(latitude < 0 ? 'south' : 'north')}`;
  const easting = `${format.degrees(Math.abs(longitude))} ${t(longitude < 0 ? 'west' : 'east')}`;
  return `${northing}, ${easting}`;
}

/** The boxes that the scale bar and the north arrow may cover. */
export function getMarginaliaBoxes({ width, height }: MapSize): Bounds[] {
  return [
    [0, height - 40, MAX_SCALE_BAR_WIDTH + 28, height],
    [width - 40, 0, width, 54],
  ];
}

export function renderScaleBar(
  format: Formatter,
  metersPerPoint: number,
  size: MapSize,
): Html {
  const { distanceM, width } = getScaleBarSize(
    metersPerPoint,
    MAX_SCALE_BAR_WIDTH,
  );
  return html`<g transform="translate(18 ${size.height - 20})">
    <rect
      x="-8"
      y="-18"
      width="${width + 16}"
      height="30"
      rx="5"
      fill="${paper}"
    />
    <rect width="${width}" height="5" fill="${paper}" stroke="${ink}" />
    <rect width="${width / 2}" height="5" fill="${ink}" />
    <text y="-5" font-size="9" fill="${ink}">0</text>
    <text x="${width}" y="-5" font-size="9" text-anchor="end" fill="${ink}"
      >${format.metres(distanceM)}</text
    >
  </g>`;
}

export function renderNorthArrow(letter: string, size: MapSize): Html {
  return html`<g transform="translate(${size.width - 24} 31)" fill="${ink}">
    <rect x="-14" y="-21" width="28" height="42" rx="5" fill="${paper}" />
    <text y="-8" font-size="10" font-weight="700" text-anchor="middle"
      >${letter}</text
    >
    <path d="M0 -4L7 15L0 11L-7 15Z" />
  </g>`;
}

function renderSwatch(object: GeoObject): Html {
  const kind = getGeometryKind(object.geometry);
  if (kind === 'point') return renderPointSymbol(object, [9, 8]);
  return renderShape(
    object,
    kind === 'line' ? SWATCH_LINE_PATH : SWATCH_AREA_PATH,
  );
}

/** One entry for the targets, and one for each kind of symbol among `objects`. */
export function renderLegend(
  { i18n }: Pick<PdfContext, 'i18n'>,
  targetLabel: string,
  objects: GeoObject[],
): Html {
  const t = i18n.getFixedT(null, 'terms');
  function getLabel(object: GeoObject): string {
    if (isRescuePoint(object)) return t('markerKind.rescuePoint');
    return object.type === 'forestTrack' && object.attrs.kind
      ? t(`trackKind.${object.attrs.kind}`)
      : t(`objectType.${object.type}`);
  }
  const samples = new Map(objects.map((object) => [getLabel(object), object]));
  const entries: [string, Html][] = [
    [targetLabel, renderHighlight(SWATCH_AREA_PATH, true)],
    ...[...samples].map(([label, object]): [string, Html] => [
      label,
      renderSwatch(object),
    ]),
  ];
  return html`<div class="legend">
    ${entries.map(([label, swatch]) => html`<span><svg width="18" height="16">${swatch}</svg>${label}</span>`)}
  </div>`;
}
