import {
  DomainError,
  type Contract,
  type ContractContent,
} from '@standbook/domain';
import type { DocumentEdit } from '../../../sync';

/** Writes `next` unless a sync has replaced the revision that the user saw. */
export function replaceRevision(
  { id, rev }: Contract,
  next: ContractContent,
): DocumentEdit {
  return {
    id,
    update: (current) => {
      if (current.rev !== rev)
        throw new DomainError('CONTRACT_CHANGED', { documentId: id });
      return next;
    },
  };
}
