import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import {
  HUNTING_FACILITY_KINDS,
  MARKER_KINDS,
  type ObjectType,
} from '@standbook/domain';
import { CLUSTER_STEPS } from '@standbook/frontend/src/platform/clusterSteps';
import type {
  ClusterStep,
  MapIconName,
} from '@standbook/frontend/src/platform/mapView';
import { lightMapColors as colors } from '@standbook/frontend/src/theme/mapColors';
import {
  getObjectIcon,
  objectColors,
} from '@standbook/frontend/src/theme/objectAppearance';

export interface IconDrawing {
  name: MapIconName;
  /** The side of the square image, in points. */
  size: number;
  /** SVG elements around the origin. */
  markup: string;
}

const SHADOW = 'filter="drop-shadow(0 0.5px 1px rgba(0, 0, 0, 0.4))"';
const CENTERED = 'text-anchor="middle" dominant-baseline="central"';

function drawDisc(
  radius: number,
  fill: string,
  stroke = colors.casing,
  strokeWidth = 2,
): string {
  return `<circle r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" ${SHADOW}/>`;
}

function drawGlyph(icon: string, fontSize: number): string {
  const codePoint = glyphMap[icon.replace('mci:', '') as keyof typeof glyphMap];
  return `<text ${CENTERED} font-family="Pictograms" font-size="${fontSize}" fill="${colors.onMarker}">&#${codePoint};</text>`;
}

function drawObject(
  name: MapIconName,
  type: ObjectType,
  kind?: string,
): IconDrawing {
  const markup =
    drawDisc(15, objectColors[type]) + drawGlyph(getObjectIcon(type, kind), 19);
  return { name, size: 36, markup };
}

function drawCluster(step: ClusterStep): IconDrawing {
  const digits = step === 1000 ? '1k' : String(step);
  const text = step < 10 ? digits : `${digits}+`;
  const radius = 14 + text.length;
  return {
    name: `cluster-${step}`,
    size: 2 * radius + 6,
    markup: `${drawDisc(radius, colors.cluster)}<text ${CENTERED} font-family="Manrope" font-size="${14.5 - text.length * 0.7}" fill="${colors.onMarker}">${text}</text>`,
  };
}

export const ICON_DRAWINGS: IconDrawing[] = [
  ...(
    ['calamity', 'valuableTimber', 'habitatTree', 'boundaryStone'] as const
  ).map((type) => drawObject(type, type)),
  ...HUNTING_FACILITY_KINDS.map((kind) =>
    drawObject(`huntingFacility-${kind}`, 'huntingFacility', kind),
  ),
  ...MARKER_KINDS.map((kind) => drawObject(`marker-${kind}`, 'marker', kind)),
  ...CLUSTER_STEPS.map(drawCluster),
  {
    name: 'selectionRing',
    size: 52,
    markup:
      drawDisc(23, colors.casing) +
      drawDisc(21, colors.selection, colors.selectionOutline),
  },
  {
    name: 'location',
    size: 24,
    markup: drawDisc(8, colors.location, colors.casing, 3),
  },
  {
    name: 'vertex',
    size: 24,
    markup: drawDisc(7.5, colors.casing, colors.selectionOutline, 3),
  },
  {
    name: 'vertexSelected',
    size: 44,
    markup: `<circle r="21" fill="${colors.selection}" opacity="0.45"/>${drawDisc(10, colors.selection, colors.selectionOutline, 3)}`,
  },
  {
    name: 'midpoint',
    size: 20,
    markup:
      drawDisc(7, colors.selectionOutline, colors.casing, 1.5) +
      drawGlyph('plus', 12),
  },
  {
    name: 'crossing',
    size: 32,
    markup: drawDisc(12, colors.invalid) + drawGlyph('close-thick', 15),
  },
];
