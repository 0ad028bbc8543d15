import { nameSchema, type GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, TextField, useZodForm } from '../Form';
import { useObjectEdit } from './useObjectEdit';

const renameSchema = z.object({ name: nameSchema });

interface RenameSheetProps {
  object: GeoObject;
  onClose: () => void;
}

export function RenameSheet({
  object,
  onClose,
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation(['common', 'objects']);
  const { original, saveObject } = useObjectEdit(object);
  const { control, handleSubmit, formState } = useZodForm(renameSchema, {
    name: original.name,
  });

  const submit = handleSubmit(async ({ name }) => {
    if (await saveObject({ ...original, name })) onClose();
  });

  return (
    <FormSheet
      onClose={onClose}
      title={t('rename')}
      formState={formState}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="name"
        label={t('objects:field.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </FormSheet>
  );
}
