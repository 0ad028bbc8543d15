import type { AnyDocument } from '@standbook/domain';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Divider,
  IconButton,
  Notice,
  SelectField,
  Sheet,
  useRunAction,
  useZodForm,
} from '../../../components';
import { useErrorMessage } from '../../../locales';
import { useSyncClient, useWorkspace } from '../../../store';
import type { QueueItem } from '../../../sync';
import {
  applyCorrection,
  createCorrectionSchema,
  getCorrectionValues,
  isCorrectable,
  needsRegion,
  type Correction,
} from '../lib/correction';
import { DocumentFields } from './DocumentFields/DocumentFields';
import { DocumentRow } from './DocumentRow';

interface RejectedChangeSheetProps {
  item: QueueItem;
  documents: AnyDocument[];
  onClose: () => void;
}

/** Shows each document of a rejected change, and sends it again with the user's corrections. */
export function RejectedChangeSheet({
  item,
  documents,
  onClose,
}: RejectedChangeSheetProps): ReactElement {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  const { organisation } = useWorkspace();
  const schema = useMemo(() => createCorrectionSchema(documents), [documents]);
  const form = useZodForm(schema, getCorrectionValues(item, documents));
  // A change set holds up to 500 documents, so only one shows its fields.
  const [expandedId, setExpandedId] = useState(
    documents.length === 1 ? documents[0]?.id : undefined,
  );
  const canCorrect = isCorrectable(item);
  const regionOptions = organisation.regions
    .filter(({ companyId }) => companyId === item.companyId)
    .map(({ id, name }) => ({ value: id, label: name }));

  async function commitCorrection(correction: Correction): Promise<void> {
    if (correction.regionId)
      await syncClient.downloadRegion(correction.regionId);
    await syncClient.commitChangeSet(
      item.companyId,
      applyCorrection(documents, correction),
      { replacesChangeSetId: item.id },
    );
    onClose();
  }

  const submit = form.handleSubmit(
    (correction) =>
      runAction(() => commitCorrection(correction), t('rejected.queued')),
    (errors) =>
      setExpandedId(Object.keys(errors.documents ?? {})[0] ?? expandedId),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      title={t('correction.title')}
      footer={
        canCorrect && (
          <Button
            label={t('correction.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        )
      }
    >
      <Notice message={getErrorMessage(item.error)} />
      {needsRegion(item) && (
        <SelectField
          control={form.control}
          name="regionId"
          label={t('correction.region')}
          options={regionOptions}
        />
      )}
      <FormProvider {...form}>
        {documents.map((document, index) => {
          const isExpanded = document.id === expandedId;
          const toggleFields = (): void =>
            setExpandedId(isExpanded ? undefined : document.id);
          return (
            <Fragment key={document.id}>
              {index > 0 && <Divider />}
              <DocumentRow
                content={document}
                onPress={toggleFields}
                trailing={
                  <IconButton
                    variant="plain"
                    icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                    color="textMuted"
                    label={t(
                      isExpanded ? 'correction.collapse' : 'correction.expand',
                    )}
                    onPress={toggleFields}
                  />
                }
              />
              {isExpanded && (
                <DocumentFields
                  document={document}
                  formPath={canCorrect ? `documents.${document.id}` : undefined}
                />
              )}
            </Fragment>
          );
        })}
      </FormProvider>
    </Sheet>
  );
}
