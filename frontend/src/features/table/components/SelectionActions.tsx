import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  NewWorkflowButton,
  Row,
  useAndroidBack,
  useFellingSiteAction,
  useObjectActions,
  useShowOnMap,
} from '../../../components';
import type { ObjectStatus } from '../../../database';

type BulkAction = keyof ReturnType<typeof useObjectActions>;

interface SelectionActionsProps {
  ids: string[];
  status: ObjectStatus;
  onDone: () => void;
}

export function SelectionActions({
  ids,
  status,
  onDone,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation(['table', 'common', 'objects']);
  const actions = useObjectActions();
  const showOnMap = useShowOnMap();
  const fellingSiteAction = useFellingSiteAction(ids);
  const [runningAction, setRunningAction] = useState<BulkAction | null>(null);
  const isDisabled = ids.length === 0 || runningAction !== null;
  useAndroidBack(onDone);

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
      label={t('common:delete')}
      isDisabled={isDisabled}
      isLoading={runningAction === 'deleteObjects'}
      onPress={() => runOnSelection('deleteObjects')}
    />
  );

  if (status !== 'active') {
    return (
      <Row>
        {status === 'archived' && deleteButton}
        <Button
          icon="arrow-undo-outline"
          label={t('common:restore')}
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
      <Row>
        <Button
          variant="outline"
          icon="archive-outline"
          label={t('objects:action.archive')}
          isDisabled={isDisabled}
          isLoading={runningAction === 'archiveObjects'}
          onPress={() => runOnSelection('archiveObjects')}
        />
        {deleteButton}
      </Row>
      <Row>
        <Button
          variant="outline"
          icon="map-outline"
          label={t('selection.showOnMap')}
          isDisabled={isDisabled}
          onPress={() => {
            onDone();
            return showOnMap(ids);
          }}
        />
        <NewWorkflowButton targetIds={ids} isDisabled={isDisabled} />
      </Row>
    </>
  );
}
