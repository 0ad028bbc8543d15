import {
  listAttributeDefinitions,
  TERMS,
  type AttributeDefinition,
  type GeoObject,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AttributeField,
  Button,
  Notice,
  Screen,
  TextField,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useObjectForm } from '../hooks/useObjectForm';
import { ActiveForestField } from './ActiveForestField';

export function ObjectForm({ object }: { object: GeoObject }): ReactElement {
  const { t } = useTranslation(['objects', 'common']);
  const { language } = useFormat();
  const {
    form,
    isSaving,
    submit,
    areSecondaryFieldsShown,
    showSecondaryFields,
  } = useObjectForm(object);
  const { control } = form;
  const definitions = listAttributeDefinitions(object.type);
  const secondaryDefinitions = definitions.filter(
    ({ isSecondary }) => isSecondary,
  );

  function renderField(definition: AttributeDefinition): ReactElement {
    return <AttributeField key={definition.key} definition={definition} />;
  }

  return (
    <Screen
      leading="close"
      title={t('form.title', { name: object.name })}
      subtitle={TERMS[language].objectType[object.type]}
      footer={
        <Button
          icon="checkmark"
          label={t('common:save')}
          isLoading={isSaving}
          onPress={submit}
        />
      }
    >
      {object.deleted && (
        <Notice
          tone="danger"
          icon="trash"
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      )}
      <TextField control={control} name="name" label={t('field.name')} />
      {object.type === 'otherArea' && (
        <ActiveForestField control={control} area={object} />
      )}
      <FormProvider {...form}>
        {definitions.filter(({ isSecondary }) => !isSecondary).map(renderField)}
        {areSecondaryFieldsShown && secondaryDefinitions.map(renderField)}
      </FormProvider>
      {!areSecondaryFieldsShown && secondaryDefinitions.length > 0 && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('form.moreDetails')}
          onPress={showSecondaryFields}
        />
      )}
    </Screen>
  );
}
