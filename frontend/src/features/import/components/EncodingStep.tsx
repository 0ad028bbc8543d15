import { TEXT_ENCODINGS, type TextEncoding } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, RadioCard, Text } from '../../../components';
import { useErrorMessage } from '../../../locales';
import { useStyles } from '../../../theme';
import type { QuestionProps } from './CrsStep';
import { createStyles } from './Import.styles';
import { StepScreen } from './StepScreen';

export function EncodingStep({
  isReading,
  error,
  onAnswer,
  ...stepProps
}: QuestionProps): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const [encoding, setEncoding] = useState<TextEncoding>(TEXT_ENCODINGS[0]);

  return (
    <StepScreen
      {...stepProps}
      step="file"
      title={t('encoding.title')}
      footer={
        <Button
          label={t('continue')}
          isLoading={isReading}
          onPress={() => onAnswer({ encoding })}
        />
      }
    >
      {error !== undefined && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
      <Text color="textMuted">{t('encoding.message')}</Text>
      <View role="radiogroup" style={styles.options}>
        {TEXT_ENCODINGS.map((option) => (
          <RadioCard
            key={option}
            title={t(`encoding.${option}.title`)}
            description={t(`encoding.${option}.description`)}
            isSelected={option === encoding}
            onPress={() => setEncoding(option)}
          />
        ))}
      </View>
    </StepScreen>
  );
}
