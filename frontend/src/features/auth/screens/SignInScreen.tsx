import { loginRequestSchema } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmailField,
  ForgotPasswordLink,
  Notice,
  PasswordField,
  SubmitError,
  Text,
  useRequestSubmit,
  useZodForm,
} from '../../../components';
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
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const form = useZodForm(loginRequestSchema, { email: '', password: '' });
  const { control, setFocus, formState } = form;
  const email = useWatch({ control, name: 'email' });
  const submit = useRequestSubmit(form, (credentials) =>
    dispatch(signIn(credentials)),
  );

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
        labelAccessory={<ForgotPasswordLink email={email} />}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <SubmitError control={control} />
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
      <Button
        variant="text"
        label={t('join.link')}
        onPress={() => router.push('/join')}
      />
    </AuthLayout>
  );
}
