const FOREST_GREEN = '#1f5c3a';
const LEAF_GREEN = '#7fc79a';
const PAPER_WHITE = '#f6efe8';

interface AppIcon {
  fileName: string;
  sizePx: number;
  svg: string;
}

/** A three-tiered fir whose trunk ends at (`x`, `y`). */
function drawFir(x: number, y: number, scale: number, color: string): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})"
    d="M0-430 88-300H46L134-180H76L176-56H14V0H-14V-56H-176L-76-180H-134L-46-300H-88Z"
    fill="${color}" stroke="${color}" stroke-width="18" stroke-linejoin="round"/>`;
}

function drawOpenBook(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-300 178Q-130 112 0 204 130 112 300 178" stroke-width="44"/>
    <path d="M-300 252Q-130 186 0 278 130 186 300 252" stroke-width="24"/></g>`;
}

/** Firs that grow from an open book, centred on the origin. */
function drawLogo(scale: number, sideColor: string): string {
  return `<g transform="scale(${scale})">
    ${drawFir(-222, 104, 0.5, sideColor)}${drawFir(222, 104, 0.5, sideColor)}
    ${drawFir(0, 128, 1.02, PAPER_WHITE)}${drawOpenBook(PAPER_WHITE)}</g>`;
}

function drawContourLines(): string {
  const lines = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(
    (scale) => `<path transform="translate(360 -380) scale(${scale})"
      d="M-104 8C-110-56-40-98 22-90 90-82 118-20 96 38 76 92 18 84-22 98-66 112-98 62-104 8Z"
      vector-effect="non-scaling-stroke"/>`,
  );
  return `<g fill="none" stroke="${LEAF_GREEN}" stroke-opacity="0.14" stroke-width="5">${lines.join('')}</g>`;
}

function drawBackgroundLayer(): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" fill="${FOREST_GREEN}"/>${drawContourLines()}`;
}

function createIcon(fileName: string, content: string, sizePx = 1024): AppIcon {
  return {
    fileName,
    sizePx,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`,
  };
}

// Android masks an adaptive icon to a circle of 61 % of its width.
export const APP_ICONS: AppIcon[] = [
  createIcon('icon.png', drawBackgroundLayer() + drawLogo(1.08, LEAF_GREEN)),
  createIcon('adaptive-icon-background.png', drawBackgroundLayer()),
  createIcon('adaptive-icon-foreground.png', drawLogo(0.72, LEAF_GREEN)),
  createIcon('splash-icon.png', drawLogo(1.05, LEAF_GREEN)),
  createIcon('logo.png', drawLogo(1.58, LEAF_GREEN), 288),
];
