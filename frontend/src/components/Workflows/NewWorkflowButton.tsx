import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { useStartWorkflow } from './useStartWorkflow';

interface NewWorkflowButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isDisabled' | 'style'
> {
  targetIds: string[];
  regionId?: string;
}

export function NewWorkflowButton({
  targetIds,
  regionId,
  ...buttonProps
}: NewWorkflowButtonProps): ReactElement {
  const { t } = useTranslation('workflows');
  const startWorkflow = useStartWorkflow();

  return (
    <Button
      {...buttonProps}
      icon="add"
      label={t('new')}
      onPress={() => startWorkflow(targetIds, regionId)}
    />
  );
}
