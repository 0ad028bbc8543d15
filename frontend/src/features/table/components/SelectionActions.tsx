import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Row,
  useAndroidBack,
  useObjectActions,
  useShowOnMap,
} from '../../../components';
import type { ObjectStatus } from '../../../database';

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
  const { archiveObjects, deleteObjects, restoreObjects } = useObjectActions();
  const showOnMap = useShowOnMap();
  const [isBusy, setIsBusy] = useState(false);
  const isDisabled = ids.length === 0 || isBusy;
  useAndroidBack(onDone);

  async function runOnSelection(
    action: (ids: string[]) => Promise<boolean>,
  ): Promise<void> {
    setIsBusy(true);
    const isSaved = await action(ids);
    setIsBusy(false);
    if (isSaved) onDone();
  }

  const deleteButton = (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('common:delete')}
      isDisabled={isDisabled}
      onPress={() => runOnSelection(deleteObjects)}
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
          onPress={() => runOnSelection(restoreObjects)}
        />
      </Row>
    );
  }
  return (
    <>
      <Row>
        <Button
          variant="outline"
          icon="archive-outline"
          label={t('objects:action.archive')}
          isDisabled={isDisabled}
          onPress={() => runOnSelection(archiveObjects)}
        />
        {deleteButton}
      </Row>
      <Button
        icon="map-outline"
        label={t('selection.showOnMap')}
        isDisabled={isDisabled}
        isLoading={isBusy}
        onPress={() => {
          onDone();
          return showOnMap(ids);
        }}
      />
    </>
  );
}
