import {
  GEOMETRY_KINDS_BY_TYPE,
  OBJECT_TYPES,
  type GeometryKind,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AttributeField,
  Row,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';
import { usePermissions } from '../../../store';
import { getObjectIcon } from '../../../theme';
import { listEssentialAttributes, type SaveFormValues } from '../lib/saveForm';

export function NewObjectFields({
  kind,
}: {
  kind: GeometryKind;
}): ReactElement {
  const { control } = useFormContext<SaveFormValues>();
  const { t } = useTranslation(['drawing', 'terms']);
  const { can } = usePermissions();
  const selectedType = useWatch({ control, name: 'type' });
  const attributes = listEssentialAttributes(selectedType);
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
      {attributes.length > 0 && (
        <Row minItemWidth={160}>
          {attributes.map((definition) => (
            <AttributeField
              key={`${selectedType}.${definition.key}`}
              definition={definition}
              name={`attrs.${definition.key}`}
            />
          ))}
        </Row>
      )}
      {selectedType === 'otherArea' && (
        <SwitchField
          control={control}
          name="activeForest"
          label={t('save.activeForest')}
          hint={t('save.activeForestHint')}
        />
      )}
    </>
  );
}
