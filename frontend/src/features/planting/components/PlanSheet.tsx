import {
  countPlants,
  countPlantsPerHectare,
  listVocabularyOptions,
  TERMS,
  type GeoObject,
  type PlantingPlan,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipField,
  FigureTile,
  FormSheet,
  NumberField,
  Row,
  SelectField,
} from '../../../components';
import { useFormat } from '../../../locales';
import { usePlanForm } from '../hooks/usePlanForm';

const NO_FIGURE = '–';

interface PlanSheetProps {
  stand: GeoObject;
  /** Null for a new species. */
  plan: PlantingPlan | null;
  otherPlans: PlantingPlan[];
  onClose: () => void;
}

export function PlanSheet(props: PlanSheetProps): ReactElement {
  const { stand, plan, otherPlans, onClose } = props;
  const { t } = useTranslation(['planting', 'common']);
  const format = useFormat();
  const { control, formState, preview, submit, removePlan } =
    usePlanForm(props);
  const pattern = useWatch({ control, name: 'pattern' });
  const speciesOptions = listVocabularyOptions(
    'species',
    format.language,
  ).filter(({ value }) => !otherPlans.some(({ species }) => species === value));

  return (
    <FormSheet
      onClose={onClose}
      title={
        plan ? TERMS[format.language].species[plan.species] : t('addSpecies')
      }
      formState={formState}
      onSubmit={submit}
      deleteAction={plan && { label: t('common:remove'), onPress: removePlan }}
    >
      <SelectField
        control={control}
        name="species"
        label={t('field.species')}
        options={speciesOptions}
      />
      <Row minItemWidth={120}>
        <NumberField
          control={control}
          name="share"
          label={t('field.share')}
          unit="%"
        />
        <NumberField
          control={control}
          name="netAreaHa"
          label={t('field.netAreaHa')}
          unit="ha"
          placeholder={format.number(stand.areaHa, 2)}
        />
      </Row>
      <ChipField
        control={control}
        name="pattern"
        label={t('field.pattern')}
        options={(['rectangular', 'triangular'] as const).map((value) => ({
          value,
          label: t(`pattern.${value}`),
        }))}
      />
      <Row minItemWidth={120}>
        {pattern === 'rectangular' && (
          <NumberField
            control={control}
            name="spacingRowM"
            label={t('field.spacingRowM')}
            unit="m"
          />
        )}
        <NumberField
          control={control}
          name="spacingPlantM"
          label={t('field.spacingPlantM')}
          unit="m"
        />
      </Row>
      <Row minItemWidth={120}>
        <FigureTile
          label={t('field.density')}
          value={
            preview ? format.number(countPlantsPerHectare(preview)) : NO_FIGURE
          }
        />
        <FigureTile
          label={t('field.plants')}
          value={
            preview
              ? format.number(countPlants(preview, stand.areaHa))
              : NO_FIGURE
          }
        />
      </Row>
    </FormSheet>
  );
}
