import { contractSchema, type ContractContent } from '../documents';
import { buildStumpageDraft, createTestId } from '../testing';
import { completeSellerDetails, listKnownParties } from './earlier-contracts';

function buildContract({
  sellerName = 'Eichgrund Forestry',
  buyer = { name: 'Valley Sawmill', address: '' },
  bankDetails = '',
} = {}): ContractContent {
  return contractSchema.parse(
    buildStumpageDraft({
      ownerObjectId: createTestId(),
      parties: { seller: { name: sellerName }, buyer },
      bankDetails,
    }),
  );
}

it('lists a party once, with the address of its first contract', () => {
  const contracts = [
    buildContract({ buyer: { name: 'Valley Sawmill', address: 'Mühlweg 9' } }),
    buildContract({ buyer: { name: 'valley sawmill', address: 'Mühlweg 7' } }),
  ];

  expect(listKnownParties(contracts)).toEqual([
    { name: 'Valley Sawmill', address: 'Mühlweg 9', email: null },
  ]);
});

describe('completeSellerDetails', () => {
  const earlier = buildContract({ bankDetails: 'DE02 1203' });

  it('takes missing bank details from an earlier contract', () => {
    expect(completeSellerDetails(buildContract(), [earlier]).bankDetails).toBe(
      'DE02 1203',
    );
  });

  it('keeps the bank details from the company settings', () => {
    const draft = buildContract({ bankDetails: 'DE89 3704' });

    expect(completeSellerDetails(draft, [earlier]).bankDetails).toBe(
      'DE89 3704',
    );
  });

  it('takes nothing from a contract of another seller', () => {
    const draft = buildContract({ sellerName: 'Maria Huber' });

    expect(completeSellerDetails(draft, [earlier]).bankDetails).toBe('');
  });
});
