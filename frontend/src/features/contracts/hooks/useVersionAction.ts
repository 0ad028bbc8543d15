import {
  hasSameWording,
  isContractLocked,
  resetToUnsignedDraft,
  type Contract,
} from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm, usePermissionGuard } from '../../../components';
import { useFormat } from '../../../locales';
import { useCommit } from '../../../store';
import { replaceRevision } from '../lib/contractEdits';
import type { HistoryEntry } from '../lib/historyEntries';
import { useCreateDraftFrom } from './useCreateDraftFrom';
import { useTierAccess } from './useTierAccess';

type GetVersionAction = (
  entry: HistoryEntry,
) => { label: string; onPress: () => Promise<void> } | null;

/** An open contract can return to a version. A locked one cannot, so a lost edit starts a new draft. */
export function useVersionAction(contract: Contract): GetVersionAction {
  const { t } = useTranslation(['contracts', 'history', 'common']);
  const format = useFormat();
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();
  const createDraftFrom = useCreateDraftFrom();
  const hasTierAccess = useTierAccess(contract.kind);

  async function restoreVersion(version: Contract): Promise<void> {
    if (!checkPermission(['contract'], 'u')) return;
    const isConfirmed = await confirm({
      title: t('history:restoreTitle', {
        time: format.dateTime(version.updatedAt),
      }),
      message: [
        t('history:restoreMessage'),
        contract.status === 'sent' && t('form.sentWarning'),
        contract.sellerSignature && t('form.signatureWarning'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('common:restore'),
    });
    if (!isConfirmed) return;
    await commit([replaceRevision(contract, resetToUnsignedDraft(version))], {
      successMessage: t('history:restored'),
    });
  }

  return ({ version, event, isLosing }) => {
    if (!hasTierAccess || version.deleted) return null;
    if (isContractLocked(contract)) {
      return isLosing
        ? {
            label: t('history.redraft'),
            onPress: () => createDraftFrom(version),
          }
        : null;
    }
    const isRestorable =
      (event === 'created' || event === 'edited') &&
      !hasSameWording(
        resetToUnsignedDraft(version),
        resetToUnsignedDraft(contract),
      );
    return isRestorable
      ? { label: t('history:restore'), onPress: () => restoreVersion(version) }
      : null;
  };
}
