import { invitationCodeRequestSchema } from '@standbook/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AuthLayout,
  Button,
  SubmitError,
  Text,
  useRequestSubmit,
  useZodForm,
} from '../../../../components';
import { useApiClient } from '../../../../store';
import type { OpenInvitation } from '../../lib/openInvitation';
import { CodeField } from '../CodeField';
import { StepHeader } from '../StepHeader/StepHeader';

interface CodeStepProps {
  /** The code of a mail's link, which is submitted at once. */
  linkCode?: string;
  onFound: (invitation: OpenInvitation) => void;
}

export function CodeStep({ linkCode, onFound }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApiClient();
  const form = useZodForm(invitationCodeRequestSchema, {
    code: linkCode ?? '',
  });

  const submit = useRequestSubmit(
    form,
    async ({ code }) =>
      onFound({ ...(await api.members.inspectInvitation(code)), code }),
    { TOKEN_INVALID: 'code' },
  );
  const submitLinkCode = useEffectEvent(submit);
  useEffect(() => {
    if (linkCode) void submitLinkCode();
  }, [linkCode]);

  return (
    <AuthLayout
      header={
        <StepHeader title={t('join.title')} subtitle={t('join.subtitle')} />
      }
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('join.code')}
        autoFocus={!linkCode}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <SubmitError control={form.control} />
      <Button
        label={t('join.continue')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('join.codeHint')}
      </Text>
    </AuthLayout>
  );
}
