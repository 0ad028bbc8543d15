import {
  isAllowedWhenRestricted,
  WORKFLOW_TYPES,
  type WorkflowType,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChipField } from '../../../components';
import { useStyles } from '../../../theme';
import type { WorkflowFields, WorkflowFormValues } from '../lib/workflowForm';
import { createStyles } from './TypeField.styles';

const COLLAPSED_TYPE_COUNT = 6;
const TYPES_ALLOWED_FIRST = [
  ...WORKFLOW_TYPES.filter(isAllowedWhenRestricted),
  ...WORKFLOW_TYPES.filter((type) => !isAllowedWhenRestricted(type)),
];

interface TypeFieldProps {
  control: Control<WorkflowFormValues, unknown, WorkflowFields>;
  isRestricted: boolean;
  /** The stored type, which stays valid while the targets are unchanged. */
  keptType: WorkflowType | null;
}

export function TypeField({
  control,
  isRestricted,
  keptType,
}: TypeFieldProps): ReactElement {
  const { t } = useTranslation(['workflows', 'terms']);
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedType = useWatch({ control, name: 'type' });
  const options = (isRestricted ? TYPES_ALLOWED_FIRST : WORKFLOW_TYPES)
    .filter(
      (type, index) =>
        isExpanded || index < COLLAPSED_TYPE_COUNT || type === selectedType,
    )
    .map((type) => ({
      value: type,
      label: t(`terms:workflowType.${type}`),
      isLocked:
        isRestricted && !isAllowedWhenRestricted(type) && type !== keptType,
    }));

  return (
    <View style={styles.field}>
      <ChipField
        control={control}
        name="type"
        label={t('field.type')}
        options={options}
      />
      {!isExpanded && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('form.moreTypes')}
          onPress={() => setIsExpanded(true)}
          style={styles.moreButton}
        />
      )}
    </View>
  );
}
