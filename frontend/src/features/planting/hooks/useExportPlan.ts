import type { GeoObject } from '@standbook/domain';
import { useTranslation } from 'react-i18next';

import { usePdfExport } from '../../../components';
import { renderPlantingPlan } from '../lib/renderPlantingPlan';

interface PlanExport {
  pdfExport: ReturnType<typeof usePdfExport>;
  exportPlan: (stand: GeoObject) => Promise<void>;
}

export function useExportPlan(): PlanExport {
  const { t } = useTranslation('planting');
  const pdfExport = usePdfExport();

  return {
    pdfExport,
    exportPlan: (stand) =>
      pdfExport.exportPdf(`${t('title')} ${stand.name}`, (context) =>
        renderPlantingPlan(context, stand),
      ),
  };
}
