import {
  findDefaultParent,
  isEntity,
  type DocumentOf,
  type DraftOf,
  type Entity,
  type GeoObject,
} from '@standbook/domain';
import { buildObjectDraft } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { pullScope, pushDrafts, type Account } from './account';

/** Omitted fields get the defaults of `buildObjectDraft`. */
export type ObjectInput = Partial<DraftOf<'geoObject'>>;

export interface RegionClient {
  regionId: string;
  /** Returns the region's and the company's documents, deleted ones included. */
  pullDocuments<E extends Entity>(entity: E): Promise<DocumentOf<E>[]>;
  /** Sets `parentId` as the app does, and returns the stored objects in order. */
  addObjects<const Inputs extends readonly ObjectInput[]>(
    inputs: Inputs,
    author?: Account,
  ): Promise<{ -readonly [Index in keyof Inputs]: GeoObject }>;
  getObject(name: string): Promise<GeoObject>;
}

export function createRegionClient(
  administrator: Account,
  regionId: string,
): RegionClient {
  async function pullDocuments<E extends Entity>(
    entity: E,
  ): Promise<DocumentOf<E>[]> {
    const scopes = await Promise.all([
      pullScope(administrator, { companyId: administrator.companyId }),
      pullScope(administrator, { regionId }),
    ]);
    return scopes.flat().filter((document) => isEntity(document, entity));
  }

  async function addObjects(
    inputs: readonly ObjectInput[],
    author = administrator,
  ): Promise<unknown> {
    const existingObjects = await pullDocuments('geoObject');
    const drafts = inputs.map((input) => {
      const draft = buildObjectDraft({ id: randomUUID(), regionId, ...input });
      return {
        parentId: findDefaultParent(draft, existingObjects)?.id,
        ...draft,
      };
    });
    await pushDrafts(author, drafts);
    const objects = await pullDocuments('geoObject');
    const objectsById = new Map(objects.map((object) => [object.id, object]));
    return drafts.map(({ id }) => objectsById.get(id));
  }

  async function getObject(name: string): Promise<GeoObject> {
    const objects = await pullDocuments('geoObject');
    const object = objects.find((candidate) => candidate.name === name);
    if (!object)
      throw new Error(`Region ${regionId} has no object named "${name}"`);
    return object;
  }

  return {
    regionId,
    pullDocuments,
    getObject,
    addObjects: addObjects as RegionClient['addObjects'],
  };
}

export async function addRegion(
  administrator: Account,
  name: string,
): Promise<RegionClient> {
  const documents = await pullScope(administrator, {
    companyId: administrator.companyId,
  });
  const operation = documents.find(
    ({ entity, deleted }) => entity === 'operation' && !deleted,
  );
  if (!operation)
    throw new Error(`Company ${administrator.companyId} has no operation`);
  const id = randomUUID();
  await pushDrafts(administrator, [
    { entity: 'region', id, operationId: operation.id, name },
  ]);
  return createRegionClient(administrator, id);
}
