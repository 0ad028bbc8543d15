export { createFormatter, type Formatter } from './createFormatter';
export { createI18n } from './createI18n';
export { formatDecimalInput, parseDecimal } from './decimalInput';
export {
  LANGUAGES,
  resolveLanguage,
  type Language,
  type LanguagePreference,
} from './languages';
export { translateIssue } from './translateIssue';
export { useFormat } from './useFormat';
