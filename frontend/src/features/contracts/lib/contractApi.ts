import {
  DomainError,
  hasSameWording,
  prefillStumpageDraft,
  prefillUsageDraft,
  refreshSubject,
  type Contract,
  type ContractContent,
  type DraftOptions,
} from '@standbook/domain';
import { createDocumentReader } from '../../../database';
import { localApi } from '../../../store';

interface PrefillRequest extends DraftOptions {
  companyId: string;
  kind: Contract['kind'];
  /** The id of a felling site or of a land-use row. */
  subjectId: string;
}

function ignoreMissingSubject(error: unknown): null {
  if (error instanceof DomainError && error.code === 'NOT_FOUND') return null;
  throw error;
}

export const { usePrefillContractQuery, useGetRefreshedContractQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      /** Has no tags, so that a sync does not reset the open form. */
      prefillContract: build.query<ContractContent | null, PrefillRequest>({
        query:
          ({ companyId, kind, subjectId, ...options }) =>
          (reader) => {
            const prefillDraft =
              kind === 'stumpage' ? prefillStumpageDraft : prefillUsageDraft;
            return prefillDraft(
              createDocumentReader(reader, companyId),
              subjectId,
              options,
            ).catch(ignoreMissingSubject);
          },
      }),
      /** Null unless the felling site or land-use row differs from the contract's copy. */
      getRefreshedContract: build.query<ContractContent | null, Contract>({
        query: (contract) => async (reader) => {
          const refreshed = await refreshSubject(
            createDocumentReader(reader, contract.companyId),
            contract,
          ).catch(ignoreMissingSubject);
          return refreshed && !hasSameWording(contract, refreshed)
            ? refreshed
            : null;
        },
        providesTags: [
          'geoObject',
          'landUse',
          'company',
          'operation',
          'region',
        ],
      }),
    }),
  });
