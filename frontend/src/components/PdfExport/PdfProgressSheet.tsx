import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import type { PdfExport } from './usePdfExport';

export function PdfProgressSheet({
  pdfExport: { progress, cancelExport },
}: {
  pdfExport: PdfExport;
}): ReactElement {
  const { t } = useTranslation(['pdf', 'common']);

  return (
    <Sheet
      isOpen={progress !== null}
      onClose={cancelExport}
      title={t('progressTitle')}
      subtitle={t('progressMessage')}
      footer={
        <Button
          label={t('common:cancel')}
          variant="outline"
          onPress={cancelExport}
        />
      }
    >
      <ProgressBar
        progress={progress ?? 0}
        accessibilityLabel={t('progressTitle')}
      />
    </Sheet>
  );
}
