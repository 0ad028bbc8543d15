import {
  describeContract,
  html,
  type Html,
  type Language,
} from '@standbook/domain';
import { formatUtcTime } from '../../contracts/format-utc-time';
import { describeSignature } from '../../contracts/signature-facts';
import type { LinkState } from '../link-state';
import { renderIcon, type IconName } from './icons';
import { PAGE_TEXTS } from './page-texts';
import { renderSignatureForm } from './render-form';
import { renderFacts, renderSection } from './render-sections';

interface PageOptions {
  token: string;
  language: Language;
  /** The path of `/sign`, which has a prefix if `PUBLIC_URL` has one. */
  basePath: string;
}

interface PageContent {
  title: string;
  body: Html;
}

interface Outcome {
  icon: IconName;
  tone: 'success' | 'warning';
  title: string;
  message: string;
}

function getPdfPath({ basePath, token }: PageOptions): string {
  return `${basePath}/${encodeURIComponent(token)}/contract.pdf`;
}

function renderOpenContract(
  { contract, link }: Extract<LinkState, { kind: 'open' }>,
  options: PageOptions,
): PageContent {
  const { language, basePath } = options;
  const { open: texts, form: formTexts } = PAGE_TEXTS[language];
  const { title, subtitle, sections } = describeContract(contract, language);
  const buyer = { name: contract.parties.buyer.name, email: link.recipient };
  const body = html`<section class="card hero">
      <span class="label">${texts.eyebrow}</span>
      <div>
        <h1>${title}</h1>
        <strong>${subtitle}</strong>
      </div>
      <p>${texts.intro(link.sellerName)}</p>
      <a href="#signature-form">${texts.skipToForm}</a>
      <span class="muted"
        >${texts.validity(formatUtcTime(link.expiresAt, language))}</span
      >
    </section>
    <a class="card file-link" href="${getPdfPath(options)}">
      <span class="tile">${renderIcon('document')}</span>
      <div>
        <strong>${texts.pdfTitle}</strong>
        <span class="muted">${texts.pdfHint}</span>
      </div>
      ${renderIcon('download')}
    </a>
    ${sections.map(renderSection)} ${renderSignatureForm(formTexts, buyer)}
    <script src="${basePath}/assets/signature-pad.js" defer></script>
    <script src="${basePath}/assets/signing.js" type="module"></script>`;
  return { title, body };
}

function renderOutcome(
  { icon, tone, title, message }: Outcome,
  details?: Html,
): PageContent {
  const body = html`<section class="card outcome">
      <span class="tile ${tone}">${renderIcon(icon)}</span>
      <h1>${title}</h1>
      <p>${message}</p>
    </section>
    ${details}`;
  return { title, body };
}

function renderSignedContract(
  { contract, signature, link }: Extract<LinkState, { kind: 'signed' }>,
  options: PageOptions,
): PageContent {
  const { language } = options;
  const texts = PAGE_TEXTS[language].signed;
  const { title, subtitle } = describeContract(contract, language);
  return renderOutcome(
    {
      icon: 'check',
      tone: 'success',
      title: texts.title,
      message: texts.message(link.recipient),
    },
    html`<section class="card">
        <h2 class="label">${title}</h2>
        <strong>${subtitle}</strong>
        ${renderFacts(describeSignature(signature, language))}
        <div class="hash">
          <span class="muted">${texts.hash}</span>
          <code>${signature.hash}</code>
        </div>
      </section>
      <a class="button" href="${getPdfPath(options)}"
        >${renderIcon('download')} ${texts.download}</a
      >`,
  );
}

const CLOSED_LINK_APPEARANCE = {
  alreadySigned: { icon: 'check', tone: 'success' },
  expired: { icon: 'clock', tone: 'warning' },
  withdrawn: { icon: 'undo', tone: 'warning' },
} as const;

function renderContent(state: LinkState, options: PageOptions): PageContent {
  const texts = PAGE_TEXTS[options.language];
  switch (state.kind) {
    case 'open':
      return renderOpenContract(state, options);
    case 'signed':
      return renderSignedContract(state, options);
    case 'alreadySigned':
    case 'expired':
    case 'withdrawn':
      return renderOutcome({
        ...CLOSED_LINK_APPEARANCE[state.kind],
        title: texts[state.kind].title,
        message: texts[state.kind].message(state.link.sellerName),
      });
    case 'unknown':
      return renderOutcome({
        icon: 'question',
        tone: 'warning',
        ...texts.unknown,
      });
  }
}

export function renderSigningPage(
  state: LinkState,
  options: PageOptions,
): string {
  const { language, basePath } = options;
  const otherLanguage = language === 'en' ? 'de' : 'en';
  const { title, body } = renderContent(state, options);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Standbook</title>
        <link rel="icon" href="${basePath}/assets/logo.svg" />
        <link rel="stylesheet" href="${basePath}/assets/signing.css" />
      </head>
      <body>
        <header>
          <img
            src="${basePath}/assets/logo.svg"
            alt=""
            width="36"
            height="36"
          />
          <strong>Standbook</strong>
          <a href="?language=${otherLanguage}" lang="${otherLanguage}"
            >${PAGE_TEXTS[otherLanguage].languageName}</a
          >
        </header>
        <main>${body}</main>
        <footer class="muted centered">${PAGE_TEXTS[language].footer}</footer>
      </body>
    </html>`.markup;
}
