import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import {
  selectSession,
  selectSyncStatus,
  useAppSelector,
} from '../../../store';

export function ReportNotice({
  isRequested,
}: {
  isRequested: boolean;
}): ReactElement | null {
  const { t } = useTranslation(['reports', 'common']);
  const session = useAppSelector(selectSession);
  const { kind, pendingCount } = useAppSelector(selectSyncStatus);

  if (isRequested) {
    return (
      <Notice
        tone="success"
        icon="mail"
        title={t('excel.requested')}
        message={t('excel.requestedMessage', { email: session?.email })}
      />
    );
  }
  if (kind === 'offline') {
    return (
      <Notice
        tone="info"
        icon="cloud-offline"
        title={t('common:needsConnection')}
        message={t('excel.offlineMessage')}
      />
    );
  }
  return pendingCount > 0 ? (
    <Notice
      tone="warning"
      message={t('excel.pendingChanges', { count: pendingCount })}
    />
  ) : null;
}
