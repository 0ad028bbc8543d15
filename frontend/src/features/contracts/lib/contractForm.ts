import {
  stumpageTermsSchema,
  usageTermsSchema,
  type ContractContent,
  type StumpageTerms,
  type UsageTerms,
} from '@standbook/domain';
import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';

export type ContractTerms = StumpageTerms | UsageTerms;
export type TermsControl = Control<FieldValues, unknown, ContractTerms>;

export const BLANK_PRICE = {
  assortment: '',
  pricePerM3: null,
  estimatedVolumeM3: null,
};

/** A text field holds '' where the contract holds null. */
function replaceBlankEmails(values: FieldValues): FieldValues {
  const parties = Object.entries(
    values.parties as ContractContent['parties'],
  ).map(
    ([role, party]) =>
      [
        role,
        { ...party, email: party.email?.trim() ? party.email : null },
      ] as const,
  );
  return { ...values, parties: Object.fromEntries(parties) };
}

export function createFormSchema(
  kind: ContractContent['kind'],
): z.ZodType<ContractTerms, FieldValues> {
  return z.preprocess(
    replaceBlankEmails,
    kind === 'stumpage' ? stumpageTermsSchema : usageTermsSchema,
  );
}

export function getFormValues(
  contract: ContractContent,
  isNew: boolean,
): FieldValues {
  if (contract.kind === 'usage')
    return { ...contract, rent: isNew ? null : contract.rent };
  return {
    ...contract,
    prices: contract.prices.length > 0 ? contract.prices : [BLANK_PRICE],
  };
}
