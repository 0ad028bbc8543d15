import { PAGE_MARGINS_POINTS, type PrintFonts } from '../platform/printer';
import { lightColors as colors } from '../theme/colors';

const { top, right, bottom, left } = PAGE_MARGINS_POINTS;

/** Writes each character as a code point escape, so that `text` cannot end the string or the style element. */
function toCssString(text: string): string {
  const escapes = [...text].map(
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  );
  return `"${escapes.join('')}"`;
}

/** Engines without page margin boxes, such as WebKit, omit the footer. */
export function createStylesheet(fonts: PrintFonts, footer: string): string {
  const footerStyle = `font: 500 8pt Manrope, sans-serif; font-variant-ligatures: none; color: ${colors.textMuted};`;
  return `
@font-face { font-family: Manrope; font-weight: 500; src: url(${fonts.medium}); }
@font-face { font-family: Manrope; font-weight: 700; src: url(${fonts.bold}); }
@page {
  size: A4;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-left { content: ${toCssString(footer)}; padding-right: 12pt; ${footerStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${footerStyle} }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 500 9.5pt/1.45 Manrope, sans-serif;
  /* Manrope would join sequences such as "->" in users' text into symbols. */
  font-variant-ligatures: none;
  color: ${colors.ink};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1, h2, h3, th, strong, tfoot { font-weight: 700; }
h1 { font-size: 21pt; line-height: 1.2; }
h2 { margin-bottom: 6pt; font-size: 11.5pt; color: ${colors.primary}; break-after: avoid; }
section { margin-top: 16pt; }
p + p, table + p, .columns + p { margin-top: 5pt; }
tr, figure, .unbroken, .callout, .signatures { break-inside: avoid; page-break-inside: avoid; }
.letterhead { display: flex; justify-content: space-between; gap: 24pt; margin-bottom: 16pt; padding-bottom: 9pt; border-bottom: 1.5pt solid ${colors.primary}; }
.letterhead strong { font-size: 13pt; color: ${colors.primary}; }
.letterhead .muted { flex: none; max-width: 50%; text-align: right; font-size: 8.5pt; }
.subtitle { margin-top: 2pt; font-size: 11pt; }
.muted { color: ${colors.textMuted}; }
.text { white-space: pre-wrap; }
.facts { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 14pt; margin-top: 12pt; padding: 10pt 12pt; border-radius: 8pt; background: ${colors.surfaceInset}; }
.facts dt { font-size: 8pt; color: ${colors.textMuted}; }
.facts dd { font-weight: 700; font-size: 10.5pt; }
.callout { padding: 9pt 12pt; border: 1pt solid ${colors.inputBorder}; border-radius: 8pt; }
.columns, .signatures { display: flex; gap: 18pt; }
.columns > *, .signatures > * { flex: 1; min-width: 0; }
.signatures > * { margin-top: 38pt; padding-top: 3pt; border-top: 0.75pt solid ${colors.ink}; font-size: 8.5pt; color: ${colors.textMuted}; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tfoot { display: table-row-group; break-before: avoid; }
th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${colors.border}; }
th { font-size: 8pt; color: ${colors.textMuted}; border-bottom: 1pt solid ${colors.inputBorder}; overflow-wrap: normal; }
tfoot td { border-top: 1pt solid ${colors.inputBorder}; border-bottom: 0; }
/* A long name in one column must not break the words of another. */
td:not(.numeric) { min-width: 90pt; }
.numeric { width: 1%; text-align: right; white-space: nowrap; }
figure { margin-top: 14pt; }
figcaption { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
figcaption h2 { white-space: nowrap; }
figcaption span { font-size: 8pt; text-align: right; }
.tiles { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt; }
figure > svg { display: block; width: calc(100% - 1pt); border: 0.75pt solid ${colors.ink}; }
.corners { display: flex; justify-content: space-between; font-size: 7pt; color: ${colors.textMuted}; }
.legend { display: flex; flex-wrap: wrap; gap: 2pt 12pt; margin-top: 4pt; font-size: 8pt; }
.legend span { display: flex; align-items: center; gap: 4pt; }
`;
}
