import type { ObjectType } from '@standbook/domain';

import { NO_FILTERS } from './filtersSlice';
import { useObjectScope } from './useObjectScope';

export function useReadableTypes(): ObjectType[] {
  return useObjectScope(NO_FILTERS).types;
}
