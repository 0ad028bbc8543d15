import {
  html,
  type ContractFact,
  type ContractSection,
  type Html,
} from '@standbook/domain';

function renderLines(text: string): Html[] {
  return text
    .split('\n')
    .map((line, index) => html`${index > 0 && html`<br />`}${line}`);
}

export function renderFacts(facts: ContractFact[]): Html {
  return html`<dl class="facts">
    ${facts.map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${renderLines(value)}</dd>
        </div>`,
    )}
  </dl>`;
}

/** Four columns do not fit a phone, so the middle cells go below the first. */
function renderRow([name, ...cells]: string[]): Html {
  return html`<li>
    <div>
      <strong>${name}</strong>
      <span class="muted">${cells.slice(0, -1).join(' · ')}</span>
    </div>
    <strong class="figure">${cells.at(-1)}</strong>
  </li>`;
}

export function renderSection({
  heading,
  table,
  facts,
  paragraphs,
}: ContractSection): Html {
  return html`<section class="card">
    <div class="card-header">
      <h2 class="label">${heading}</h2>
      ${table && html`<span class="muted">${table.columns.at(-1)?.label}</span>`}
    </div>
    ${
      table &&
      html`<ul class="rows">
        ${table.rows.map(renderRow)}
      </ul>`
    }
    ${facts.length > 0 && renderFacts(facts)}
    ${paragraphs.map((text) => html`<p>${renderLines(text)}</p>`)}
  </section>`;
}
