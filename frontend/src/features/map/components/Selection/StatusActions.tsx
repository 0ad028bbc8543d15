import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, useObjectActions } from '../../../../components';
import type { MapSelection } from '../../hooks/useMapSelection';

export function StatusActions({
  selection,
}: {
  selection: MapSelection;
}): ReactElement {
  const { t } = useTranslation(['common', 'objects']);
  const { archiveObjects, deleteObjects, restoreObjects } = useObjectActions();
  const { ids, totals } = selection;
  const isArchived = totals !== null && totals.archivedCount === totals.count;

  async function applyAction(
    action: (ids: string[]) => Promise<boolean>,
  ): Promise<void> {
    if (await action(ids)) selection.clear();
  }

  return (
    <Row>
      <Button
        variant="outline"
        icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
        label={t(isArchived ? 'restore' : 'objects:action.archive')}
        isDisabled={!totals}
        onPress={() =>
          applyAction(isArchived ? restoreObjects : archiveObjects)
        }
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('delete')}
        isDisabled={!totals}
        onPress={() => applyAction(deleteObjects)}
      />
    </Row>
  );
}
