import type {
  ActualCost,
  Contract,
  LandUse,
  PlantingPlan,
  PriceListItem,
  Workflow,
} from '@standbook/domain';
import {
  LONG_TEXT_INPUT,
  TEXT_INPUT,
  type FieldContext,
  type CorrectionInput,
  type FieldRow,
} from './documentField';

const VOLUME_INPUT: CorrectionInput = { kind: 'decimal', unit: 'm³' };

function describeTargets(
  { objectIds }: Workflow,
  { t, getTitle }: FieldContext,
): string {
  const titles = objectIds.flatMap((id) => getTitle(id) ?? []);
  const otherCount = objectIds.length - titles.length;
  return [
    titles.join(', '),
    otherCount > 0 && t('otherObjects', { count: otherCount }),
  ]
    .filter(Boolean)
    .join(' + ');
}

export function listWorkflowRows(
  workflow: Workflow,
  context: FieldContext,
): FieldRow[] {
  const { t, format, getTitle } = context;
  const { dueDate, assigneeId } = workflow;
  return [
    [
      'type',
      t(`terms:workflowType.${workflow.type}`),
      { kind: 'choice', vocabulary: 'workflowType' },
    ],
    [
      'status',
      t(`terms:workflowStatus.${workflow.status}`),
      { kind: 'choice', vocabulary: 'workflowStatus' },
    ],
    ['dueDate', dueDate && format.date(dueDate), { kind: 'date' }],
    ['notes', workflow.notes, LONG_TEXT_INPUT],
    ['assigneeId', assigneeId && getTitle(assigneeId)],
    ['objectIds', describeTargets(workflow, context)],
  ];
}

export function listLandUseRows(
  { useType, amount, unit }: LandUse,
  { t, format }: FieldContext,
): FieldRow[] {
  return [
    [
      'useType',
      t(`terms:landUseType.${useType}`),
      { kind: 'choice', vocabulary: 'landUseType' },
    ],
    [
      'amount',
      unit === 'ha' ? format.hectares(amount) : format.percent(amount),
      { kind: 'decimal', unit: unit === 'ha' ? 'ha' : '%' },
    ],
  ];
}

export function listPriceRows(
  { assortment, pricePerM3, estimatedVolumeM3 }: PriceListItem,
  { format }: FieldContext,
): FieldRow[] {
  return [
    ['assortment', assortment, TEXT_INPUT],
    ['pricePerM3', format.money(pricePerM3), { kind: 'money' }],
    [
      'estimatedVolumeM3',
      estimatedVolumeM3 === null
        ? null
        : format.quantity(estimatedVolumeM3, 'm³'),
      VOLUME_INPUT,
    ],
  ];
}

export function listCostRows(
  cost: ActualCost,
  { format }: FieldContext,
): FieldRow[] {
  return [
    ['date', format.date(cost.date), { kind: 'date' }],
    ['volumeM3', format.quantity(cost.volumeM3, 'm³'), VOLUME_INPUT],
    ['amount', format.money(cost.amount), { kind: 'money' }],
    ['note', cost.note, TEXT_INPUT],
  ];
}

export function listPlantingRows(
  plan: PlantingPlan,
  { t, format }: FieldContext,
): FieldRow[] {
  return [
    [
      'species',
      t(`terms:species.${plan.species}`),
      { kind: 'choice', vocabulary: 'species' },
    ],
    ['share', format.percent(plan.share), { kind: 'decimal', unit: '%' }],
    [
      'netAreaHa',
      plan.netAreaHa === null ? null : format.hectares(plan.netAreaHa),
      { kind: 'decimal', unit: 'ha' },
    ],
    ['pattern', t(`planting:pattern.${plan.pattern}`)],
    [
      'spacing',
      `${format.number(plan.spacingRowM)} × ${format.quantity(plan.spacingPlantM, 'm')}`,
    ],
  ];
}

/** What a contract holds beside its text. Nothing is corrected, because a signature covers it. */
export function listContractRows(
  { status, language, sellerSignature, signature }: Contract,
  { t, format }: FieldContext,
): FieldRow[] {
  const describeSignature = (
    value: { signerName: string; signedAt: string } | null,
  ): string | null =>
    value && `${value.signerName}, ${format.dateTime(value.signedAt)}`;
  return [
    ['status', t(`terms:contractStatus.${status}`)],
    ['language', t(`contracts:form.languages.${language}`)],
    ['sellerSignature', describeSignature(sellerSignature)],
    ['signature', describeSignature(signature)],
  ];
}
