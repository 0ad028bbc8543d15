import {
  buildObject,
  buildObjectDraft,
  checkDrafts,
  createTestId,
  TEST_REGION,
} from '../../testing';

const referenceNotFound = { code: 'REFERENCE_NOT_FOUND' };

it('rejects an unknown region', async () => {
  await expect(
    checkDrafts([buildObjectDraft({ regionId: createTestId() })]),
  ).rejects.toMatchObject(referenceNotFound);
});

it('rejects a write into a removed region', async () => {
  const region = { ...TEST_REGION, id: createTestId(), deleted: true };

  await expect(
    checkDrafts([buildObjectDraft({ regionId: region.id })], {
      storedDocuments: [region],
    }),
  ).rejects.toMatchObject({ code: 'REGION_REMOVED' });
});

it('rejects an unknown parent', async () => {
  await expect(
    checkDrafts([buildObjectDraft({ parentId: createTestId() })]),
  ).rejects.toMatchObject(referenceNotFound);
});

it.each([
  ['in another region', buildObject({ regionId: createTestId() })],
  ['of the wrong type', buildObject({ type: 'parcel' })],
])('rejects a parent %s', async (_description, parent) => {
  await expect(
    checkDrafts([buildObjectDraft({ parentId: parent.id })], {
      storedDocuments: [parent],
    }),
  ).rejects.toMatchObject(referenceNotFound);
});

it('accepts a parent from the same change set', async () => {
  const stand = buildObjectDraft();
  const tree = buildObjectDraft({ type: 'habitatTree', parentId: stand.id });

  await expect(checkDrafts([tree, stand])).resolves.toHaveLength(2);
});

it('keeps an existing reference to a document that the reader lacks', async () => {
  const tree = buildObject({ type: 'habitatTree', parentId: createTestId() });

  const [result] = await checkDrafts([{ ...tree, name: 'Old beech' }], {
    storedDocuments: [tree],
  });

  expect(result).toMatchObject({ parentId: tree.parentId });
});
