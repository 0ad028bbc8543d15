import type { ObjectType } from '../vocabulary';
import type { DocumentContent, Entity } from './document';

export interface Reference {
  id: string;
  entity: Entity;
  /** The object types that the target may have; any type when absent. */
  objectTypes?: readonly ObjectType[];
}

/** The field by which each entity belongs to another document. Stores index it. */
export const OWNER_FIELD_BY_ENTITY: Partial<Record<Entity, string>> = {
  region: 'operationId',
  member: 'roleId',
  conflict: 'documentId',
  geoObject: 'parentId',
  landUse: 'parcelId',
  owner: 'parcelId',
  priceListItem: 'fellingSiteId',
  actualCost: 'fellingSiteId',
  contract: 'ownerObjectId',
  plantingPlan: 'standId',
  photo: 'objectId',
};

export function getOwnerId(content: DocumentContent): string | null {
  const field = OWNER_FIELD_BY_ENTITY[content.entity];
  const fields: Record<string, unknown> = content;
  const ownerId = field && fields[field];
  return typeof ownerId === 'string' ? ownerId : null;
}

function listEntityReferences(id: string | null, entity: Entity): Reference[] {
  return id ? [{ id, entity }] : [];
}

function listObjectReferences(
  id: string | null,
  ...objectTypes: ObjectType[]
): Reference[] {
  return id ? [{ id, entity: 'geoObject', objectTypes }] : [];
}

/** Lists the documents that `content` points to, apart from its region. */
export function listReferences(content: DocumentContent): Reference[] {
  switch (content.entity) {
    case 'region':
      return listEntityReferences(content.operationId, 'operation');
    case 'member':
      return listEntityReferences(content.roleId, 'role');
    case 'geoObject':
      return listObjectReferences(content.parentId, 'stand', 'subArea');
    case 'landUse':
      return [
        ...listObjectReferences(content.parcelId, 'parcel'),
        ...listEntityReferences(content.contractId, 'contract'),
      ];
    case 'owner':
      return listObjectReferences(content.parcelId, 'parcel');
    case 'workflow':
      return [
        ...content.objectIds.flatMap((id) =>
          listEntityReferences(id, 'geoObject'),
        ),
        ...listEntityReferences(content.assigneeId, 'member'),
      ];
    case 'priceListItem':
    case 'actualCost':
      return listObjectReferences(content.fellingSiteId, 'fellingSite');
    case 'contract':
      return content.kind === 'stumpage'
        ? [
            ...listObjectReferences(content.ownerObjectId, 'fellingSite'),
            ...content.parentObjects.flatMap(({ id, type }) =>
              listObjectReferences(id, type),
            ),
          ]
        : [
            ...listObjectReferences(content.ownerObjectId, 'parcel'),
            ...listEntityReferences(content.landUseId, 'landUse'),
          ];
    case 'plantingPlan':
      return listObjectReferences(content.standId, 'stand');
    case 'photo':
      return listObjectReferences(content.objectId, content.objectType);
    case 'company':
    case 'operation':
    case 'role':
    case 'licenceEvent':
    case 'wmsLayer':
    case 'conflict':
      return [];
  }
}

/** Lists the media files that `content` owns. */
export function listAttachmentIds(content: DocumentContent): string[] {
  if (content.entity === 'photo') {
    return [content.thumbnailAttachmentId, content.attachmentId];
  }
  if (content.entity === 'contract') {
    return [content.pdfAttachment, content.signature?.imageAttachment].filter(
      (id) => typeof id === 'string',
    );
  }
  return [];
}
