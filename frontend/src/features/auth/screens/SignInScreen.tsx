import { loginRequestSchema } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmailField,
  Notice,
  PasswordField,
  Text,
  useZodForm,
} from '../../../components';
import { useErrorMessage } from '../../../locales';
import {
  selectIsSessionExpired,
  signIn,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { AuthLayout } from '../components/AuthLayout/AuthLayout';
import { BrandHeader } from '../components/BrandHeader/BrandHeader';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { control, handleSubmit, setError, setFocus, formState } = useZodForm(
    loginRequestSchema,
    { email: '', password: '' },
  );
  const submitError = formState.errors.root?.message;

  const submit = handleSubmit(async (credentials) => {
    try {
      await dispatch(signIn(credentials));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <AuthLayout header={<BrandHeader />}>
      <Text variant="heading" role="heading">
        {t('signIn.title')}
      </Text>
      {isSessionExpired && (
        <Notice tone="info" message={t('signIn.sessionExpired')} />
      )}
      <EmailField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      {submitError ? <Notice tone="danger" message={submitError} /> : null}
      <Button
        label={t('signIn.submit')}
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="outline"
        label={t('signIn.setUp')}
        onPress={() => router.push('/setup')}
      />
    </AuthLayout>
  );
}
