import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  Text,
} from '../../../components';
import { useErrorMessage } from '../../../locales';
import { useApiClient } from '../../../store';
import { AccountCards } from '../components/AccountCards';
import { ActiveAreaCard } from '../components/ActiveAreaCard';
import { ImportProgress } from '../components/ImportProgress';
import { ResultActions } from '../components/ResultActions';
import { useServerQuery } from '../hooks/useServerQuery';
import { countWritten, isWriting } from '../lib/importStatus';

export function ImportResultScreen(): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const api = useApiClient();
  const getErrorMessage = useErrorMessage();
  const {
    data: record,
    error,
    refetch,
  } = useServerQuery(id, (signal) => api.imports.get(id, signal), isWriting);

  if (!record) {
    return (
      <Screen title={t('title')}>
        {error === undefined ? (
          <LoadingState />
        ) : (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  const { status, account } = record;
  const isStored =
    (status === 'finished' || status === 'failed') && countWritten(record) > 0;
  return (
    <Screen
      title={t('title')}
      subtitle={record.fileName}
      footer={
        isStored && <ResultActions record={record} onUndoStarted={refetch} />
      }
    >
      {error !== undefined && (
        <Notice
          tone="neutral"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      <ImportProgress record={record} />
      {isStored && <ActiveAreaCard changeHa={account.activeAreaChangeHa} />}
      {status === 'undone' && (
        <Text variant="subheading">{t('result.originalAccount')}</Text>
      )}
      {status !== 'undoing' && (
        <AccountCards account={account} tense="result" />
      )}
    </Screen>
  );
}
