import type { ContractContent } from '@standbook/domain';
import { useCommit, usePermissions } from '../../../store';
import type { DocumentEdit } from '../../../sync';

/** `otherEdits` are saved in the same change set. Resolves to whether it was saved. */
type AddContract = (
  contract: ContractContent,
  successMessage: string,
  otherEdits?: DocumentEdit[],
) => Promise<boolean>;

export function useAddContract(): AddContract {
  const commit = useCommit();
  const { can } = usePermissions();

  /** The row's `contractId` is informative, so a role that cannot edit parcels goes without it. */
  function linkLandUse(contract: ContractContent): DocumentEdit[] {
    if (contract.kind !== 'usage' || !can('parcel', 'u')) return [];
    return [
      {
        id: contract.landUseId,
        update: (landUse) => ({ ...landUse, contractId: contract.id }),
      },
    ];
  }

  return async (contract, successMessage, otherEdits = []) => {
    const result = await commit(
      [...otherEdits, contract, ...linkLandUse(contract)],
      { successMessage },
    );
    return result.ok;
  };
}
