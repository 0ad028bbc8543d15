import {
  countPlants,
  countPlantsPerHectare,
  countTotalPlants,
  getNetAreaHa,
  roundUpToBundles,
  sortByShare,
  sumDecimals,
  TERMS,
  type GeoObject,
  type PlantingPlan,
} from '@standbook/domain';

import { describeSpacing } from '../../../components/PlantingPlan/describeSpacing';
import { getDocument, listDocuments } from '../../../database';
import { getToday } from '../../../locales';
import {
  html,
  renderDocument,
  renderFacts,
  renderMapPlate,
  renderSection,
  renderTable,
  type Html,
  type PdfContext,
} from '../../../pdf';
import { renderSpacingDiagram } from './renderSpacingDiagram';

const BUNDLE_SIZE = 25;
const PLATE_HEIGHT = 300;

function renderSpeciesTable(
  { i18n, format }: PdfContext,
  stand: GeoObject,
  plans: PlantingPlan[],
): Html {
  const t = i18n.getFixedT(null, 'planting');
  const countOrder = (plan: PlantingPlan): number =>
    roundUpToBundles(countPlants(plan, stand.areaHa), BUNDLE_SIZE);
  const numericFields = [
    'share',
    'netAreaHa',
    'spacing',
    'density',
    'plants',
    'order',
  ] as const;
  const table = renderTable({
    columns: [
      { label: t('field.species') },
      ...numericFields.map((field) => ({
        label: t(`field.${field}`),
        isNumeric: true,
      })),
    ],
    rows: plans.map((plan) => [
      html`<strong>${TERMS[format.language].species[plan.species]}</strong>`,
      format.percent(plan.share),
      format.hectares(getNetAreaHa(plan, stand.areaHa)),
      describeSpacing(plan, t, format),
      format.number(countPlantsPerHectare(plan)),
      format.number(countPlants(plan, stand.areaHa)),
      format.number(countOrder(plan)),
    ]),
    totals: [
      t('field.total'),
      format.percent(sumDecimals(plans.map(({ share }) => share))),
      null,
      null,
      null,
      format.number(countTotalPlants(plans, stand.areaHa)),
      format.number(plans.reduce((sum, plan) => sum + countOrder(plan), 0)),
    ],
  });
  return html`<section>
    ${table}
    <p class="muted">${t('pdf.bundleNote', { bundleSize: BUNDLE_SIZE })}</p>
  </section>`;
}

function renderDiagrams({ format }: PdfContext, plans: PlantingPlan[]): Html {
  const diagrams = plans.map(
    (plan) =>
      html`<div class="unbroken">
        <div>
          <strong>${TERMS[format.language].species[plan.species]}</strong>
        </div>
        ${renderSpacingDiagram(format, plan)}
      </div>`,
  );
  return html`<div class="tiles">${diagrams}</div>`;
}

export async function renderPlantingPlan(
  context: PdfContext,
  stand: GeoObject,
): Promise<string> {
  const { database, format } = context;
  const t = context.i18n.getFixedT(null, 'planting');
  const region = await database.read((reader) =>
    getDocument(reader, 'region', stand.regionId),
  );
  const plans = sortByShare(
    await database.read((reader) =>
      listDocuments(reader, 'plantingPlan', { ownerIds: [stand.id] }),
    ),
  );

  return renderDocument(context, {
    title: `${t('title')}: ${stand.name}`,
    body: [
      renderFacts([
        { label: t('pdf.region'), value: region?.name ?? '' },
        {
          label: t('field.standArea'),
          value: format.area(stand.areaHa, stand.areaM2),
        },
        { label: t('pdf.issuedOn'), value: format.date(getToday()) },
      ]),
      renderSpeciesTable(context, stand, plans),
      renderSection(t('field.spacing'), renderDiagrams(context, plans)),
      await renderMapPlate(context, {
        heading: t('pdf.plate'),
        targets: [stand],
        targetLabel: t('pdf.plantingArea'),
        height: PLATE_HEIGHT,
      }),
    ],
  });
}
