import type { DocumentOf, DraftOf } from '../documents';
import { buildStoredDocument, createTestId } from './builders';

interface ParcelReference {
  id: string;
  regionId: string;
}

/** Builds 60 % forest unless `overrides` says otherwise. */
export function buildLandUse(
  parcel: ParcelReference,
  overrides: Partial<DraftOf<'landUse'>> = {},
): DocumentOf<'landUse'> {
  return buildStoredDocument({
    entity: 'landUse',
    id: createTestId(),
    regionId: parcel.regionId,
    parcelId: parcel.id,
    useType: 'forest',
    amount: 60,
    unit: 'pct',
    ...overrides,
  });
}

export function buildOwner(
  parcel: ParcelReference,
  overrides: Partial<DraftOf<'owner'>> = {},
): DocumentOf<'owner'> {
  return buildStoredDocument({
    entity: 'owner',
    id: createTestId(),
    regionId: parcel.regionId,
    parcelId: parcel.id,
    name: 'Maria Huber',
    share: 50,
    ...overrides,
  });
}
