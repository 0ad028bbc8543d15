import {
  hasPermission,
  PERMISSION_ACTIONS,
  PERMISSION_SUBJECTS,
  type Company,
  type Role,
  type WmsLayer,
} from '@standbook/domain';
import {
  LONG_TEXT_INPUT,
  TEXT_INPUT,
  type DocumentField,
  type FieldContext,
  type FieldRow,
} from './documentField';

export function listCompanyRows(
  company: Company,
  { format }: FieldContext,
): FieldRow[] {
  const { vatRatePercent } = company;
  return [
    ['name', company.name, TEXT_INPUT],
    ['address', company.address, LONG_TEXT_INPUT],
    ['paymentTerms', company.paymentTerms, LONG_TEXT_INPUT],
    ['bankDetails', company.bankDetails, LONG_TEXT_INPUT],
    ['taxNumber', company.taxNumber, TEXT_INPUT],
    [
      'vatRatePercent',
      vatRatePercent === null ? null : format.percent(vatRatePercent),
      { kind: 'decimal', unit: '%' },
    ],
    ['conditions', company.conditions, LONG_TEXT_INPUT],
  ];
}

export function listWmsLayerRows(
  layer: WmsLayer,
  { t, format }: FieldContext,
): FieldRow[] {
  return [
    ['title', layer.title, TEXT_INPUT],
    ['address', layer.url],
    ['layerName', layer.layerName],
    ['style', layer.style],
    ['opacity', format.percent(layer.opacity)],
    ['visible', t(layer.visible ? 'common:yes' : 'common:no')],
    ['stackIndex', format.number(layer.stackIndex + 1)],
  ];
}

/** One field for each row of the permission matrix. */
export function listPermissionFields(
  role: Role,
  { t }: FieldContext,
): DocumentField[] {
  return PERMISSION_SUBJECTS.map((subject) => ({
    key: `perms.${subject}`,
    label:
      subject === 'workflow' || subject === 'contract'
        ? t(`members:permissions.${subject}`)
        : t(`terms:objectType.${subject}`),
    text:
      PERMISSION_ACTIONS.filter((action) =>
        hasPermission(role, subject, action),
      )
        .map((action) => t(`members:permissions.actions.${action}`))
        .join(' · ') || t('noAccess'),
  }));
}
