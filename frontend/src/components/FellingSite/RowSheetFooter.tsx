import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row } from '../Row';

interface RowSheetFooterProps {
  isSaving: boolean;
  onSave: () => unknown;
  /** Null for a row that is not saved yet. */
  onDelete: (() => unknown) | null;
}

export function RowSheetFooter({
  isSaving,
  onSave,
  onDelete,
}: RowSheetFooterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row>
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('delete')}
          onPress={onDelete}
        />
      )}
      <Button label={t('save')} isLoading={isSaving} onPress={onSave} />
    </Row>
  );
}
