import { TERMS, type GeoObject, type PlantingPlan } from '@standbook/domain';
import { useState } from 'react';
import { useWatch, type Control, type FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../../components';
import { useErrorMessage, useFormat } from '../../../locales';
import { useServices } from '../../../platform';
import { useCommit } from '../../../store';
import { createFieldUpdate, type DocumentEdit } from '../../../sync';
import {
  createPlanSchema,
  getNewPlanValues,
  type PlanFields,
  type PlanFormValues,
} from '../lib/planForm';

interface PlanFormOptions {
  stand: GeoObject;
  plan: PlantingPlan | null;
  otherPlans: PlantingPlan[];
  onClose: () => void;
}

interface PlanForm {
  control: Control<PlanFormValues, unknown, PlanFields>;
  formState: FormState<PlanFormValues>;
  /** The entries, once they are all valid. */
  preview: PlanFields | undefined;
  submit: () => Promise<void>;
  removePlan: () => Promise<void>;
}

export function usePlanForm({
  stand,
  plan,
  otherPlans,
  onClose,
}: PlanFormOptions): PlanForm {
  const { t } = useTranslation(['planting', 'common']);
  const { language } = useFormat();
  const { crypto } = useServices();
  const commit = useCommit();
  const getErrorMessage = useErrorMessage();
  const [original] = useState(plan);
  const schema = createPlanSchema(stand.areaHa);
  const { control, handleSubmit, formState, setError } = useZodForm(
    schema,
    original ?? getNewPlanValues(otherPlans),
  );
  const values = useWatch({ control });

  function toEdit(fields: PlanFields): DocumentEdit {
    return original
      ? createFieldUpdate(original, { ...original, ...fields })
      : {
          ...fields,
          entity: 'plantingPlan',
          id: crypto.createUuid(),
          regionId: stand.regionId,
          standId: stand.id,
        };
  }

  async function savePlan(fields: PlanFields): Promise<void> {
    const result = await commit([toEdit(fields)], {
      successMessage: t('common:saved'),
      handledErrorCodes: ['PLANTING_SHARE_EXCEEDED'],
    });
    if (result.ok) onClose();
    else if (result.error.code === 'PLANTING_SHARE_EXCEEDED') {
      setError('share', { message: getErrorMessage(result.error) });
    }
  }

  async function removePlan(): Promise<void> {
    if (!original) return;
    const result = await commit(
      [
        {
          id: original.id,
          update: (current) => ({ ...current, deleted: true }),
        },
      ],
      {
        successMessage: t('removed', {
          species: TERMS[language].species[original.species],
        }),
        canUndo: true,
      },
    );
    if (result.ok) onClose();
  }

  return {
    control,
    formState,
    preview: schema.safeParse(values).data,
    submit: handleSubmit(savePlan),
    removePlan,
  };
}
