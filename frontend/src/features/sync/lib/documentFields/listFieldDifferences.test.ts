import {
  BUILTIN_ROLE_PERMISSIONS,
  createFormatter,
  togglePermission,
  type AnyDocument,
  type DraftOf,
} from '@standbook/domain';
import {
  buildObject,
  buildSignedFields,
  buildStoredDocument,
  buildStumpageDraft,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';
import { createI18n } from '../../../../locales/createI18n';
import type { FieldContext } from './documentField';
import { listFieldDifferences } from './listFieldDifferences';

const [firstId, secondId] = [createTestId(), createTestId()];
const TITLES = new Map([
  [firstId, 'First'],
  [secondId, 'Second'],
]);
const context: FieldContext = {
  t: createI18n('en').getFixedT('en', [
    'sync',
    'terms',
    'common',
    'members',
    'planting',
    'contracts',
  ]),
  format: createFormatter('en'),
  getTitle: (id) => TITLES.get(id),
  describeObjectField: () => null,
};

function compareEdit<Document extends AnyDocument>(
  document: Document,
  fields: Partial<Document>,
) {
  return listFieldDifferences(document, { ...document, ...fields }, context);
}

it("shows the changed row of a role's permissions", () => {
  const perms = BUILTIN_ROLE_PERMISSIONS.fieldWorker;
  const role = buildStoredDocument({
    entity: 'role',
    id: createTestId(),
    name: 'Hunter',
    perms,
  });

  expect(
    compareEdit(role, { perms: togglePermission(perms, 'stand', 'u') }),
  ).toEqual([{ label: 'Stand', before: 'Read', after: 'Read · Edit' }]);
});

it("names a member's roles", () => {
  const member = buildStoredDocument({
    entity: 'member',
    id: createTestId(),
    userId: null,
    email: null,
    roleId: firstId,
    status: 'active',
  });

  expect(compareEdit(member, { roleId: secondId })).toEqual([
    { label: 'Role', before: 'First', after: 'Second' },
  ]);
});

it('names the targets of a workflow whose target count is unchanged', () => {
  const draft: DraftOf<'workflow'> = {
    entity: 'workflow',
    id: createTestId(),
    regionId: TEST_REGION_ID,
    type: 'survey',
    mode: 'individual',
    objectIds: [firstId],
  };

  expect(
    compareEdit(buildStoredDocument<'workflow'>(draft), {
      objectIds: [secondId],
    }),
  ).toEqual([{ label: 'Objects', before: 'First', after: 'Second' }]);
});

it('shows an imported detail that only one version of an object has', () => {
  expect(
    compareEdit(buildObject(), { attrs: { extraDetails: { Soil: 'Loam' } } }),
  ).toEqual([{ label: 'Soil', before: '', after: 'Loam' }]);
});

describe('a contract', () => {
  const contract = buildStoredDocument<'contract'>(
    buildStumpageDraft({
      ownerObjectId: firstId,
      conditions: 'No felling in May',
    }),
  );

  it('shows its changed terms', () => {
    expect(
      compareEdit(contract, { conditions: 'No felling in June' }),
    ).toMatchObject([
      { before: 'No felling in May', after: 'No felling in June' },
    ]);
  });

  it('shows who signed it', () => {
    expect(compareEdit(contract, buildSignedFields())).toContainEqual({
      label: 'Signed by',
      before: '',
      after: expect.stringContaining('Vera Valley'),
    });
  });
});
