import { labelSchema, type GeoObjectOf } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../Button';
import { useFieldText } from '../FieldChanges/useFieldText';
import { TextField, useZodForm } from '../Form';
import { useDocumentEdit } from '../hooks/useDocumentEdit';
import { Sheet } from '../Sheet';

const referenceFormSchema = z.object({ eudrReference: labelSchema });

interface EudrReferenceSheetProps {
  site: GeoObjectOf<'fellingSite'>;
  onClose: () => void;
}

export function EudrReferenceSheet({
  site,
  onClose,
}: EudrReferenceSheetProps): ReactElement {
  const { t } = useTranslation(['fellingSites', 'common']);
  const { original, saveDocument } = useDocumentEdit(site, useFieldText());
  const { control, handleSubmit, formState } = useZodForm(referenceFormSchema, {
    eudrReference: original.attrs.eudrReference ?? '',
  });

  const submit = handleSubmit(async ({ eudrReference }) => {
    const attrs = {
      ...original.attrs,
      eudrReference: eudrReference || undefined,
    };
    if (await saveDocument({ ...original, attrs })) onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('eudr.title')}
      subtitle={site.name}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField
        control={control}
        name="eudrReference"
        label={t('eudr.reference')}
        hint={t('eudr.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
