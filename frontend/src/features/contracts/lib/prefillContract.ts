import {
  completeSellerDetails,
  listKnownParties,
  prefillStumpageDraft,
  prefillUsageDraft,
  type Contract,
  type ContractContent,
  type ContractParty,
  type DraftOptions,
  type UnpricedAssortment,
} from '@standbook/domain';
import {
  createDocumentReader,
  listRecentContracts,
  listSiteAssortments,
  type DatabaseReader,
} from '../../../database';

export interface PrefillRequest extends DraftOptions {
  companyId: string;
  kind: Contract['kind'];
  /** The id of a felling site or of a land-use row. */
  subjectId: string;
}

/** Everything that the device already knows about a new contract. */
export interface ContractPrefill {
  draft: ContractContent;
  /** From the recent contracts of the same kind. */
  knownParties: ContractParty[];
  damageAssortments: UnpricedAssortment[];
}

/** Throws `NOT_FOUND`. */
export async function prefillContract(
  reader: DatabaseReader,
  { companyId, kind, subjectId, ...options }: PrefillRequest,
): Promise<ContractPrefill> {
  const prefillDraft =
    kind === 'stumpage' ? prefillStumpageDraft : prefillUsageDraft;
  const draft = await prefillDraft(
    createDocumentReader(reader, companyId),
    subjectId,
    options,
  );
  const contracts = await listRecentContracts(reader, companyId);
  return {
    draft: completeSellerDetails(draft, contracts),
    knownParties: listKnownParties(
      contracts.filter((contract) => contract.kind === kind),
    ),
    damageAssortments:
      kind === 'stumpage'
        ? await listSiteAssortments(reader, subjectId, options.language)
        : [],
  };
}
