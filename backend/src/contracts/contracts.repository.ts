import { DomainError, isEntity, type Contract } from '@standbook/domain';
import type { Executor } from '../database/database';
import { findDocument } from '../documents/documents.repository';

export interface ContractKey {
  companyId: string;
  contractId: string;
}

export async function findContract(
  executor: Executor,
  { companyId, contractId }: ContractKey,
): Promise<Contract | null> {
  const document = await findDocument(executor, companyId, contractId);
  return document && isEntity(document, 'contract') && !document.deleted
    ? document
    : null;
}

export async function getContract(
  executor: Executor,
  key: ContractKey,
): Promise<Contract> {
  const contract = await findContract(executor, key);
  if (!contract) {
    throw new DomainError('NOT_FOUND', { documentId: key.contractId });
  }
  return contract;
}
