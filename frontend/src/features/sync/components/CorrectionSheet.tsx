import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  NumberField,
  SelectField,
  Sheet,
  TextField,
  useRunAction,
  useZodForm,
} from '../../../components';
import { useErrorMessage } from '../../../locales';
import { useDatabase, useSyncClient, useWorkspace } from '../../../store';
import { listChangeSetDocuments, type QueueItem } from '../../../sync';
import {
  applyCorrection,
  correctionSchema,
  getCorrectableValues,
  type Correction,
} from '../lib/correction';

interface CorrectionSheetProps {
  item: QueueItem;
  onClose: () => void;
}

export function CorrectionSheet({
  item,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const runAction = useRunAction();
  const database = useDatabase();
  const syncClient = useSyncClient();
  const { organisation } = useWorkspace();
  const values = getCorrectableValues(item);
  const { control, handleSubmit, formState } = useZodForm(
    correctionSchema,
    values,
  );
  const amountUnit =
    item.document?.entity === 'landUse' && item.document.unit === 'ha'
      ? 'ha'
      : '%';
  const regionOptions = organisation.regions
    .filter(({ companyId }) => companyId === item.companyId)
    .map(({ id, name }) => ({ value: id, label: name }));

  async function commitCorrection(correction: Correction): Promise<void> {
    const documents = await database.read((reader) =>
      listChangeSetDocuments(reader, item.id),
    );
    if (correction.regionId)
      await syncClient.downloadRegion(correction.regionId);
    await syncClient.commitChangeSet(
      item.companyId,
      applyCorrection(documents, correction),
      { replacesChangeSetId: item.id },
    );
    onClose();
  }

  const submit = handleSubmit((correction) =>
    runAction(() => commitCorrection(correction), t('rejected.queued')),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      title={t('correction.title')}
      footer={
        <Button
          label={t('correction.submit')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Notice message={getErrorMessage(item.error)} />
      {'name' in values && (
        <TextField control={control} name="name" label={t('field.name')} />
      )}
      {'amount' in values && (
        <NumberField
          control={control}
          name="amount"
          label={t('field.amount')}
          unit={amountUnit}
        />
      )}
      {'share' in values && (
        <NumberField
          control={control}
          name="share"
          label={t('field.share')}
          unit="%"
        />
      )}
      {'regionId' in values && (
        <SelectField
          control={control}
          name="regionId"
          label={t('correction.region')}
          options={regionOptions}
        />
      )}
    </Sheet>
  );
}
