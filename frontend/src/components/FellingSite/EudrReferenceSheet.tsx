import { labelSchema, type GeoObjectOf } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFieldText } from '../FieldChanges/useFieldText';
import { FormSheet, TextField, useZodForm } from '../Form';
import { useDocumentEdit } from '../hooks/useDocumentEdit';

const referenceFormSchema = z.object({ eudrReference: labelSchema });

interface EudrReferenceSheetProps {
  site: GeoObjectOf<'fellingSite'>;
  onClose: () => void;
}

export function EudrReferenceSheet({
  site,
  onClose,
}: EudrReferenceSheetProps): ReactElement {
  const { t } = useTranslation('fellingSites');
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
    <FormSheet
      onClose={onClose}
      title={t('eudr.title')}
      subtitle={site.name}
      formState={formState}
      onSubmit={submit}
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
    </FormSheet>
  );
}
