import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState, Screen, Text } from '../../../components';
import { useWorkspace } from '../../../store';
import { ActiveAreaCard } from '../components/ActiveAreaCard';
import { ChangesCard } from '../components/ChangesCard';
import { InvoiceCard } from '../components/InvoiceCard';
import { MissingFiguresNotice } from '../components/MissingFiguresNotice';
import { NoticesCard } from '../components/NoticesCard';
import { ProCard } from '../components/ProCard';
import { RegionsCard } from '../components/RegionsCard';
import { useSnapshotRefresh } from '../hooks/useSnapshotRefresh';
import { useGetLicenceOverviewQuery } from '../lib/licenceOverviewApi';
import type { LicenceOverview } from '../lib/loadLicenceOverview';

function LicenceCards({
  overview,
}: {
  overview: LicenceOverview;
}): ReactElement {
  const { t } = useTranslation('licence');
  const { company, changes, changeHa, regions, notices, isComplete } = overview;
  const refresh = useSnapshotRefresh(company.id);
  const hasInvoice = company.lastInvoiceDate !== null;

  return (
    <>
      <ActiveAreaCard overview={overview} />
      {(!isComplete || (hasInvoice && !changes)) && (
        <MissingFiguresNotice {...refresh} />
      )}
      <InvoiceCard company={company} />
      {changes && (
        <ChangesCard changes={changes} changeHa={changeHa} regions={regions} />
      )}
      <RegionsCard overview={overview} />
      {hasInvoice && <NoticesCard notices={notices} />}
      {company.tier === 'free' && <ProCard companyId={company.id} />}
      <Text variant="caption" color="textMuted" align="center">
        {t('explanation')}
      </Text>
    </>
  );
}

export function LicenceScreen(): ReactElement {
  const { t } = useTranslation('licence');
  const { company } = useWorkspace();
  const {
    currentData: overview,
    isError,
    refetch,
  } = useGetLicenceOverviewQuery(company?.id ?? skipToken);

  function renderBody(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    return overview ? <LicenceCards overview={overview} /> : <LoadingState />;
  }

  return (
    <Screen title={t('title')} subtitle={company?.name}>
      {renderBody()}
    </Screen>
  );
}
