import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Screen,
  SyncBanner,
  usePermissionGuard,
} from '../../../components';
import { ExcelReportCard } from '../components/ExcelReportCard';
import { ReportNotice } from '../components/ReportNotice';
import { useReportRequest } from '../hooks/useReportRequest';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const router = useRouter();
  const checkPermission = usePermissionGuard();
  const request = useReportRequest();

  return (
    <Screen
      title={t('title')}
      subtitle={<SyncBanner />}
      leading="menu"
      footer={
        <>
          <ReportNotice isRequested={request.isRequested} />
          <Button
            icon="mail-outline"
            label={t('excel.request')}
            isLoading={request.isSending}
            onPress={request.requestReport}
          />
        </>
      }
    >
      <ExcelReportCard request={request} />
      <Card variant="list" label={t('pdf.label')}>
        <ListRow
          icon="mci:sprout-outline"
          title={t('pdf.plantingPlan')}
          subtitle={t('pdf.plantingPlanDescription')}
          hasChevron
          onPress={() => {
            if (checkPermission(['stand'], 'r')) router.push('/planting-plans');
          }}
        />
      </Card>
    </Screen>
  );
}
