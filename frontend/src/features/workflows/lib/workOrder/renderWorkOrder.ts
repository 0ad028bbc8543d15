import type { Workflow } from '@standbook/domain';

import { getToday, toCountOptions } from '../../../../locales';
import {
  renderDocument,
  renderFacts,
  renderParagraph,
  renderSection,
  renderSignatureLines,
  type Html,
  type PdfContext,
} from '../../../../pdf';
import { loadWorkSite, type WorkSite } from './loadWorkSite';
import { renderPlates } from './plates';
import {
  renderDamageTable,
  renderProtectedTable,
  renderRescueCallout,
  renderTargetTable,
} from './sections';
import { rankRescuePoints } from './siteQueries';

function renderWorkflowFacts(
  { i18n, format }: PdfContext,
  workflow: Workflow,
  site: WorkSite,
  assigneeName: string,
): Html {
  const t = i18n.getFixedT(null, ['workflows', 'terms']);
  const { areaHa } = site.targets;
  const extent = [
    t('objectCount', toCountOptions(format, workflow.objectIds.length)),
    areaHa > 0 && format.hectares(areaHa),
  ];
  return renderFacts([
    { label: t('order.region'), value: site.regionName },
    { label: t('order.extent'), value: extent.filter(Boolean).join(' · ') },
    { label: t('field.assignee'), value: assigneeName },
    {
      label: t('field.dueDate'),
      value: workflow.dueDate ? format.date(workflow.dueDate) : t('noDueDate'),
    },
    {
      label: t('field.status'),
      value: t(`terms:workflowStatus.${workflow.status}`),
    },
    { label: t('order.issuedOn'), value: format.date(getToday()) },
  ]);
}

/** Returns the HTML of the work order that a contractor takes into the forest. */
export async function renderWorkOrder(
  context: PdfContext,
  workflow: Workflow,
  assigneeName: string,
): Promise<string> {
  const t = context.i18n.getFixedT(null, ['workflows', 'terms']);
  const site = await context.database.read((reader) =>
    loadWorkSite(reader, context.scope, workflow),
  );
  const targets = site.targets.objects;
  const hasTargets = targets.length > 0;

  return renderDocument(context, {
    title: `${t('order.title')}: ${t(`terms:workflowType.${workflow.type}`)}`,
    body: [
      renderWorkflowFacts(context, workflow, site, assigneeName),
      workflow.notes.trim() !== '' &&
        renderSection(t('order.task'), renderParagraph(workflow.notes)),
      renderRescueCallout(
        context,
        hasTargets ? rankRescuePoints(site.rescueMarkers, targets) : [],
      ),
      renderTargetTable(context, site),
      site.damagedTimber.length > 0 &&
        renderDamageTable(context, site.damagedTimber),
      hasTargets && renderProtectedTable(context, site.protectedObjects),
      renderSignatureLines([t('order.briefing'), t('order.acceptance')]),
      hasTargets && (await renderPlates(context, site)),
    ],
  });
}
