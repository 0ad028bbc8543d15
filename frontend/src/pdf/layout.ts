import { html, type Html, type HtmlValue } from '@standbook/domain';
import type { PdfContext } from './pdfContext';
import { createStylesheet } from './stylesheet';

interface PdfDocument {
  title: string;
  subtitle?: string;
  body: HtmlValue;
}

/** The complete A4 document for `Printer.printToPdf`. */
export function renderDocument(
  { company, fonts, format }: Pick<PdfContext, 'company' | 'fonts' | 'format'>,
  { title, subtitle, body }: PdfDocument,
): string {
  const stylesheet = createStylesheet(fonts, `${company.name} · ${title}`);
  const style: Html = { markup: `<style>${stylesheet}</style>` };
  return html`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        <header class="letterhead">
          <strong>${company.name}</strong>
          <span class="muted text">${company.address}</span>
        </header>
        <h1>${title}</h1>
        ${subtitle && html`<p class="subtitle muted">${subtitle}</p>`} ${body}
      </body>
    </html>`.markup;
}

export function renderSection(heading: string, content: HtmlValue): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

/** Keeps the line breaks of `text`. */
export function renderParagraph(text: string): Html {
  return html`<p class="text">${text}</p>`;
}

export function renderFacts(facts: { label: string; value: string }[]): Html {
  const entries = facts.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="facts unbroken">${entries}</dl>`;
}

/** One line to sign on for each of `labels`. */
export function renderSignatureLines(labels: string[]): Html {
  const lines = labels.map((label) => html`<div>${label}</div>`);
  return html`<div class="signatures">${lines}</div>`;
}

interface PdfTable {
  columns: { label: string; isNumeric?: boolean }[];
  rows: HtmlValue[][];
  totals?: HtmlValue[];
}

/** The head repeats on each page, and no row is split. */
export function renderTable({ columns, rows, totals }: PdfTable): Html {
  const classNames = columns.map(({ isNumeric }) => isNumeric && 'numeric');
  const renderRow = (cells: HtmlValue[]): Html =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${classNames[index]}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ label }, index) => html`<th class="${classNames[index]}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
    ${
      totals &&
      html`<tfoot>
        ${renderRow(totals)}
      </tfoot>`
    }
  </table>`;
}
