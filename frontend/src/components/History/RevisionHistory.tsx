import type { AnyDocument } from '@standbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, NetworkError, type Revision } from '../../api';
import { useErrorMessage } from '../../locales';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { DeniedState, EmptyState, ErrorState, LoadingState } from '../States';
import { useRevisions } from './useRevisions';

function MissingHistory({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const getErrorMessage = useErrorMessage();

  if (error === undefined) return <LoadingState />;
  if (error instanceof NetworkError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common:needsConnection')}
        message={t('offlineMessage')}
        action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  if (hasErrorCode(error, 'NOT_FOUND'))
    return (
      <EmptyState
        icon="time-outline"
        title={t('unsyncedTitle')}
        message={t('unsynced')}
      />
    );
  if (hasErrorCode(error, 'PERMISSION_DENIED')) return <DeniedState />;
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}

interface RevisionHistoryProps {
  document: AnyDocument;
  subtitle: string;
  /** Receives the loaded revisions, newest first. */
  children: (revisions: Revision[]) => ReactNode;
}

/** The history screen of any document, with its loading, offline and error states. */
export function RevisionHistory({
  document,
  subtitle,
  children,
}: RevisionHistoryProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const getErrorMessage = useErrorMessage();
  const { history, error, isFetching, retry, loadNextPage } =
    useRevisions(document);

  if (!history) {
    return (
      <Screen title={t('title')} subtitle={subtitle}>
        <MissingHistory error={error} onRetry={retry} />
      </Screen>
    );
  }
  const hasUnsyncedChange = history.revisions.every(
    ({ rev }) => rev !== document.rev,
  );

  return (
    <Screen title={t('title')} subtitle={subtitle}>
      {error !== undefined && (
        <Notice
          tone="neutral"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {hasUnsyncedChange && <Notice tone="info" message={t('unsynced')} />}
      {children(history.revisions)}
      {history.nextCursor !== null && (
        <Button
          variant="text"
          label={t('showOlder')}
          isLoading={isFetching}
          onPress={loadNextPage}
        />
      )}
    </Screen>
  );
}
