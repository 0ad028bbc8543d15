import type { Region } from '@standbook/domain';

import { type Organisation, resolveWorkspace } from './workspace';

function buildRegion(
  id: string,
  operationId: string,
  companyId: string,
): Region {
  return { id, operationId, companyId } as Region;
}

const organisation: Organisation = {
  companies: [],
  operations: [],
  regions: [
    buildRegion('north', 'upland', 'eichgrund'),
    buildRegion('river', 'lowland', 'eichgrund'),
    buildRegion('south', 'lowland', 'eichgrund'),
    buildRegion('ridge', 'mountain', 'tannberg'),
  ],
  members: [],
  roles: [],
};

describe('resolveWorkspace', () => {
  it.each([
    [
      'the selected region',
      { regionId: 'south', operationId: 'lowland' },
      'south',
    ],
    [
      'the first region of a selected operation',
      { operationId: 'lowland' },
      'river',
    ],
    [
      'the first region of a selected company',
      { companyId: 'tannberg' },
      'ridge',
    ],
    [
      'a sibling of a removed region',
      { regionId: 'removed', operationId: 'lowland' },
      'river',
    ],
    [
      'another company after a removal from one',
      { companyId: 'removed' },
      'north',
    ],
  ])('opens %s', (_description, ids, expectedRegionId) => {
    expect(resolveWorkspace(organisation, ids).region?.id).toBe(
      expectedRegionId,
    );
  });

  it('opens nothing before the first download', () => {
    expect(resolveWorkspace({ ...organisation, regions: [] }, {})).toEqual({});
  });
});
