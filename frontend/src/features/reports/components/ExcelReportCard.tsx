import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, ListRow, OptionList } from '../../../components';
import { useWorkspace } from '../../../store';
import {
  REPORT_SCOPES,
  type ReportRequestState,
} from '../hooks/useReportRequest';

export function ExcelReportCard({
  request,
}: {
  request: ReportRequestState;
}): ReactElement {
  const { t } = useTranslation('reports');
  const workspace = useWorkspace();

  return (
    <Card label={t('excel.label')}>
      <ListRow
        icon="mci:table-large"
        title={t('excel.title')}
        subtitle={t('excel.description')}
      />
      <Divider />
      <View role="radiogroup" aria-label={t('excel.scopeLabel')}>
        <OptionList
          options={REPORT_SCOPES.map((scope) => ({
            value: scope,
            label: t(`excel.scope.${scope}`),
            description: workspace[scope]?.name,
          }))}
          selectedValues={[request.scope]}
          onSelect={request.selectScope}
        />
      </View>
    </Card>
  );
}
