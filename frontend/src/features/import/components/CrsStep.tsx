import { readOptionsSchema, type ReadOptions } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CrsSuggestion } from '../../../api';
import {
  Button,
  Notice,
  NumberField,
  RadioCard,
  Text,
  useZodForm,
} from '../../../components';
import { useErrorMessage, useFormat } from '../../../locales';
import { formatPosition } from '../../../pdf';
import { useStyles } from '../../../theme';
import { createStyles } from './Import.styles';
import { StepScreen, type StepProps } from './StepScreen';

const MAX_SUGGESTION_COUNT = 4;
const answerSchema = readOptionsSchema.pick({ epsgCode: true }).required();

export interface QuestionProps extends StepProps {
  isReading: boolean;
  error: unknown;
  onAnswer: (answer: ReadOptions) => Promise<void>;
}

export function CrsStep({
  suggestions,
  isReading,
  error,
  onAnswer,
  ...stepProps
}: QuestionProps & { suggestions: CrsSuggestion[] }): ReactElement {
  const { t, i18n } = useTranslation('imports');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const form = useZodForm(answerSchema, { epsgCode: suggestions[0]?.epsgCode });
  const selectedCode = useWatch({ control: form.control, name: 'epsgCode' });

  return (
    <StepScreen
      {...stepProps}
      step="file"
      title={t('crs.title')}
      footer={
        <Button
          label={t('continue')}
          isLoading={isReading}
          onPress={form.handleSubmit((answer) => onAnswer(answer))}
        />
      }
    >
      {error !== undefined && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
      <Text color="textMuted">
        {t(suggestions.length > 0 ? 'crs.message' : 'crs.noSuggestion')}
      </Text>
      <View role="radiogroup" style={styles.options}>
        {suggestions
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(({ epsgCode, name, position }, index) => (
            <RadioCard
              key={epsgCode}
              title={index === 0 ? t('crs.likeliest', { name }) : name}
              description={t('crs.position', {
                position: formatPosition({ i18n, format }, position),
              })}
              isSelected={epsgCode === selectedCode}
              onPress={() =>
                form.setValue('epsgCode', epsgCode, { shouldValidate: true })
              }
            />
          ))}
      </View>
      <NumberField
        control={form.control}
        name="epsgCode"
        kind="integer"
        label={t('crs.code')}
        hint={t('crs.codeHint')}
      />
    </StepScreen>
  );
}
