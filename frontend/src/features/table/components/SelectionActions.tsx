import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  NewWorkflowButton,
  Row,
  useAndroidBack,
  useFellingSiteAction,
  useObjectActions,
} from '../../../components';
import type { ObjectStatus } from '../../../database';

type BulkAction = 'deleteObjects' | 'restoreObjects';

export interface SelectionProps {
  ids: string[];
  status: ObjectStatus;
  onDone: () => void;
}

export function SelectionActions({
  ids,
  status,
  onDone,
}: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const actions = useObjectActions();
  const fellingSiteAction = useFellingSiteAction(ids);
  const [runningAction, setRunningAction] = useState<BulkAction | null>(null);
  const isDisabled = ids.length === 0 || runningAction !== null;
  useAndroidBack(onDone, useIsFocused());

  async function runOnSelection(action: BulkAction): Promise<void> {
    setRunningAction(action);
    const isSaved = await actions[action](ids);
    setRunningAction(null);
    if (isSaved) onDone();
  }

  const deleteButton = (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('delete')}
      isDisabled={isDisabled}
      isLoading={runningAction === 'deleteObjects'}
      onPress={() => runOnSelection('deleteObjects')}
    />
  );

  if (status !== 'active') {
    return (
      <Row fitsContent>
        {status === 'archived' && deleteButton}
        <Button
          icon="arrow-undo-outline"
          label={t('restore')}
          isDisabled={isDisabled}
          isLoading={runningAction === 'restoreObjects'}
          onPress={() => runOnSelection('restoreObjects')}
        />
      </Row>
    );
  }
  return (
    <>
      {fellingSiteAction && <Button variant="outline" {...fellingSiteAction} />}
      <Row fitsContent>
        {deleteButton}
        <NewWorkflowButton targetIds={ids} isDisabled={isDisabled} />
      </Row>
    </>
  );
}
