import {
  rgb,
  type PDFFont,
  type PDFImage,
  type PDFPage,
} from '@cantoo/pdf-lib';

export const PAGE_MARGIN = 50;

const LINE_HEIGHT_RATIO = 1.45;
const LABEL_WIDTH = 130;
const BOX_PADDING = 10;
const IMAGE_SIZE = { width: 200, height: 100 };

const COLORS = {
  text: rgb(0.09, 0.21, 0.12),
  muted: rgb(0.32, 0.4, 0.35),
  brand: rgb(0.12, 0.36, 0.23),
  border: rgb(0.85, 0.88, 0.84),
  inset: rgb(0.93, 0.95, 0.92),
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.brand },
  heading: { font: 'bold', size: 11, color: COLORS.text },
  value: { font: 'bold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  code: { font: 'monospace', size: 10, color: COLORS.text },
  muted: { font: 'regular', size: 10, color: COLORS.muted },
} as const;

type TextStyle = keyof typeof TEXT_STYLES;

/** Lays out blocks from the top of one page downwards. */
export class PageWriter {
  private y: number;
  private readonly width: number;

  constructor(
    private readonly page: PDFPage,
    private readonly fonts: Record<'regular' | 'bold' | 'monospace', PDFFont>,
  ) {
    this.y = page.getHeight() - PAGE_MARGIN;
    this.width = page.getWidth() - 2 * PAGE_MARGIN;
  }

  addSpace(height: number): void {
    this.y -= height;
  }

  writeText(text: string, style: TextStyle, indent = 0): void {
    const lines = this.wrapText(text, style, this.width - indent);
    this.drawLines(lines, style, indent);
  }

  writeFact(label: string, value: string): void {
    this.page.drawLine({
      start: { x: PAGE_MARGIN, y: this.y },
      end: { x: PAGE_MARGIN + this.width, y: this.y },
      thickness: 0.6,
      color: COLORS.border,
    });
    this.addSpace(4);
    const rowTop = this.y;
    this.writeText(label, 'muted');
    this.y = rowTop;
    this.writeText(value, 'value', LABEL_WIDTH);
    this.addSpace(5);
  }

  writeBox(paragraphs: string[], style: TextStyle): void {
    const lines = paragraphs.flatMap((text) =>
      this.wrapText(text, style, this.width - 2 * BOX_PADDING),
    );
    const height =
      lines.length * TEXT_STYLES[style].size * LINE_HEIGHT_RATIO +
      2 * BOX_PADDING;
    this.addSpace(5);
    this.page.drawRectangle({
      x: PAGE_MARGIN,
      y: this.y - height,
      width: this.width,
      height,
      color: COLORS.inset,
    });
    this.addSpace(BOX_PADDING);
    this.drawLines(lines, style, BOX_PADDING);
    this.addSpace(BOX_PADDING + 12);
  }

  drawImage(image: PDFImage): void {
    const size = image.scaleToFit(IMAGE_SIZE.width, IMAGE_SIZE.height);
    this.addSpace(size.height);
    this.page.drawImage(image, {
      x: PAGE_MARGIN + LABEL_WIDTH,
      y: this.y,
      ...size,
    });
  }

  private drawLines(lines: string[], style: TextStyle, indent: number): void {
    const { font, size, color } = TEXT_STYLES[style];
    for (const line of lines) {
      this.page.drawText(line, {
        x: PAGE_MARGIN + indent,
        y: this.y - size * 1.1,
        font: this.fonts[font],
        size,
        color,
      });
      this.addSpace(size * LINE_HEIGHT_RATIO);
    }
  }

  /** Breaks after spaces and commas, and inside a word only if it fills a line. */
  private wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    const { font, size } = TEXT_STYLES[style];
    const doesFit = (line: string): boolean =>
      this.fonts[font].widthOfTextAtSize(line, size) <= maxWidth;
    const segments = text
      .split(/(?<= |,(?! ))/)
      .flatMap((word) => (doesFit(word) ? [word] : [...word]));
    const lines: string[] = [];
    let currentLine = '';
    for (const segment of segments) {
      if (!doesFit(currentLine + segment)) {
        lines.push(currentLine);
        currentLine = '';
      }
      currentLine += segment;
    }
    return [...lines, currentLine];
  }
}
