import {
  nameSchema,
  type Company,
  type Operation,
  type Region,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Row,
  TextField,
  useAndroidBack,
  useZodForm,
} from '../../../../components';
import { useCommit } from '../../../../store';
import { createFieldUpdate } from '../../../../sync';
import { useStyles } from '../../../../theme';
import { createStyles } from './WorkspaceCard.styles';

const renameSchema = z.object({ name: nameSchema });

interface RenameFormProps {
  item: Company | Operation | Region;
  onClose: () => void;
}

export function RenameForm({ item, onClose }: RenameFormProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const styles = useStyles(createStyles);
  const commit = useCommit();
  const { control, handleSubmit, formState } = useZodForm(renameSchema, {
    name: item.name,
  });
  useAndroidBack(onClose);

  const submit = handleSubmit(async ({ name }) => {
    const isSaved =
      name === item.name ||
      (await commit([createFieldUpdate(item, { ...item, name })])).ok;
    if (isSaved) onClose();
  });

  return (
    <View style={styles.form}>
      <TextField
        control={control}
        name="name"
        label={t(`${item.entity}.name`)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Row minItemWidth={100}>
        <Button
          variant="outline"
          label={t('common:cancel')}
          onPress={onClose}
        />
        <Button
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      </Row>
    </View>
  );
}
