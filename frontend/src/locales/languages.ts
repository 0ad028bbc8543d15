import { LANGUAGES, type Language } from '@standbook/domain';

export type LanguagePreference = 'system' | Language;

export function findLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === languageCode);
}

/** Resolves `system` to the first supported entry of `deviceLanguageTags`, or English. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageTags: readonly string[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageTags.map(findLanguage).find(Boolean) ?? 'en';
}
