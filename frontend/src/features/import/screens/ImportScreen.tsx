import { canImport } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeniedState, Screen } from '../../../components';
import { usePermissions } from '../../../store';
import { CrsStep } from '../components/CrsStep';
import { EncodingStep } from '../components/EncodingStep';
import { FileStep } from '../components/FileStep';
import { LayerSteps } from '../components/LayerSteps';
import { useImportScope } from '../hooks/useImportScope';
import { useImportSource } from '../hooks/useImportSource';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { role } = usePermissions();
  const {
    reading,
    activity,
    error,
    chooseFiles,
    answerQuestion,
    cancelActivity,
    goBack,
  } = useImportSource(useImportScope());

  if (role && !canImport(role)) {
    return (
      <Screen title={t('title')}>
        <DeniedState />
      </Screen>
    );
  }
  if (!reading) {
    return (
      <FileStep
        activity={activity}
        error={error}
        onChooseFiles={chooseFiles}
        onCancel={cancelActivity}
      />
    );
  }

  const { importId, fileName, result } = reading;
  const questionProps = {
    fileName,
    error,
    isReading: activity !== null,
    onAnswer: answerQuestion,
    onBack: goBack,
  };
  switch (result.status) {
    case 'needsCrs':
      return <CrsStep {...questionProps} suggestions={result.suggestions} />;
    case 'needsEncoding':
      return <EncodingStep {...questionProps} />;
    case 'ready':
      return (
        <LayerSteps
          importId={importId}
          fileName={fileName}
          layers={result.layers}
          onBack={goBack}
        />
      );
  }
}
