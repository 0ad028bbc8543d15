import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from './translateError';
import { useFormat } from './useFormat';

/** Returns a function that turns a caught error into text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const format = useFormat();

  return useCallback((error) => translateError(error, t, format), [t, format]);
}
