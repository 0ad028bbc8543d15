import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Field, toggleValue } from '../../../components';
import type { Targets } from '../hooks/useTargets';
import type { WorkflowFields, WorkflowFormValues } from '../lib/workflowForm';
import { TargetPickerSheet } from './TargetPickerSheet';
import { TargetsCard } from './TargetsCard';

interface TargetsFieldProps {
  control: Control<WorkflowFormValues, unknown, WorkflowFields>;
  regionId: string;
  targets: Targets;
}

export function TargetsField({
  control,
  regionId,
  targets,
}: TargetsFieldProps): ReactElement {
  const { t } = useTranslation('workflows');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'objectIds' });
  const toggleTarget = (objectId: string): void =>
    field.onChange(toggleValue(field.value, objectId));

  return (
    <Field
      label={t('field.targets')}
      isLabelHidden
      error={fieldState.error?.message}
    >
      <TargetsCard
        targets={targets}
        onRemove={toggleTarget}
        action={
          <Button
            variant="text"
            icon="add"
            label={t('form.addTargets')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <TargetPickerSheet
          regionId={regionId}
          selectedIds={field.value}
          onToggle={toggleTarget}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
