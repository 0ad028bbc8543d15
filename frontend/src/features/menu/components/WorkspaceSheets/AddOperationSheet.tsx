import { nameSchema } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, TextField, useZodForm } from '../../../../components';
import { useServices } from '../../../../platform';
import { useCommit } from '../../../../store';
import type { WorkspaceSheetProps } from './sheetProps';

const operationFormSchema = z.object({
  name: nameSchema,
  regionName: nameSchema,
});

export function AddOperationSheet({
  onClose,
  onSelect,
}: WorkspaceSheetProps): ReactElement {
  const { t } = useTranslation('menu');
  const { crypto } = useServices();
  const commit = useCommit();
  const { control, handleSubmit, setFocus, formState } = useZodForm(
    operationFormSchema,
    { name: '', regionName: '' },
  );

  const submit = handleSubmit(async ({ name, regionName }) => {
    const operationId = crypto.createUuid();
    const regionId = crypto.createUuid();
    const { ok } = await commit(
      [
        { entity: 'operation', id: operationId, name },
        { entity: 'region', id: regionId, operationId, name: regionName },
      ],
      { successMessage: t('added', { name }) },
    );
    if (ok) onSelect({ regionId });
  });

  return (
    <FormSheet
      onClose={onClose}
      formState={formState}
      title={t('operation.add')}
      onSubmit={submit}
      submitLabel={t('operation.add')}
    >
      <TextField
        control={control}
        name="name"
        label={t('operation.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('regionName')}
      />
      <TextField
        control={control}
        name="regionName"
        label={t('operation.firstRegionName')}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
