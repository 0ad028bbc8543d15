import type { DraftOf, GeoObject, Photo } from '../documents';

/** A photo whose files are stored, but which belongs to no object yet. */
export type NewPhoto = Pick<
  Photo,
  'id' | 'attachmentId' | 'thumbnailAttachmentId' | 'width' | 'height'
>;

export function createPhotoDraft(
  photo: NewPhoto,
  object: Pick<GeoObject, 'id' | 'regionId' | 'type'>,
): DraftOf<'photo'> {
  return {
    ...photo,
    entity: 'photo',
    regionId: object.regionId,
    objectId: object.id,
    objectType: object.type,
  };
}
