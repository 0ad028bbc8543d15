import type { DraftOf } from '../../documents';
import {
  buildObject,
  buildSquare,
  buildStoredDocument,
  checkDrafts,
  createTestId,
  TEST_REGION_ID,
} from '../../testing';

const meadow = buildObject({ type: 'otherArea', activeForest: false });
const hide = buildObject({ type: 'huntingFacility' });
const stand = buildObject({ geometry: buildSquare({ west: 12 }) });
const storedDocuments = [meadow, hide, stand];
const RESTRICTED = { code: 'WORKFLOW_TYPE_RESTRICTED' };

function buildWorkflow(
  overrides: Partial<DraftOf<'workflow'>> = {},
): DraftOf<'workflow'> {
  return {
    entity: 'workflow',
    id: createTestId(),
    regionId: TEST_REGION_ID,
    type: 'thinning',
    mode: 'collective',
    objectIds: [hide.id],
    ...overrides,
  };
}

describe('a new workflow', () => {
  it.each([
    ['an object inside an inactive area', [hide.id]],
    ['the inactive area itself', [meadow.id]],
    ['a selection with one restricted target', [stand.id, hide.id]],
  ])('is refused as thinning on %s', async (_description, objectIds) => {
    await expect(
      checkDrafts([buildWorkflow({ objectIds })], { storedDocuments }),
    ).rejects.toMatchObject(RESTRICTED);
  });

  it('is accepted with a permitted type', async () => {
    await expect(
      checkDrafts([buildWorkflow({ type: 'survey' })], { storedDocuments }),
    ).resolves.toHaveLength(1);
  });

  it('is accepted as thinning once the area is archived', async () => {
    await expect(
      checkDrafts([buildWorkflow()], {
        storedDocuments: [{ ...meadow, archived: true }, hide],
      }),
    ).resolves.toHaveLength(1);
  });
});

describe('an existing workflow', () => {
  function checkEdit(
    stored: Partial<DraftOf<'workflow'>>,
    edit: Partial<DraftOf<'workflow'>>,
  ) {
    const workflow = buildStoredDocument(buildWorkflow(stored));
    return checkDrafts([{ ...workflow, ...edit }], {
      storedDocuments: [...storedDocuments, workflow],
    });
  }

  it('can be completed after its target became restricted', async () => {
    await expect(checkEdit({}, { status: 'done' })).resolves.toMatchObject([
      { status: 'done' },
    ]);
  });

  it('cannot change to a forbidden type', async () => {
    await expect(
      checkEdit({ type: 'survey' }, { type: 'planting' }),
    ).rejects.toMatchObject(RESTRICTED);
  });

  it('cannot gain a restricted target', async () => {
    await expect(
      checkEdit({ objectIds: [stand.id] }, { objectIds: [stand.id, hide.id] }),
    ).rejects.toMatchObject(RESTRICTED);
  });
});
