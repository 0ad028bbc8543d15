import { updateProfileRequestSchema } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  showToast,
  SubmitError,
  TextField,
  useRequestSubmit,
  useZodForm,
} from '../../../components';
import { renameUser, useAppDispatch } from '../../../store';

const formSchema = updateProfileRequestSchema.pick({ name: true }).required();

interface NameSheetProps {
  name: string;
  onClose: () => void;
}

export function NameSheet({ name, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const form = useZodForm(formSchema, { name });

  const submit = useRequestSubmit(form, async (values) => {
    await dispatch(renameUser(values.name));
    showToast({ message: t('common:saved') });
    onClose();
  });

  return (
    <FormSheet
      onClose={onClose}
      formState={form.formState}
      title={t('name.title')}
      onSubmit={submit}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <SubmitError control={form.control} />
    </FormSheet>
  );
}
