import { createMemoryReader } from '../changes';
import { buildObject, createTestId, TEST_REGION_ID } from '../testing';
import { WORKFLOW_TYPES } from '../vocabulary';
import {
  createWorkflowDrafts,
  isAllowedWhenRestricted,
  isOverdue,
  suggestWorkflowType,
} from '.';

describe('createWorkflowDrafts', () => {
  const fields = {
    regionId: TEST_REGION_ID,
    type: 'thinning' as const,
    objectIds: ['a', 'b', 'c'],
  };

  it('creates one workflow for each target in individual mode', () => {
    const drafts = createWorkflowDrafts(
      { ...fields, mode: 'individual' },
      createTestId,
    );

    expect(drafts.map(({ objectIds }) => objectIds)).toEqual([
      ['a'],
      ['b'],
      ['c'],
    ]);
  });

  it('creates one workflow for all targets in collective mode', () => {
    const drafts = createWorkflowDrafts(
      { ...fields, mode: 'collective' },
      createTestId,
    );

    expect(drafts).toMatchObject([
      { mode: 'collective', objectIds: ['a', 'b', 'c'] },
    ]);
  });
});

describe('suggestWorkflowType', () => {
  const site = buildObject({ type: 'fellingSite' });
  const calamity = buildObject({ type: 'calamity' });

  it('suggests salvage logging for a felling site with a calamity', async () => {
    expect(
      await suggestWorkflowType(createMemoryReader([calamity]), [site]),
    ).toBe('salvageLogging');
  });

  it('suggests nothing when one target has no damage', async () => {
    expect(
      await suggestWorkflowType(createMemoryReader([]), [calamity, site]),
    ).toBeNull();
  });
});

it('allows three workflow types on restricted objects', () => {
  expect(WORKFLOW_TYPES.filter(isAllowedWhenRestricted)).toEqual([
    'boundaryCheck',
    'survey',
    'huntingMaintenance',
  ]);
});

it.each([
  ['planned', '2027-01-09', true],
  ['inProgress', '2027-01-10', false],
  ['done', '2027-01-09', false],
  ['planned', null, false],
] as const)(
  'isOverdue on 2027-01-10 with status %s and due date %s is %s',
  (status, dueDate, expected) => {
    expect(isOverdue({ status, dueDate }, '2027-01-10')).toBe(expected);
  },
);
