import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  /** Defaults to "Save". */
  submitLabel?: string;
  onSubmit: () => unknown;
  /** A destructive button beside the submit button. */
  deleteAction?: { label: string; onPress: () => unknown } | null;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before it discards input. Mount it to open it. */
export function FormSheet({
  formState,
  submitLabel,
  onSubmit,
  deleteAction,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      isOpen
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Row>
          {deleteAction && (
            <Button variant="danger" icon="trash-outline" {...deleteAction} />
          )}
          <Button
            label={submitLabel ?? t('save')}
            isLoading={formState.isSubmitting}
            onPress={onSubmit}
          />
        </Row>
      }
    />
  );
}
