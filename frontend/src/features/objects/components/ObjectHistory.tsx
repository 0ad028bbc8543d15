import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, NetworkError } from '../../../api';
import {
  Button,
  DeniedState,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  useAuthorName,
} from '../../../components';
import { useErrorMessage } from '../../../locales';
import { useRestoreRevision } from '../hooks/useRestoreRevision';
import { useRevisions } from '../hooks/useRevisions';
import { createRevisionEntries } from '../lib/revisionEntries';
import { RevisionCard } from './RevisionCard';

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

export function ObjectHistory({ object }: { object: GeoObject }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const getErrorMessage = useErrorMessage();
  const getAuthorName = useAuthorName(object.companyId);
  const restoreRevision = useRestoreRevision();
  const { history, error, isFetching, retry, loadNextPage } =
    useRevisions(object);

  if (!history) {
    return (
      <Screen title={t('title')} subtitle={object.name}>
        <MissingHistory error={error} onRetry={retry} />
      </Screen>
    );
  }
  const hasUnsyncedChange = history.revisions.every(
    ({ rev }) => rev !== object.rev,
  );

  return (
    <Screen title={t('title')} subtitle={object.name}>
      {error !== undefined && (
        <Notice
          tone="neutral"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {hasUnsyncedChange && <Notice tone="info" message={t('unsynced')} />}
      {createRevisionEntries(history.revisions).map((entry) => {
        const version = entry.object;
        const canRestore = version.rev !== object.rev && !version.deleted;
        return (
          <RevisionCard
            key={version.rev}
            entry={entry}
            authorName={getAuthorName(version.updatedBy)}
            onRestore={canRestore ? () => restoreRevision(version) : undefined}
          />
        );
      })}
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
