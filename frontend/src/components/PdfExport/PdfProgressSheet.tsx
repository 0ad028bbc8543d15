import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import type { PdfExport } from './usePdfExport';

export function PdfProgressSheet({
  pdfExport: { progress, cancel },
}: {
  pdfExport: PdfExport;
}): ReactElement {
  const { t } = useTranslation(['pdf', 'common']);

  return (
    <Sheet
      isOpen={progress !== null}
      onClose={cancel}
      title={t('progressTitle')}
      subtitle={t('progressMessage')}
      footer={
        <Button label={t('common:cancel')} variant="outline" onPress={cancel} />
      }
    >
      <ProgressBar
        progress={progress ?? 0}
        accessibilityLabel={t('progressTitle')}
      />
    </Sheet>
  );
}
