import type { DocumentContent } from '@standbook/domain';
import type { TFunction } from 'i18next';

export type SyncTranslator = TFunction<
  ['sync', 'terms', 'common', 'members', 'planting', 'contracts']
>;

export function getKindLabel(
  content: DocumentContent,
  t: SyncTranslator,
): string {
  return content.entity === 'geoObject'
    ? t(`terms:objectType.${content.type}`)
    : t(`entity.${content.entity}`);
}

/** Returns the name under which the user knows `content`. */
export function getDocumentTitle(
  content: DocumentContent,
  t: SyncTranslator,
): string {
  switch (content.entity) {
    case 'workflow':
      return t(`terms:workflowType.${content.type}`);
    case 'landUse':
      return t(`terms:landUseType.${content.useType}`);
    case 'plantingPlan':
      return t(`terms:species.${content.species}`);
    case 'priceListItem':
      return content.assortment;
    case 'contract':
      return content.parties.buyer.name;
    case 'role':
      return content.builtinKey
        ? t(`terms:builtinRole.${content.builtinKey}`)
        : content.name;
    case 'member':
      return content.name || (content.email ?? getKindLabel(content, t));
    case 'wmsLayer':
      return content.title;
    default:
      return ('name' in content && content.name) || getKindLabel(content, t);
  }
}
