import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '@standbook/domain';
import { findLanguage } from './languages';

const FORMATTERS = { en: createFormatter('en'), de: createFormatter('de') };

export function useFormat(): Formatter {
  const { i18n } = useTranslation();
  return FORMATTERS[findLanguage(i18n.language) ?? 'en'];
}
