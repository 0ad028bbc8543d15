import { WORKFLOW_STATUSES } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateField,
  Notice,
  Row,
  Screen,
  SelectField,
  showToast,
  TextField,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { usePermissions, useRestrictions } from '../../../store';
import { useMemberNames } from '../hooks/useMemberNames';
import type { SaveWorkflow } from '../hooks/useSaveWorkflow';
import { useTargets } from '../hooks/useTargets';
import { createFormSchema, type WorkflowFormValues } from '../lib/workflowForm';
import { ModeField } from './ModeField';
import { RestrictionNotice } from './RestrictionNotice';
import { TargetsField } from './TargetsField';
import { TypeField } from './TypeField';

interface WorkflowFormProps {
  regionId: string;
  isNew: boolean;
  /** Read on the first render only. */
  initialValues: WorkflowFormValues;
  onSave: SaveWorkflow;
}

export function WorkflowForm({
  regionId,
  isNew,
  onSave,
  ...props
}: WorkflowFormProps): ReactElement {
  const { t } = useTranslation(['workflows', 'terms', 'common']);
  const format = useFormat();
  const canPlan = usePermissions().can('workflow', 'c');
  const { listAssigneeOptions } = useMemberNames();
  const [initialValues] = useState(props.initialValues);
  const { control, handleSubmit, formState, setValue } = useZodForm(
    createFormSchema(t),
    initialValues,
  );
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const [objectIds, mode] = useWatch({ control, name: ['objectIds', 'mode'] });
  const targets = useTargets(objectIds);
  const restrictions = useRestrictions(canPlan ? objectIds : null) ?? {};
  const workflowCount =
    mode === 'individual' ? Math.max(objectIds.length, 1) : 1;
  const isStartedWithoutTargets = initialValues.objectIds.length === 0;
  const hasInitialTargets = objectIds.join() === initialValues.objectIds.join();

  const submit = handleSubmit(
    (fields) => onSave(fields, allowLeaving),
    (errors) => {
      // These fields cannot take the focus, so their error may be out of view.
      // An empty list of targets leads the form, where a toast would cover its button.
      if (isStartedWithoutTargets && errors.objectIds) return;
      const message = errors.type?.message ?? errors.objectIds?.message;
      if (message) showToast({ message, tone: 'danger' });
    },
  );
  const targetsField = canPlan && (
    <TargetsField control={control} regionId={regionId} targets={targets} />
  );

  return (
    <Screen
      leading="close"
      title={t(isNew ? 'new' : 'form.editTitle')}
      subtitle={targets.summary}
      footer={
        <Button
          label={
            isNew
              ? t('form.create', toCountOptions(format, workflowCount))
              : t('common:save')
          }
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {!canPlan && <Notice tone="info" message={t('form.limitedRole')} />}
      {isStartedWithoutTargets && targetsField}
      <RestrictionNotice
        objectIds={objectIds}
        restrictions={restrictions}
        onTargetsChange={(ids) =>
          setValue('objectIds', ids, { shouldDirty: true })
        }
      />
      {canPlan && (
        <TypeField
          control={control}
          isRestricted={Object.keys(restrictions).length > 0}
          keptType={!isNew && hasInitialTargets ? initialValues.type : null}
        />
      )}
      {isNew && objectIds.length > 1 && (
        <ModeField control={control} targetCount={objectIds.length} />
      )}
      <Row>
        <SelectField
          control={control}
          name="status"
          label={t('field.status')}
          options={WORKFLOW_STATUSES.map((value) => ({
            value,
            label: t(`terms:workflowStatus.${value}`),
          }))}
        />
        {canPlan && (
          <DateField
            control={control}
            name="dueDate"
            label={t('field.dueDate')}
            isClearable
          />
        )}
      </Row>
      <TextField
        control={control}
        name="notes"
        label={t('field.notes')}
        multiline
      />
      {canPlan && (
        <SelectField
          control={control}
          name="assigneeId"
          label={t('field.assignee')}
          placeholder={t('noAssignee')}
          options={listAssigneeOptions(initialValues.assigneeId)}
          isClearable
        />
      )}
      {!isStartedWithoutTargets && targetsField}
    </Screen>
  );
}
