import {
  getLandUseCapacity,
  landUseSchema,
  sumDecimals,
  validateLandUses,
  type LandUse,
  type LandUseType,
  type LandUseUnit,
  type Parcel,
  type Violation,
} from '@standbook/domain';
import { useEffect, useRef, useState } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../platform';
import { useCommit } from '../../store';
import { useZodForm } from '../Form';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import {
  areRowsEqual,
  convertRows,
  hasAmount,
  listLandUseEdits,
  rebaseRows,
  toRows,
  type LandUseRow,
} from './landUseRows';

const formSchema = z.object({
  rows: z.array(
    landUseSchema.pick({ id: true, useType: true, unit: true }).extend({
      amount: z.custom<number | null>().pipe(landUseSchema.shape.amount),
    }),
  ),
});

export interface LandUseForm {
  control: Control<
    { rows: LandUseRow[] },
    unknown,
    z.output<typeof formSchema>
  >;
  rows: LandUseRow[];
  storedRows: LandUse[];
  unit: LandUseUnit;
  /** The amount in `unit` that no row covers; negative when the rows exceed the parcel. */
  unassignedAmount: number;
  violation: Violation | null;
  isDirty: boolean;
  isSaving: boolean;
  isRowEdited: (row: LandUseRow) => boolean;
  addRow: (useType: LandUseType) => void;
  removeRow: (index: number) => void;
  changeType: (index: number, useType: LandUseType) => void;
  changeUnit: (unit: LandUseUnit) => void;
  discard: () => void;
  submit: () => Promise<void>;
}

export function useLandUseForm(
  parcel: Parcel,
  storedRows: LandUse[],
): LandUseForm {
  const { t } = useTranslation('parcels');
  const commit = useCommit();
  const { crypto } = useServices();
  const baseRows = toRows(storedRows);
  const { control, formState, getValues, handleSubmit, reset, setValue } =
    useZodForm(formSchema, { rows: baseRows });
  const { append, remove } = useFieldArray({ control, name: 'rows' });
  const rows = useWatch({ control, name: 'rows' });
  const [unitWithoutRows, setUnitWithoutRows] = useState<LandUseUnit>('pct');
  const unit = rows[0]?.unit ?? unitWithoutRows;
  const filledRows = rows.filter(hasAmount);
  const unassignedAmount = sumDecimals([
    getLandUseCapacity(unit, parcel),
    ...filledRows.map(({ amount }) => -amount),
  ]);
  const isDirty = !areRowsEqual(rows, baseRows);
  useUnsavedChangesGuard(isDirty);

  const previousStoredRows = useRef(storedRows);
  useEffect(() => {
    if (previousStoredRows.current === storedRows) return;
    const previous = toRows(previousStoredRows.current);
    previousStoredRows.current = storedRows;
    reset({
      rows: rebaseRows(getValues('rows'), previous, toRows(storedRows)),
    });
  }, [getValues, reset, storedRows]);

  function changeUnit(nextUnit: LandUseUnit): void {
    // Converting from the stored rows lets the user switch back without a rounding loss.
    const isUnedited = areRowsEqual(rows, convertRows(baseRows, unit, parcel));
    setUnitWithoutRows(nextUnit);
    reset({
      rows: convertRows(isUnedited ? baseRows : rows, nextUnit, parcel),
    });
  }

  function addRow(useType: LandUseType): void {
    const amount = unassignedAmount > 0 ? unassignedAmount : null;
    append(
      { id: crypto.createUuid(), useType, unit, amount },
      { focusName: `rows.${rows.length}.amount` },
    );
  }

  return {
    control,
    rows,
    storedRows,
    unit,
    unassignedAmount,
    violation: validateLandUses(filledRows, parcel),
    isDirty,
    isSaving: formState.isSubmitting,
    isRowEdited: (row) =>
      !areRowsEqual(
        [row],
        baseRows.filter(({ id }) => id === row.id),
      ),
    addRow,
    removeRow: remove,
    changeType: (index, useType) => {
      setValue(`rows.${index}.useType`, useType);
    },
    changeUnit,
    discard: () => {
      reset({ rows: baseRows });
    },
    submit: handleSubmit(async (values) => {
      await commit(listLandUseEdits(values.rows, storedRows, parcel), {
        successMessage: t('landUse.saved'),
        canUndo: true,
      });
    }),
  };
}
