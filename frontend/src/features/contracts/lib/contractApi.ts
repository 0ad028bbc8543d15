import {
  DomainError,
  hasSameWording,
  refreshSubject,
  type Contract,
  type ContractContent,
} from '@standbook/domain';
import { createDocumentReader } from '../../../database';
import { localApi } from '../../../store';
import {
  prefillContract,
  type ContractPrefill,
  type PrefillRequest,
} from './prefillContract';

function ignoreMissingSubject(error: unknown): null {
  if (error instanceof DomainError && error.code === 'NOT_FOUND') return null;
  throw error;
}

export const { usePrefillContractQuery, useGetRefreshedContractQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      /** Has no tags, so that a sync does not reset the open form. */
      prefillContract: build.query<ContractPrefill | null, PrefillRequest>({
        query: (request) => (reader) =>
          prefillContract(reader, request).catch(ignoreMissingSubject),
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
