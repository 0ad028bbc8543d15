import type { DraftOf, GeoObject } from '../documents';
import { createPhotoDraft } from '../objects';
import { canUploadMedia } from '../protocol';
import {
  buildActor,
  buildObject,
  buildStoredDocument,
  checkDrafts,
  createTestId,
} from '../testing';
import { createPermissionMatrix } from './permission-matrix';
import { canAddPhoto } from './permissions';

const actor = buildActor('fieldWorker');
const stand = buildObject();

function buildPhotoOf(object: GeoObject): DraftOf<'photo'> {
  return createPhotoDraft(
    {
      id: createTestId(),
      attachmentId: createTestId(),
      thumbnailAttachmentId: createTestId(),
      width: 4,
      height: 3,
    },
    object,
  );
}

describe('a field worker', () => {
  it('adds a photo to a stand', async () => {
    const documents = await checkDrafts([buildPhotoOf(stand)], {
      actor,
      storedDocuments: [stand],
    });

    expect(documents).toMatchObject([{ entity: 'photo', objectId: stand.id }]);
  });

  it('adds no photo to a parcel, which the role cannot read', async () => {
    const parcel = buildObject({ type: 'parcel' });

    await expect(
      checkDrafts([buildPhotoOf(parcel)], {
        actor,
        storedDocuments: [parcel],
      }),
    ).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });

  it('deletes no photo', async () => {
    const photo = buildStoredDocument<'photo'>(buildPhotoOf(stand));

    await expect(
      checkDrafts([{ ...photo, deleted: true }], {
        actor,
        storedDocuments: [stand, photo],
      }),
    ).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });

  it.each([
    { author: 'own', createdBy: actor.userId, expected: true },
    { author: "a colleague's", createdBy: createTestId(), expected: false },
  ])(
    'may upload the file of $author stand photo: $expected',
    ({ createdBy, expected }) => {
      const photo = buildStoredDocument<'photo'>(buildPhotoOf(stand));

      expect(canUploadMedia(actor, { ...photo, createdBy })).toBe(expected);
    },
  );
});

it.each([
  ['c', true],
  ['u', true],
  ['r', false],
  ['d', false],
])(
  'lets a role with only permission %s on stands add a photo: %s',
  (permission, expected) => {
    const perms = createPermissionMatrix(
      (subject, action) => subject === 'stand' && action === permission,
    );

    expect(canAddPhoto({ builtinKey: null, perms }, 'stand')).toBe(expected);
  },
);
