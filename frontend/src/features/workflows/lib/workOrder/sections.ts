import {
  getBoundsCenter,
  sumDecimals,
  TERMS,
  type Calamity,
  type GeoObject,
} from '@standbook/domain';

import {
  describeObject,
  formatKeyFigure,
} from '../../../../components/ObjectRow/objectText';
import { toCountOptions } from '../../../../locales';
import {
  formatPosition,
  html,
  renderParagraph,
  renderSection,
  renderTable,
  type Html,
  type PdfContext,
} from '../../../../pdf';
import type { WorkSite } from './loadWorkSite';
import {
  PROTECTED_TYPES,
  PROTECTION_DISTANCE_M,
  type RescuePoint,
} from './siteQueries';

function describeForPdf(
  { i18n, format }: PdfContext,
  object: GeoObject,
): string {
  return describeObject(object, {
    t: i18n.getFixedT(null, 'objects'),
    format,
    currentYear: new Date().getFullYear(),
  });
}

export function renderRescueCallout(
  context: PdfContext,
  rescuePoints: RescuePoint[],
): Html {
  const t = context.i18n.getFixedT(null, 'workflows', 'order');
  const columns = rescuePoints.slice(0, 2).map(
    ({ marker, position, distanceM }, index) =>
      html`<div>
        <div class="muted">
          ${t(index === 0 ? 'nearestRescuePoint' : 'backupRescuePoint')}
        </div>
        <div><strong>${marker.name}</strong></div>
        <div><strong>${formatPosition(context, position)}</strong></div>
        <div>${marker.attrs.notes}</div>
        <div class="muted">
          ${t('rescueDistance', { distance: context.format.metres(distanceM) })}
        </div>
      </div>`,
  );
  return html`<section class="callout">
    <h2>${t('rescueTitle')}</h2>
    <div class="columns">${columns}</div>
    <p>${t(columns.length > 0 ? 'confirmRescuePoint' : 'noRescuePoint')}</p>
  </section>`;
}

export function renderTargetTable(
  context: PdfContext,
  { targets, plateGroups }: WorkSite,
): Html {
  const { format } = context;
  const t = context.i18n.getFixedT(null, 'workflows');
  const plateNumbers = new Map(
    plateGroups.flatMap((group, index) =>
      group.map(({ id }) => [id, index + 1] as const),
    ),
  );
  const table = renderTable({
    columns: [
      { label: t('order.number'), isNumeric: true },
      { label: t('order.name') },
      { label: t('order.description') },
      { label: t('order.plate'), isNumeric: true },
      { label: t('order.size'), isNumeric: true },
    ],
    rows: targets.objects.map((target, index) => [
      index + 1,
      html`<strong>${target.name}</strong>`,
      describeForPdf(context, target),
      plateNumbers.get(target.id),
      formatKeyFigure(target, format),
    ]),
    totals:
      targets.areaHa > 0
        ? [null, t('order.total'), null, null, format.hectares(targets.areaHa)]
        : undefined,
  });
  return renderSection(t('field.targets'), [
    targets.objects.length > 0 && table,
    targets.hiddenCount > 0 &&
      renderParagraph(
        t('hiddenTargets', toCountOptions(format, targets.hiddenCount)),
      ),
  ]);
}

export function renderDamageTable(
  context: PdfContext,
  calamities: Calamity[],
): Html {
  const { format } = context;
  const t = context.i18n.getFixedT(null, 'workflows', 'order');
  const formatVolume = (volumeM3 = 0): string | false =>
    volumeM3 > 0 && format.quantity(volumeM3, 'm³');
  const totalVolumeM3 = sumDecimals(
    calamities.map(({ attrs }) => attrs.estimatedVolumeM3 ?? 0),
  );
  const table = renderTable({
    columns: [
      { label: t('name') },
      { label: t('description') },
      { label: t('species') },
      { label: t('volume'), isNumeric: true },
    ],
    rows: calamities.map((calamity) => [
      html`<strong>${calamity.name}</strong>`,
      describeForPdf(context, calamity),
      calamity.attrs.species &&
        TERMS[format.language].species[calamity.attrs.species],
      formatVolume(calamity.attrs.estimatedVolumeM3),
    ]),
    totals:
      calamities.length > 1
        ? [t('total'), null, null, formatVolume(totalVolumeM3)]
        : undefined,
  });
  return renderSection(t('damageTitle'), table);
}

export function renderProtectedTable(
  context: PdfContext,
  protectedObjects: GeoObject[],
): Html {
  const t = context.i18n.getFixedT(null, 'workflows', 'order');
  const distance = context.format.metres(PROTECTION_DISTANCE_M);
  const isComplete = PROTECTED_TYPES.every((type) =>
    context.scope.types.includes(type),
  );
  const table = renderTable({
    columns: [
      { label: t('name') },
      { label: t('description') },
      { label: t('coordinates'), isNumeric: true },
    ],
    rows: protectedObjects.map((object) => [
      html`<strong>${object.name}</strong>`,
      [
        describeForPdf(context, object),
        'marking' in object.attrs &&
          object.attrs.marking &&
          ` · ${object.attrs.marking}`,
        object.type === 'habitatTree' &&
          object.attrs.isFallingHazard &&
          html` · <strong>${t('fallingHazard')}</strong>`,
      ],
      formatPosition(context, getBoundsCenter(object.bounds)),
    ]),
  });
  return renderSection(t('protectedTitle'), [
    protectedObjects.length > 0
      ? [table, html`<p class="muted">${t('protectedScope', { distance })}</p>`]
      : isComplete && renderParagraph(t('noProtectedObjects', { distance })),
    !isComplete && renderParagraph(t('protectedIncomplete')),
  ]);
}
