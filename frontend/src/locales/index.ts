export { createFormatter, type Formatter } from '@standbook/domain';
export { createI18n } from './createI18n';
export { formatDecimalInput, parseDecimal } from './decimalInput';
export { resolveLanguage, type LanguagePreference } from './languages';
export { isErrorCode, isExpectedError, translateError } from './translateError';
export { useErrorMessage } from './useErrorMessage';
export { translateIssue } from './translateIssue';
export { useFormat } from './useFormat';
