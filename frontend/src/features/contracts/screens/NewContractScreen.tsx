import { skipToken } from '@reduxjs/toolkit/query';
import { createPriceListDrafts, type ContractContent } from '@standbook/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, UnavailableState } from '../../../components';
import { getToday, useFormat } from '../../../locales';
import { useServices } from '../../../platform';
import {
  selectCompanyId,
  selectSession,
  useAppSelector,
  usePermissions,
} from '../../../store';
import type { DocumentEdit } from '../../../sync';
import { ContractForm } from '../components/ContractForm';
import { UpgradeScreen } from '../components/UpgradeScreen';
import { useAddContract } from '../hooks/useAddContract';
import { useTierAccess } from '../hooks/useTierAccess';
import { usePrefillContractQuery } from '../lib/contractApi';
import { getNewFormValues } from '../lib/contractForm';
import type { ContractPrefill } from '../lib/prefillContract';

function NewContractEditor({
  prefill,
}: {
  prefill: ContractPrefill;
}): ReactElement {
  const { t } = useTranslation('contracts');
  const router = useRouter();
  const { crypto } = useServices();
  const addContract = useAddContract();
  const { draft, knownParties, damageAssortments } = prefill;

  /** A felling site without a price list takes that of its first contract. */
  function listPriceListEdits(contract: ContractContent): DocumentEdit[] {
    const hasPriceList = draft.kind === 'stumpage' && draft.prices.length > 0;
    if (contract.kind !== 'stumpage' || hasPriceList) return [];
    const site = { id: contract.ownerObjectId, regionId: contract.regionId };
    return createPriceListDrafts(site, contract.prices, () =>
      crypto.createUuid(),
    );
  }

  return (
    <ContractForm
      isNew
      original={draft}
      initialValues={getNewFormValues(draft, damageAssortments)}
      knownParties={knownParties}
      onSave={(edited) =>
        addContract(edited, t('form.saved'), listPriceListEdits(edited))
      }
      onSaved={() => router.replace(`/contracts/${draft.id}`)}
    />
  );
}

export function NewContractScreen(): ReactElement {
  const { t } = useTranslation('contracts');
  const { language } = useFormat();
  const { fellingSiteId, landUseId } = useLocalSearchParams<{
    fellingSiteId?: string;
    landUseId?: string;
  }>();
  const { crypto } = useServices();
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
  const query = usePrefillContractQuery(
    companyId ? { ...options, companyId, kind, subjectId } : skipToken,
  );

  if (isAllowed && !hasTierAccess) return <UpgradeScreen />;
  if (isAllowed && query.data)
    return <NewContractEditor prefill={query.data} />;
  return (
    <Screen leading="close" title={t(`form.newTitle.${kind}`)}>
      <UnavailableState
        isAllowed={isAllowed}
        query={query}
        icon="help-circle-outline"
        title={t(`state.missingSubject.${kind}`)}
        message={t('state.missingMessage')}
      />
    </Screen>
  );
}
