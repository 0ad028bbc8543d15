import { getOwnerId, type AnyDocument } from '@standbook/domain';
import {
  listCompanyRows,
  listPermissionFields,
  listWmsLayerRows,
} from './companyFields';
import {
  formatFlag,
  TEXT_INPUT,
  toFields,
  type DocumentField,
  type FieldContext,
  type FieldRow,
} from './documentField';
import { listObjectFields } from './objectFields';
import {
  listContractRows,
  listCostRows,
  listLandUseRows,
  listPlantingRows,
  listPriceRows,
  listWorkflowRows,
} from './workFields';

function listRows(
  document: Exclude<AnyDocument, { entity: 'geoObject' }>,
  context: FieldContext,
): FieldRow[] {
  const { format, getTitle } = context;
  const ownerId = getOwnerId(document);
  const ownerRow: FieldRow = ['ownerId', ownerId && getTitle(ownerId)];

  switch (document.entity) {
    case 'company':
      return listCompanyRows(document, context);
    case 'operation':
    case 'region':
    case 'role':
      return [['name', document.name, TEXT_INPUT], ownerRow];
    case 'member':
      return [['roleId', getTitle(document.roleId)]];
    case 'wmsLayer':
      return listWmsLayerRows(document, context);
    case 'workflow':
      return listWorkflowRows(document, context);
    case 'landUse':
      return [...listLandUseRows(document, context), ownerRow];
    case 'owner':
      return [
        ['name', document.name, TEXT_INPUT],
        [
          'share',
          format.percent(document.share),
          { kind: 'decimal', unit: '%' },
        ],
        ownerRow,
      ];
    case 'priceListItem':
      return [...listPriceRows(document, context), ownerRow];
    case 'actualCost':
      return [...listCostRows(document, context), ownerRow];
    case 'plantingPlan':
      return [...listPlantingRows(document, context), ownerRow];
    case 'contract':
      return listContractRows(document, context);
    case 'photo':
      return [ownerRow];
    case 'licenceEvent':
    case 'conflict':
      return [];
  }
}

/** Lists what a user entered in `document`, apart from a contract's text and a photo's image. */
export function listDocumentFields(
  document: AnyDocument,
  context: FieldContext,
): DocumentField[] {
  return [
    ...(document.entity === 'geoObject'
      ? listObjectFields(document, context)
      : toFields(listRows(document, context), context)),
    ...(document.entity === 'role'
      ? listPermissionFields(document, context)
      : []),
    ...toFields([['deleted', formatFlag(document.deleted, context)]], context),
  ];
}
