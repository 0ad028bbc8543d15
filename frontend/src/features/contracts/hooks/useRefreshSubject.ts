import { refreshSubject, type ContractContent } from '@standbook/domain';
import { createDocumentReader } from '../../../database';
import { selectCompanyId, useAppSelector, useDatabase } from '../../../store';

/** Returns `refreshSubject` on the device's database. */
export function useRefreshSubject(): (
  contract: ContractContent,
) => Promise<ContractContent> {
  const database = useDatabase();
  const companyId = useAppSelector(selectCompanyId) ?? '';

  return (contract) =>
    database.read((reader) =>
      refreshSubject(createDocumentReader(reader, companyId), contract),
    );
}
