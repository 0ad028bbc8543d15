import type { LandUseUnit } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme';
import { OverflowMenu, type SheetAction } from '../ActionSheet';
import { LandUseContractLink } from '../Contracts';
import { FieldError, NumberField } from '../Form';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { showToast } from '../Toast';
import type { LandUseRow } from './landUseRows';
import { LandUseTypeSheet } from './LandUseTypeSheet';
import { createStyles } from './ParcelPage.styles';
import type { LandUseForm } from './useLandUseForm';

export const UNIT_SYMBOLS: Record<LandUseUnit, string> = { ha: 'ha', pct: '%' };

const AMOUNT_FIELD_WIDTH = 108;

interface LandUseItemProps {
  form: LandUseForm;
  row: LandUseRow;
  index: number;
  color: string;
  isReadOnly: boolean;
  /** A signed contract fixes the row. */
  isLocked: boolean;
}

export function LandUseItem({
  form,
  row,
  index,
  color,
  isReadOnly,
  isLocked,
}: LandUseItemProps): ReactElement {
  const { t } = useTranslation(['parcels', 'terms', 'common', 'errors']);
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const checkPermission = usePermissionGuard();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const { errors } = useFormState({ control: form.control });
  const amountError = errors.rows?.[index]?.amount?.message;
  const storedRow = form.storedRows.find(({ id }) => id === row.id);
  const typeName = t(`terms:landUseType.${row.useType}`);

  const actions: SheetAction[] = [
    {
      label: t('landUse.changeType'),
      icon: 'swap-horizontal-outline',
      onPress: () => {
        setIsChoosingType(!storedRow || checkPermission(['parcel'], 'u'));
      },
    },
    {
      label: t('common:remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => {
        if (!storedRow || checkPermission(['parcel'], 'd'))
          form.removeRow(index);
      },
    },
  ];

  return (
    <View style={styles.landUseRow}>
      <View style={styles.landUseTexts}>
        <View style={styles.titleLine}>
          <View style={[styles.legend, { backgroundColor: color }]} />
          <Text variant="bodyStrong" style={styles.title}>
            {typeName}
          </Text>
        </View>
        {storedRow ? (
          <LandUseContractLink landUse={storedRow} />
        ) : (
          <Text variant="caption" color="textMuted">
            {t('landUse.unsaved')}
          </Text>
        )}
      </View>
      <View style={styles.landUseControls}>
        <View
          style={[styles.amount, { width: AMOUNT_FIELD_WIDTH * fontScale }]}
        >
          <NumberField
            control={form.control}
            name={`rows.${index}.amount`}
            label={t('landUse.amountOf', { typeName })}
            isLabelHidden
            isErrorHidden
            unit={UNIT_SYMBOLS[row.unit]}
            isInvalid={form.violation !== null && form.isRowEdited(row)}
            isDisabled={isLocked || (isReadOnly && storedRow !== undefined)}
          />
        </View>
        {isLocked ? (
          <IconButton
            variant="plain"
            icon="lock-closed"
            color="textMuted"
            label={t('landUse.locked', { typeName })}
            onPress={() => {
              showToast({ message: t('errors:LAND_USE_LOCKED') });
            }}
          />
        ) : (
          <OverflowMenu
            variant="plain"
            title={typeName}
            accessibilityLabel={t('landUse.actionsFor', { typeName })}
            actions={actions}
          />
        )}
      </View>
      {amountError ? (
        <View style={styles.amountError}>
          <FieldError message={amountError} />
        </View>
      ) : null}
      <LandUseTypeSheet
        isOpen={isChoosingType}
        title={t('landUse.changeType')}
        selectedType={row.useType}
        onSelect={(useType) => {
          form.changeType(index, useType);
        }}
        onClose={() => {
          setIsChoosingType(false);
        }}
      />
    </View>
  );
}
