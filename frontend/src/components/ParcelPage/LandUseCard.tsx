import {
  canUseHectares,
  findLandUseContract,
  getLandUseCapacity,
  isActiveObject,
  type Parcel,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useFormat } from '../../locales';
import { useDocuments, usePermissions } from '../../store';
import { getSeriesColor, useTheme } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { FieldError } from '../Form';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { KeyValueRow } from '../KeyValueRow';
import { ShareBar } from '../ShareBar';
import { Text } from '../Text';
import { LandUseItem, UNIT_SYMBOLS } from './LandUseItem';
import { hasAmount, type LandUseRow } from './landUseRows';
import type { LandUseForm } from './useLandUseForm';

interface LandUseCardProps {
  parcel: Parcel;
  form: LandUseForm;
}

export function LandUseCard({ parcel, form }: LandUseCardProps): ReactElement {
  const { t } = useTranslation('parcels');
  const theme = useTheme();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { can } = usePermissions();
  const checkPermission = usePermissionGuard();
  const { data: contracts = [] } = useDocuments('contract', {
    ownerIds: [parcel.id],
  });
  const { rows, unit, violation, unassignedAmount } = form;
  const isActive = isActiveObject(parcel);

  function isRowLocked({ id }: LandUseRow): boolean {
    return findLandUseContract(contracts, id)?.status === 'signed';
  }

  function getRowColor(row: LandUseRow, index: number): string {
    return violation && form.isRowEdited(row)
      ? theme.colors.danger
      : getSeriesColor(theme, index);
  }

  const unitSwitch = isActive && (
    <ChipGroup
      accessibilityLabel={t('landUse.unit')}
      value={unit}
      options={(['ha', 'pct'] as const).map((value) => ({
        value,
        label: UNIT_SYMBOLS[value],
        isLocked:
          value !== unit &&
          (rows.some(isRowLocked) ||
            (value === 'ha' && !canUseHectares(parcel))),
      }))}
      onSelect={(nextUnit) => {
        if (checkPermission(['parcel'], 'u')) form.changeUnit(nextUnit);
      }}
    />
  );

  return (
    <Card label={t('landUse.title')} accessory={unitSwitch}>
      <ShareBar
        total={getLandUseCapacity(unit, parcel)}
        segments={rows.map((row, index) => ({
          value: hasAmount(row) ? row.amount : 0,
          color: getRowColor(row, index),
        }))}
      />
      {rows.map((row, index) => (
        <LandUseItem
          key={row.id}
          form={form}
          row={row}
          index={index}
          color={getRowColor(row, index)}
          isReadOnly={!isActive || !can('parcel', 'u')}
          isLocked={isRowLocked(row)}
        />
      ))}
      {rows.length === 0 && <Text color="textMuted">{t('landUse.empty')}</Text>}
      {rows.length > 0 && unassignedAmount > 0 && (
        <KeyValueRow
          label={t('landUse.unassigned')}
          value={
            unit === 'ha'
              ? format.hectares(unassignedAmount)
              : format.percent(unassignedAmount)
          }
          legendColor={theme.colors.border}
        />
      )}
      {violation && <FieldError message={getErrorMessage(violation)} />}
      {form.isDirty && (
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('landUse.discard')}
          onPress={form.discard}
        />
      )}
    </Card>
  );
}
