import {
  createFormatter,
  describeContract,
  SIGNATURE_VIEW_BOX,
  type Contract,
  type ContractFact,
  type ContractSection,
  type DrawnSignature,
  type ObjectType,
} from '@standbook/domain';
import { getDocument } from '../../../database';
import { createI18n } from '../../../locales';
import {
  html,
  renderDocument,
  renderMapPlate,
  renderParagraph,
  renderSection,
  renderTable,
  type Html,
  type PdfContext,
} from '../../../pdf';
import { lightColors } from '../../../theme/colors';
import { SIGNATURE_STROKE_WIDTH } from './signaturePath';

/** The PDF leaves the company, so its plate omits types such as valuable timber and hides. */
const PLATE_TYPES: ObjectType[] = [
  'stand',
  'subArea',
  'otherArea',
  'parcel',
  'forestTrack',
];

const STYLE: Html = {
  markup: `<style>
.contract-facts { display: grid; grid-template-columns: 1fr 1fr; gap: 6pt 18pt; margin-bottom: 6pt; }
.contract-facts dt, .signer .muted { font-size: 8pt; }
.totals { width: 50%; margin: 4pt 6pt 6pt auto; }
.totals > div { display: flex; justify-content: space-between; padding: 1pt 0; }
.signer svg { display: block; height: 72pt; }
.signer p { padding-top: 3pt; border-top: 0.75pt solid ${lightColors.ink}; }
.draft-notice { margin-top: 10pt; }
.watermark { position: fixed; top: 42%; width: 100%; text-align: center; font-size: 80pt; font-weight: 700; color: ${lightColors.danger}; opacity: 0.1; transform: rotate(-30deg); text-transform: uppercase; }
</style>`,
};

export interface ContractPdfOptions {
  isDraft: boolean;
  buyerSignature?: DrawnSignature;
}

function renderFact({ label, value }: ContractFact): Html {
  const [firstLine, ...otherLines] = value.split('\n');
  return html`<div>
    <dt class="muted">${label}</dt>
    <dd>
      <strong>${firstLine}</strong>
      <div class="text">${otherLines.join('\n')}</div>
    </dd>
  </div>`;
}

function renderContractSection({
  key,
  heading,
  table,
  facts,
  paragraphs,
}: ContractSection): Html {
  const className = key === 'prices' ? 'totals' : 'contract-facts';
  return renderSection(heading, [
    table && renderTable(table),
    facts.length > 0 &&
      html`<dl class="${className} unbroken">${facts.map(renderFact)}</dl>`,
    paragraphs.map(renderParagraph),
  ]);
}

function renderSigner(
  { format }: PdfContext,
  party: string,
  signature: DrawnSignature | null | undefined,
): Html {
  const { width, height } = SIGNATURE_VIEW_BOX;
  return html`<div class="signer">
    <svg viewBox="0 0 ${width} ${height}">
      ${signature && html`<path d="${signature.path}" fill="none" stroke="${lightColors.ink}" stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round" />`}
    </svg>
    <p><strong>${party}</strong></p>
    ${signature && html`<span class="muted">${signature.signerName} · ${format.dateTime(signature.signedAt)}</span>`}
  </div>`;
}

/** Null when the role may not read the felling site or parcel. */
async function renderPlate(
  context: PdfContext,
  { ownerObjectId, kind }: Contract,
): Promise<Html | null> {
  const owner = await context.database.read((reader) =>
    getDocument(reader, 'geoObject', ownerObjectId),
  );
  if (!owner) return null;
  return renderMapPlate(context, {
    heading: context.i18n.t('contracts:pdf.map'),
    targets: [owner],
    targetLabel: context.i18n.t(`contracts:pdf.target.${kind}`),
  });
}

/** The language and letterhead are the contract's own, whatever the app and the company have now. */
function adaptContext(
  context: PdfContext,
  { language, parties }: Contract,
): PdfContext {
  return {
    ...context,
    i18n: createI18n(language),
    format: createFormatter(language),
    company: parties.seller,
    scope: {
      ...context.scope,
      types: context.scope.types.filter((type) => PLATE_TYPES.includes(type)),
    },
  };
}

export async function renderContractPdf(
  appContext: PdfContext,
  contract: Contract,
  { isDraft, buyerSignature }: ContractPdfOptions,
): Promise<string> {
  const context = adaptContext(appContext, contract);
  const t = context.i18n.getFixedT(null, 'contracts');
  const { title, subtitle, partyRoles, sections } = describeContract(contract);
  const { seller, buyer } = contract.parties;
  const signatures = html`<div class="unbroken">
    ${renderSection(
      t('pdf.signatures'),
      html`<div class="columns">
        ${renderSigner(context, `${partyRoles.seller}: ${seller.name}`, isDraft ? null : contract.sellerSignature)}
        ${renderSigner(context, `${partyRoles.buyer}: ${buyer.name}`, buyerSignature)}
      </div>`,
    )}
  </div>`;

  return renderDocument(context, {
    title: isDraft ? t('pdf.draftTitle', { title }) : title,
    subtitle,
    body: [
      STYLE,
      isDraft &&
        html`<div class="watermark" aria-hidden="true">
            ${t('pdf.watermark')}
          </div>
          <p class="callout draft-notice">${t('pdf.draftNotice')}</p>`,
      sections.map(renderContractSection),
      signatures,
      await renderPlate(context, contract),
    ],
  });
}
