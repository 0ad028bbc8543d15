import {
  stumpageTermsSchema,
  usageTermsSchema,
  type ContractContent,
  type StumpageTerms,
  type UnpricedAssortment,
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

/** Without a price list, the rows start from the damage that is recorded in the felling site. */
export function getNewFormValues(
  draft: ContractContent,
  damageAssortments: UnpricedAssortment[],
): FieldValues {
  if (draft.kind === 'usage') return { ...draft, rent: null };
  if (draft.prices.length > 0) return draft;
  const prices = damageAssortments.map((row) => ({ ...BLANK_PRICE, ...row }));
  return { ...draft, prices: prices.length > 0 ? prices : [BLANK_PRICE] };
}
