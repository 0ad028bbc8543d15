import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RestrictionPreview, SwitchField } from '../../../components';

interface ActiveForestFieldProps {
  control: Control;
  area: GeoObject;
}

export function ActiveForestField({
  control,
  area,
}: ActiveForestFieldProps): ReactElement {
  const { t } = useTranslation('objects');
  const isActiveForest: unknown = useWatch({ control, name: 'activeForest' });
  const kind: unknown = useWatch({ control, name: 'kind' });

  return (
    <>
      <SwitchField
        control={control}
        name="activeForest"
        label={t('field.activeForest')}
        hint={t('form.activeForestHint')}
      />
      {isActiveForest === false && (
        <RestrictionPreview area={area} isRoad={kind === 'forestRoad'} />
      )}
    </>
  );
}
