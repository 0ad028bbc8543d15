import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportChoice } from '../../../api';
import {
  Button,
  ErrorState,
  LoadingState,
  Notice,
  useRunAction,
} from '../../../components';
import { toCountOptions, useErrorMessage, useFormat } from '../../../locales';
import { useApiClient, useSyncClient } from '../../../store';
import { useServerQuery } from '../hooks/useServerQuery';
import { countWritten } from '../lib/importStatus';
import { AccountCards } from './AccountCards';
import { ActiveAreaCard } from './ActiveAreaCard';
import { StepScreen, type StepProps } from './StepScreen';

interface ReviewStepProps extends StepProps {
  importId: string;
  choice: ImportChoice;
  onStarted: () => void;
  onClose: () => void;
}

export function ReviewStep({
  importId,
  choice,
  onStarted,
  onClose,
  ...stepProps
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const api = useApiClient();
  const syncClient = useSyncClient();
  const runAction = useRunAction();
  const getErrorMessage = useErrorMessage();
  const [isStarting, setIsStarting] = useState(false);
  const {
    data: forecast,
    error,
    refetch,
  } = useServerQuery(importId, async (signal) => {
    // The server can match features only with the objects that it has received.
    await syncClient.syncNow();
    return api.imports.forecast(importId, choice, signal);
  });
  const writtenCount = forecast ? countWritten(forecast) : 0;

  async function startImport(): Promise<void> {
    setIsStarting(true);
    const hasStarted = await runAction(() =>
      api.imports.start(importId, choice),
    );
    setIsStarting(false);
    if (hasStarted) onStarted();
  }

  function renderBody(): ReactElement {
    if (error !== undefined)
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    if (!forecast) return <LoadingState message={t('review.checking')} />;
    return (
      <>
        {writtenCount === 0 ? (
          <Notice
            tone="info"
            title={t('review.nothingTitle')}
            message={t('review.nothingMessage')}
          />
        ) : (
          <ActiveAreaCard
            changeHa={forecast.account.activeAreaChangeHa}
            currentHa={forecast.currentActiveHa}
          />
        )}
        <AccountCards account={forecast.account} tense="forecast" />
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!forecast) return null;
    if (writtenCount === 0)
      return <Button label={t('common:done')} onPress={onClose} />;
    return (
      <Button
        label={t('review.start', toCountOptions(format, writtenCount))}
        icon="mci:file-import-outline"
        isLoading={isStarting}
        onPress={startImport}
      />
    );
  }

  return (
    <StepScreen
      {...stepProps}
      step="review"
      title={t('review.title')}
      footer={renderFooter()}
    >
      {renderBody()}
    </StepScreen>
  );
}
