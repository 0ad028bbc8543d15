import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { selectIsOffline, useAppSelector } from '../../../store';
import type { SnapshotRefresh } from '../hooks/useSnapshotRefresh';

/** Explains why figures that only the server knows are missing. */
export function MissingFiguresNotice({
  status,
  retry,
}: SnapshotRefresh): ReactElement {
  const { t } = useTranslation(['licence', 'common']);
  const isOffline = useAppSelector(selectIsOffline);

  if (isOffline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline"
        title={t('common:needsConnection')}
        message={t('missing.offline')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        message={t('missing.failed')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    );
  }
  return <Notice tone="neutral" icon="sync" message={t('missing.loading')} />;
}
