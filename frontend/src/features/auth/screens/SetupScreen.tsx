import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import {
  AuthLayout,
  Button,
  Divider,
  EmailField,
  NewPasswordField,
  SubmitError,
  Text,
  TextField,
} from '../../../components';
import { StepHeader } from '../components/StepHeader/StepHeader';
import { useSetupForm, type SetupValues } from '../hooks/useSetupForm';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { form, submit } = useSetupForm();
  const { control, formState } = form;

  function getNextFieldProps(nextField: keyof SetupValues): TextInputProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    };
  }

  return (
    <AuthLayout
      header={
        <StepHeader title={t('setup.title')} subtitle={t('setup.subtitle')} />
      }
    >
      <Text variant="label" role="heading">
        {t('setup.accountSection')}
      </Text>
      <TextField
        control={control}
        name="name"
        label={t('setup.name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        {...getNextFieldProps('email')}
      />
      <EmailField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        {...getNextFieldProps('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('password')}
        {...getNextFieldProps('companyName')}
      />
      <Divider />
      <Text variant="label" role="heading">
        {t('setup.forestSection')}
      </Text>
      <TextField
        control={control}
        name="companyName"
        label={t('setup.companyName')}
        {...getNextFieldProps('operationName')}
      />
      <TextField
        control={control}
        name="operationName"
        label={t('setup.operationName')}
        hint={t('setup.operationHint')}
        selectTextOnFocus
        {...getNextFieldProps('regionName')}
      />
      <TextField
        control={control}
        name="regionName"
        label={t('setup.regionName')}
        hint={t('setup.regionHint')}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <SubmitError control={control} />
      <Button
        label={t('setup.submit')}
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
    </AuthLayout>
  );
}
