import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../api';
import { showToast } from '../../../components';
import { resolveLanguage, type LanguagePreference } from '../../../locales';
import { useServices } from '../../../platform';
import {
  preferencesChanged,
  useApiClient,
  useAppDispatch,
} from '../../../store';

/** Returns a function that sets the app's language at once, and that of mails if online. */
export function useChangeLanguage(): (preference: LanguagePreference) => void {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const api = useApiClient();
  const { crashReporter } = useServices();
  const deviceLanguageTags = useLocales().map(({ languageTag }) => languageTag);

  return (preference) => {
    const language = resolveLanguage(preference, deviceLanguageTags);
    dispatch(preferencesChanged({ language: preference }));
    api.account.updateProfile({ language }).catch((error: unknown) => {
      if (!isApiError(error)) crashReporter.reportError(error);
      showToast({ message: t('language.mailsUnchanged', { lng: language }) });
    });
  };
}
