import { useTranslation } from 'react-i18next';
import type { SyncTranslator } from '../lib/describeDocument';

export function useSyncTranslator(): SyncTranslator {
  return useTranslation([
    'sync',
    'terms',
    'common',
    'members',
    'planting',
    'contracts',
  ]).t;
}
