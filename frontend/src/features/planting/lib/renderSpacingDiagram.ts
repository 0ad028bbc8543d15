import type { PlantSpacing } from '@standbook/domain';

import type { Formatter } from '../../../locales';
import { html, type Html } from '../../../pdf';
import { lightColors } from '../../../theme/colors';

const ROW_COUNT = 3;
const GRID = { left: 56, top: 28, width: 140, height: 64 };
const MAX_PLANTS_PER_ROW = 12;
const TICK_LENGTH = 3;

/** Three rows of plants to scale, with both distances dimensioned. */
export function renderSpacingDiagram(
  format: Formatter,
  { pattern, spacingRowM, spacingPlantM }: PlantSpacing,
): Html {
  const pixelsPerMeter = Math.min(
    GRID.height / (ROW_COUNT - 1) / spacingRowM,
    GRID.width / 3 / spacingPlantM,
  );
  const rowGap = spacingRowM * pixelsPerMeter;
  const plantGap = spacingPlantM * pixelsPerMeter;
  const rows = Array.from({ length: ROW_COUNT }, (_, rowIndex) => {
    const y = rowIndex * rowGap;
    const offset =
      pattern === 'triangular' && rowIndex % 2 === 1 ? plantGap / 2 : 0;
    const plantCount = Math.min(
      Math.floor((GRID.width - offset) / plantGap) + 1,
      MAX_PLANTS_PER_ROW,
    );
    const plants = Array.from(
      { length: plantCount },
      (_plant, index) =>
        html`<circle
          cx="${offset + index * plantGap}"
          cy="${y}"
          r="3.5"
          fill="${lightColors.primary}"
        />`,
    );
    return html`<path
        d="M0 ${y}H${GRID.width}"
        stroke="${lightColors.border}"
      />${plants}`;
  });
  const plantDimension = `M0 -11H${plantGap}m0 ${-TICK_LENGTH}v${2 * TICK_LENGTH}m${-plantGap} 0v${-2 * TICK_LENGTH}`;
  const rowDimension = `M-11 0V${rowGap}m${-TICK_LENGTH} 0h${2 * TICK_LENGTH}m0 ${-rowGap}h${-2 * TICK_LENGTH}`;

  return html`<svg
    width="204"
    height="100"
    font-size="10"
    fill="${lightColors.ink}"
  >
    <g transform="translate(${GRID.left} ${GRID.top})">
      ${rows}
      <path
        d="${plantDimension}${rowDimension}"
        fill="none"
        stroke="${lightColors.ink}"
      />
      <text x="${plantGap / 2}" y="-17" text-anchor="middle">
        ${format.quantity(spacingPlantM, 'm')}
      </text>
      <text x="-17" y="${rowGap / 2 + 3}" text-anchor="end">
        ${format.quantity(spacingRowM, 'm')}
      </text>
    </g>
  </svg>`;
}
