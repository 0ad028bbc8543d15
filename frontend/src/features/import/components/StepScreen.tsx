import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, useAndroidBack } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './Import.styles';

const STEPS = ['file', 'preview', 'mapping', 'review'] as const;

export interface StepProps {
  fileName: string;
  onBack: () => void;
}

interface StepScreenProps extends StepProps {
  step: (typeof STEPS)[number];
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  step,
  title,
  fileName,
  footer,
  onBack,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles(createStyles);
  const stepIndex = STEPS.indexOf(step);
  useAndroidBack(onBack);

  return (
    <Screen
      title={title}
      subtitle={fileName}
      onLeadingPress={onBack}
      footer={footer}
    >
      <View
        accessible
        role="img"
        aria-label={t('step', { number: stepIndex + 1, total: STEPS.length })}
        style={styles.steps}
      >
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.step, index <= stepIndex && styles.reachedStep]}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}
