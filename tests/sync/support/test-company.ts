import {
  createUniqueEmail,
  registerCompany,
  type CompanyClient,
} from '@standbook/dev/company/company-client';
import type { ControllableServer } from '@standbook/dev/network/controllable-server';
import type { DraftOf } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { TestDevice } from './test-device';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

export function registerTestCompany(
  server: ControllableServer,
): Promise<CompanyClient> {
  return registerCompany(server, {
    name: 'Anna Berger',
    email: createUniqueEmail(),
    password: 'spruce-and-beech',
    companyName: 'Berger Forestry',
    operationName: 'Home estate',
    regionName: 'North range',
  });
}

/** Saves both files of a photo on `device`, and returns its uncommitted draft. */
export async function savePhotoFiles(
  device: TestDevice,
  object: Pick<DraftOf<'geoObject'>, 'id' | 'regionId' | 'type'>,
  bytes: Uint8Array = JPEG_BYTES,
): Promise<DraftOf<'photo'>> {
  const file = {
    companyId: device.account.companyId,
    bytes,
    mimeType: 'image/jpeg',
  };
  return {
    entity: 'photo',
    id: randomUUID(),
    regionId: object.regionId,
    objectId: object.id,
    objectType: object.type,
    attachmentId: (await device.client.saveAttachment(file)).id,
    thumbnailAttachmentId: (await device.client.saveAttachment(file)).id,
    width: 4,
    height: 3,
  };
}
