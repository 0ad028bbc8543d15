import type { ContractContent, ContractParty } from '../documents';

/** Lists each other party of `contracts` once, as the first contract that names it has it. */
export function listKnownParties(
  contracts: ContractContent[],
): ContractParty[] {
  const partiesByName = new Map<string, ContractParty>();
  for (const { parties } of contracts) {
    const name = parties.buyer.name.toLowerCase();
    if (!partiesByName.has(name)) partiesByName.set(name, parties.buyer);
  }
  return [...partiesByName.values()];
}

/**
 * Takes the address, bank details and tax number that `draft` lacks from the
 * first of `contracts` that has the same seller and is not void.
 */
export function completeSellerDetails(
  draft: ContractContent,
  contracts: ContractContent[],
): ContractContent {
  const { seller, buyer } = draft.parties;
  const earlier = contracts.find(
    ({ status, parties }) =>
      status !== 'void' && parties.seller.name === seller.name,
  );
  if (!earlier) return draft;
  const address = seller.address || earlier.parties.seller.address;
  return {
    ...draft,
    parties: { seller: { ...seller, address }, buyer },
    bankDetails: draft.bankDetails || earlier.bankDetails,
    taxNumber: draft.taxNumber || earlier.taxNumber,
  };
}
