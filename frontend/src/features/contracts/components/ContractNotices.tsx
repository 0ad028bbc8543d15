import {
  resetToUnsignedDraft,
  SIGNING_LINK_VALIDITY_DAYS,
  type Contract,
} from '@standbook/domain';
import dayjs from 'dayjs';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormat } from '../../../locales';
import { useCommit } from '../../../store';
import { useCanReadParents } from '../hooks/useCanReadParents';
import { useTierAccess } from '../hooks/useTierAccess';
import { useGetRefreshedContractQuery } from '../lib/contractApi';
import { replaceRevision } from '../lib/contractEdits';

interface NoticeProps {
  contract: Contract;
}

function OutdatedSubjectNotice({ contract }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('contracts');
  const commit = useCommit();
  const { currentData: refreshed } = useGetRefreshedContractQuery(contract);
  const canReadParents = useCanReadParents(contract.kind);
  if (!refreshed || !canReadParents) return null;

  const updateDraft = (): Promise<unknown> =>
    commit([replaceRevision(contract, resetToUnsignedDraft(refreshed))], {
      successMessage: t('notice.updated'),
    });

  return (
    <Notice
      title={t(`notice.outdated.${contract.kind}`)}
      message={t('notice.outdatedMessage')}
      action={{ label: t('notice.update'), onPress: updateDraft }}
    />
  );
}

function SentNotice({ contract }: NoticeProps): ReactElement {
  const { t } = useTranslation('contracts');
  const format = useFormat();
  const expiry = dayjs(contract.sentAt).add(SIGNING_LINK_VALIDITY_DAYS, 'day');
  const values = {
    email: contract.parties.buyer.email,
    date: format.date(expiry.toDate()),
  };

  return expiry.isBefore(dayjs()) ? (
    <Notice icon="time" message={t('notice.expired', values)} />
  ) : (
    <Notice tone="info" icon="mail" message={t('notice.sent', values)} />
  );
}

export function ContractNotices({ contract }: NoticeProps): ReactElement {
  const { t } = useTranslation('contracts');
  const router = useRouter();
  const hasTierAccess = useTierAccess(contract.kind);
  const { status } = contract;
  const upgradeAction = {
    label: t('upgrade.open'),
    onPress: () =>
      router.push(`/contracts/new?fellingSiteId=${contract.ownerObjectId}`),
  };

  return (
    <>
      {!hasTierAccess && (
        <Notice
          title={t('upgrade.title')}
          message={t('upgrade.readOnly')}
          action={upgradeAction}
        />
      )}
      {status === 'draft' && hasTierAccess && (
        <OutdatedSubjectNotice contract={contract} />
      )}
      {status === 'sent' && <SentNotice contract={contract} />}
      {status === 'signed' && (
        <Notice
          tone="success"
          icon="lock-closed"
          message={t('notice.signed')}
        />
      )}
      {status === 'void' && (
        <Notice tone="danger" icon="ban" message={t('notice.void')} />
      )}
    </>
  );
}
