import { contractSchema, type ContractContent } from '../documents';
import { buildStumpageDraft, createTestId } from '../testing';
import { listContractChanges } from './contract-changes';

const original = contractSchema.parse(
  buildStumpageDraft({ ownerObjectId: createTestId() }),
);

function listChanges(fields: Partial<ContractContent>): unknown[] {
  const edited = contractSchema.parse({ ...original, ...fields });
  return listContractChanges(original, edited, 'en');
}

describe('listContractChanges', () => {
  it('lists only the differing lines of a section', () => {
    expect(listChanges({ fellingDeadline: '2027-03-31' })).toEqual([
      {
        label: 'Measurement and deadlines',
        before: 'Felling deadline: Not agreed',
        after: 'Felling deadline: 31 Mar 2027',
      },
    ]);
  });

  it('lists a section that only one version has', () => {
    expect(listChanges({ conditions: 'No work in April.' })).toEqual([
      { label: 'Terms', before: '–', after: 'No work in April.' },
    ]);
  });
});
