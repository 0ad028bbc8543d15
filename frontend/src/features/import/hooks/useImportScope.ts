import type { ImportScope } from '../../../api';
import {
  selectCompanyId,
  selectRegionId,
  useAppSelector,
} from '../../../store';

/** The company and region that an import writes to. */
export function useImportScope(): ImportScope {
  return {
    companyId: useAppSelector(selectCompanyId) ?? '',
    regionId: useAppSelector(selectRegionId) ?? '',
  };
}
