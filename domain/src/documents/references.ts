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

function referTo(id: string | null, entity: Entity): Reference[] {
  return id ? [{ id, entity }] : [];
}

function referToObject(
  id: string | null,
  ...objectTypes: ObjectType[]
): Reference[] {
  return id ? [{ id, entity: 'geoObject', objectTypes }] : [];
}

/** Lists the documents that `content` points to, apart from its region. */
export function listReferences(content: DocumentContent): Reference[] {
  switch (content.entity) {
    case 'region':
      return referTo(content.operationId, 'operation');
    case 'member':
      return referTo(content.roleId, 'role');
    case 'geoObject':
      return referToObject(content.parentId, 'stand', 'subArea');
    case 'landUse':
      return [
        ...referToObject(content.parcelId, 'parcel'),
        ...referTo(content.contractId, 'contract'),
      ];
    case 'owner':
      return referToObject(content.parcelId, 'parcel');
    case 'workflow':
      return [
        ...content.objectIds.flatMap((id) => referTo(id, 'geoObject')),
        ...referTo(content.assigneeId, 'member'),
      ];
    case 'priceListItem':
    case 'actualCost':
      return referToObject(content.fellingSiteId, 'fellingSite');
    case 'contract':
      return content.kind === 'stumpage'
        ? [
            ...referToObject(content.ownerObjectId, 'fellingSite'),
            ...content.parentObjects.flatMap(({ id, type }) =>
              referToObject(id, type),
            ),
          ]
        : [
            ...referToObject(content.ownerObjectId, 'parcel'),
            ...referTo(content.landUseId, 'landUse'),
          ];
    case 'plantingPlan':
      return referToObject(content.standId, 'stand');
    case 'photo':
      return referToObject(content.objectId, content.objectType);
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
