import { SUPPORT_TOPICS } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipField,
  IconButton,
  Notice,
  Screen,
  Text,
  TextField,
} from '../../../components';
import { useServices } from '../../../platform';
import {
  selectHasSupportDraft,
  selectSession,
  selectIsOffline,
  useAppSelector,
} from '../../../store';
import { useStyles } from '../../../theme';
import { useSupportForm } from '../hooks/useSupportForm';
import { createStyles } from './SupportScreen.styles';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const styles = useStyles(createStyles);
  const { appVersion } = useServices();
  const email = useAppSelector(selectSession)?.email;
  const hasDraft = useAppSelector(selectHasSupportDraft);
  const isOffline = useAppSelector(selectIsOffline);
  const { control, isSending, submit, discardDraft } = useSupportForm();

  return (
    <Screen
      title={t('support.title')}
      actions={
        hasDraft && (
          <IconButton
            icon="trash-outline"
            label={t('support.discard')}
            onPress={discardDraft}
          />
        )
      }
      footer={
        <Button
          icon="send-outline"
          label={t('support.send')}
          isLoading={isSending}
          onPress={submit}
        />
      }
    >
      {isOffline && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          title={t('common:needsConnection')}
          message={t('support.offline')}
        />
      )}
      <ChipField
        control={control}
        name="topic"
        label={t('support.topic')}
        options={SUPPORT_TOPICS.map((value) => ({
          value,
          label: t(`support.topics.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="message"
        label={t('support.message')}
        placeholder={t('support.placeholder')}
        isDisabled={isSending}
        multiline
        style={styles.message}
      />
      <Text variant="caption" color="textMuted">
        {t('support.details', { email, appVersion })}
      </Text>
    </Screen>
  );
}
