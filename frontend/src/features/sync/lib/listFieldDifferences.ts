import { listContractChanges, type DocumentContent } from '@standbook/domain';
import type { Formatter } from '../../../locales';
import type { sync } from '../../../locales/en/sync';
import type { SyncTranslator } from './describeDocument';

type FieldName = keyof typeof sync.field;
type FieldTexts = Partial<Record<FieldName, string | null>>;

export interface FieldDifference {
  label: string;
  before: string;
  after: string;
}

function getFieldTexts(
  content: DocumentContent,
  t: SyncTranslator,
  format: Formatter,
): FieldTexts {
  switch (content.entity) {
    case 'company':
      return {
        name: content.name,
        address: content.address,
        paymentTerms: content.paymentTerms,
        bankDetails: content.bankDetails,
        taxNumber: content.taxNumber,
        vatRate:
          content.vatRatePercent === null
            ? null
            : format.percent(content.vatRatePercent),
        conditions: content.conditions,
      };
    case 'workflow':
      return {
        type: t(`terms:workflowType.${content.type}`),
        status: t(`terms:workflowStatus.${content.status}`),
        dueDate: content.dueDate && format.date(content.dueDate),
        objects: format.number(content.objectIds.length),
        notes: content.notes,
      };
    case 'landUse':
      return {
        type: t(`terms:landUseType.${content.useType}`),
        amount:
          content.unit === 'ha'
            ? format.hectares(content.amount)
            : format.percent(content.amount),
      };
    case 'owner':
      return { name: content.name, share: format.percent(content.share) };
    case 'priceListItem':
      return {
        name: content.assortment,
        price: format.money(content.pricePerM3),
        volume:
          content.estimatedVolumeM3 === null
            ? null
            : format.quantity(content.estimatedVolumeM3, 'm³'),
      };
    case 'actualCost':
      return {
        date: format.date(content.date),
        volume: format.quantity(content.volumeM3, 'm³'),
        amount: format.money(content.amount),
        notes: content.note,
      };
    case 'plantingPlan':
      return {
        species: t(`terms:species.${content.species}`),
        share: format.percent(content.share),
        spacing: `${format.number(content.spacingRowM)} × ${format.quantity(content.spacingPlantM, 'm')}`,
      };
    case 'wmsLayer':
      return {
        name: content.layerName,
        address: content.url,
        style: content.style,
        opacity: format.percent(content.opacity),
      };
    case 'contract':
      return { status: t(`terms:contractStatus.${content.status}`) };
    case 'geoObject':
      // The name, geometry and attributes are compared by useFieldChanges.
      return { archived: t(content.archived ? 'common:yes' : 'common:no') };
    default:
      return 'name' in content ? { name: content.name } : {};
  }
}

/** Lists the readable fields in which two versions of one document differ. */
export function listFieldDifferences(
  before: DocumentContent,
  after: DocumentContent,
  t: SyncTranslator,
  format: Formatter,
): FieldDifference[] {
  const readTexts = (content: DocumentContent): FieldTexts => ({
    ...getFieldTexts(content, t, format),
    deleted: t(content.deleted ? 'common:yes' : 'common:no'),
  });
  const beforeTexts = readTexts(before);
  const afterTexts = readTexts(after);

  const contractChanges =
    before.entity === 'contract' && after.entity === 'contract'
      ? listContractChanges(before, after, format.language)
      : [];

  return (Object.keys(beforeTexts) as FieldName[])
    .filter((name) => beforeTexts[name] !== afterTexts[name])
    .map((name) => ({
      label: t(`field.${name}`),
      before: beforeTexts[name] || t('conflict.emptyValue'),
      after: afterTexts[name] || t('conflict.emptyValue'),
    }))
    .concat(contractChanges);
}
