import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeniedState,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../../../components';
import { getToday, useFormat } from '../../../locales';
import { useServices } from '../../../platform';
import {
  selectCompanyId,
  selectSession,
  useAppSelector,
  usePermissions,
} from '../../../store';
import { ContractForm } from '../components/ContractForm';
import { UpgradeScreen } from '../components/UpgradeScreen';
import { useAddContract } from '../hooks/useAddContract';
import { useTierAccess } from '../hooks/useTierAccess';
import { usePrefillContractQuery } from '../lib/contractApi';

export function NewContractScreen(): ReactElement {
  const { t } = useTranslation('contracts');
  const { language } = useFormat();
  const { fellingSiteId, landUseId } = useLocalSearchParams<{
    fellingSiteId?: string;
    landUseId?: string;
  }>();
  const router = useRouter();
  const { crypto } = useServices();
  const addContract = useAddContract();
  const companyId = useAppSelector(selectCompanyId);
  const sellerEmail = useAppSelector(selectSession)?.email ?? null;
  const [options] = useState(() => ({
    id: crypto.createUuid(),
    today: getToday(),
    language,
    sellerEmail,
  }));
  const kind = landUseId ? 'usage' : 'stumpage';
  const subjectId = landUseId ?? fellingSiteId ?? '';
  const hasTierAccess = useTierAccess(kind);
  const isAllowed = usePermissions().can('contract', 'c');
  const {
    data: draft,
    isError,
    refetch,
  } = usePrefillContractQuery(
    companyId ? { ...options, companyId, kind, subjectId } : skipToken,
  );

  if (!hasTierAccess) return <UpgradeScreen />;
  if (draft && isAllowed) {
    return (
      <ContractForm
        isNew
        original={draft}
        onSave={(edited) => addContract(edited, t('form.saved'))}
        onSaved={() => router.replace(`/contracts/${draft.id}`)}
      />
    );
  }

  function renderState(): ReactElement {
    if (!isAllowed) return <DeniedState />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (draft === undefined) return <LoadingState />;
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t(`state.missingSubject.${kind}`)}
        message={t('state.missingMessage')}
      />
    );
  }

  return (
    <Screen leading="close" title={t(`form.newTitle.${kind}`)}>
      {renderState()}
    </Screen>
  );
}
