import { SIGNING_LINK_VALIDITY_DAYS, type Contract } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../../api';
import {
  showToast,
  useConfirm,
  usePermissionGuard,
  useRunAction,
} from '../../../components';
import { useApiClient, useSyncClient } from '../../../store';
import { useContractFiles } from './useContractFiles';

interface SigningActions {
  signOnDevice: () => Promise<void>;
  send: () => Promise<void>;
  isSending: boolean;
}

export function useSigningActions(contract: Contract): SigningActions {
  const { t } = useTranslation(['contracts', 'errors', 'common']);
  const router = useRouter();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();
  const runAction = useRunAction();
  const api = useApiClient();
  const syncClient = useSyncClient();
  const { freezePdf } = useContractFiles(contract);
  const [isSending, setIsSending] = useState(false);
  const sellerWarning = contract.sellerSignature
    ? null
    : t('seller.missingMessage');

  async function signOnDevice(): Promise<void> {
    if (!checkPermission(['contract'], 'u')) return;
    const isConfirmed =
      sellerWarning === null ||
      (await confirm({
        title: t('seller.missingTitle'),
        message: sellerWarning,
        confirmLabel: t('seller.continue'),
      }));
    if (isConfirmed) router.push(`/contracts/${contract.id}/sign`);
  }

  async function syncOrThrow(): Promise<void> {
    const { kind } = await syncClient.syncNow();
    if (kind === 'offline')
      throw new NetworkError('Sending a contract requires a connection.');
  }

  async function sendContract(): Promise<void> {
    // The first sync fails offline before the draft is touched; the second delivers its PDF.
    await syncOrThrow();
    const { rev } = await freezePdf();
    await syncOrThrow();
    await api.contracts.send(contract.id, {
      companyId: contract.companyId,
      rev,
    });
    await syncClient.syncNow();
  }

  async function confirmAndSendContract(): Promise<void> {
    if (!checkPermission(['contract'], 'u')) return;
    const { email } = contract.parties.buyer;
    if (email === null) {
      const action = {
        label: t('common:edit'),
        onPress: () => router.push(`/contracts/${contract.id}/edit`),
      };
      showToast({
        message: t('errors:CONTRACT_EMAIL_MISSING'),
        tone: 'danger',
        action,
      });
      return;
    }
    const messageKey =
      contract.status === 'sent' ? 'send.againMessage' : 'send.message';
    const isConfirmed = await confirm({
      title: t('send.title'),
      message: [
        t(messageKey, { email, dayCount: SIGNING_LINK_VALIDITY_DAYS }),
        sellerWarning,
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('send.confirm'),
    });
    if (!isConfirmed) return;
    setIsSending(true);
    await runAction(sendContract, t('send.done', { email }));
    setIsSending(false);
  }

  return { signOnDevice, send: confirmAndSendContract, isSending };
}
