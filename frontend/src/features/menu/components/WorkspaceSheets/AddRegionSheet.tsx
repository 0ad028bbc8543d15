import { nameSchema, type Operation } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, TextField, useZodForm } from '../../../../components';
import { useServices } from '../../../../platform';
import { useCommit } from '../../../../store';
import type { WorkspaceSheetProps } from './sheetProps';

const regionFormSchema = z.object({ name: nameSchema });

export function AddRegionSheet({
  operation,
  onClose,
  onSelect,
}: WorkspaceSheetProps & { operation: Operation }): ReactElement {
  const { t } = useTranslation('menu');
  const { crypto } = useServices();
  const commit = useCommit();
  const { control, handleSubmit, formState } = useZodForm(regionFormSchema, {
    name: '',
  });

  const submit = handleSubmit(async ({ name }) => {
    const regionId = crypto.createUuid();
    const { ok } = await commit(
      [{ entity: 'region', id: regionId, operationId: operation.id, name }],
      { successMessage: t('added', { name }) },
    );
    if (ok) onSelect({ regionId });
  });

  return (
    <FormSheet
      onClose={onClose}
      formState={formState}
      title={t('region.add')}
      subtitle={operation.name}
      onSubmit={submit}
      submitLabel={t('region.add')}
    >
      <TextField
        control={control}
        name="name"
        label={t('region.name')}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
