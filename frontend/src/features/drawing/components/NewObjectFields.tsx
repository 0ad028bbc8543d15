import {
  GEOMETRY_KINDS_BY_TYPE,
  OBJECT_TYPES,
  OTHER_AREA_KINDS,
  type GeometryKind,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, SwitchField, TextField } from '../../../components';
import { usePermissions } from '../../../store';
import { getObjectIcon } from '../../../theme';
import type { SaveFormValues } from '../lib/saveEdits';

interface NewObjectFieldsProps {
  control: Control<SaveFormValues>;
  kind: GeometryKind;
}

export function NewObjectFields({
  control,
  kind,
}: NewObjectFieldsProps): ReactElement {
  const { t } = useTranslation(['drawing', 'terms']);
  const { can } = usePermissions();
  const selectedType = useWatch({ control, name: 'type' });
  const typeOptions = OBJECT_TYPES.filter((type) =>
    GEOMETRY_KINDS_BY_TYPE[type].includes(kind),
  ).map((type) => ({
    value: type,
    label: t(`terms:objectType.${type}`),
    icon: getObjectIcon(type),
    isLocked: !can(type, 'c'),
  }));

  return (
    <>
      <SelectField
        control={control}
        name="type"
        label={t('save.type')}
        options={typeOptions}
        isDisabled={typeOptions.length === 1}
      />
      <TextField
        control={control}
        name="name"
        label={t('save.name')}
        selectTextOnFocus
        returnKeyType="done"
      />
      {selectedType === 'otherArea' && (
        <>
          <SelectField
            control={control}
            name="otherAreaKind"
            label={t('save.kind')}
            options={OTHER_AREA_KINDS.map((value) => ({
              value,
              label: t(`terms:otherAreaKind.${value}`),
            }))}
            isClearable
          />
          <SwitchField
            control={control}
            name="activeForest"
            label={t('save.activeForest')}
            hint={t('save.activeForestHint')}
          />
        </>
      )}
    </>
  );
}
