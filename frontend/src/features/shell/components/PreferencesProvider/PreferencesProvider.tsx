import { useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n, resolveLanguage } from '../../../../locales';
import { selectPreferences, useAppSelector } from '../../../../store';
import { ThemeProvider } from '../../../../theme';

/** Applies the chosen language and theme, or else the device's. */
export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const preferences = useAppSelector(selectPreferences);
  const deviceLanguageTags = useLocales().map((locale) => locale.languageTag);
  const language = resolveLanguage(preferences.language, deviceLanguageTags);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={preferences.theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
