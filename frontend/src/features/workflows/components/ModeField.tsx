import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, RadioCard, Row } from '../../../components';
import { useFormat } from '../../../locales';
import type { WorkflowFields, WorkflowFormValues } from '../lib/workflowForm';

interface ModeFieldProps {
  control: Control<WorkflowFormValues, unknown, WorkflowFields>;
  targetCount: number;
}

export function ModeField({
  control,
  targetCount,
}: ModeFieldProps): ReactElement {
  const { t } = useTranslation('workflows');
  const formattedCount = useFormat().number(targetCount);
  const { field } = useController({ control, name: 'mode' });

  return (
    <Field label={t('field.mode')}>
      <Row>
        {(['collective', 'individual'] as const).map((mode) => (
          <RadioCard
            key={mode}
            title={t(`form.${mode}`)}
            description={t(`form.${mode}Description`, { formattedCount })}
            isSelected={field.value === mode}
            onPress={() => field.onChange(mode)}
          />
        ))}
      </Row>
    </Field>
  );
}
