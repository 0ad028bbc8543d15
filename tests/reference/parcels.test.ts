import { searchParcels, type ParcelQuery } from '@standbook/domain';
import { buildObject, TEST_REGION_ID } from '@standbook/domain/src/testing';
import {
  listParcelIdentifiers,
  type IdentifiedParcel,
} from '@standbook/frontend/src/database';
import { createTestDatabase } from '@standbook/frontend/src/database/testing';

import { listReferenceFiles, readJsonFile } from './reference-data';

interface ExpectedParcels {
  feature_count: number;
  ambiguous_district_number_count: number;
}

interface ParcelFeature {
  /** The cadastral key. */
  id: string;
  properties: {
    district: string;
    district_code: string;
    section: string;
    number: string;
  };
}

describe.each(listReferenceFiles<ExpectedParcels>('parcels'))(
  '$name',
  ({ filePath, expected }) => {
    const { features } = readJsonFile(filePath) as {
      features: ParcelFeature[];
    };
    const objects = features.map(
      ({ id, properties: { district, district_code, section, number } }) =>
        buildObject({
          type: 'parcel',
          name: id,
          attrs: { district, districtCode: district_code, section, number },
        }),
    );
    const ownIds = objects.map(({ id }) => [id]);
    let parcels: IdentifiedParcel[];

    beforeAll(async () => {
      const database = await createTestDatabase(objects);
      parcels = await database.read((reader) =>
        listParcelIdentifiers(reader, [TEST_REGION_ID]),
      );
    });

    function findIds(query: ParcelQuery): string[] {
      const result = searchParcels(parcels, query);
      return result.kind === 'found' ? result.parcels.map(({ id }) => id) : [];
    }

    it(`finds each of ${expected.feature_count} parcels, and no other, by district, section and number`, () => {
      const foundIds = features.map(
        ({ properties: { district, section, number } }) =>
          findIds({ district, section, number }),
      );

      expect(foundIds).toHaveLength(expected.feature_count);
      expect(foundIds).toEqual(ownIds);
    });

    it('finds each parcel, and no other, by its cadastral key', () => {
      expect(
        features.map(({ id }) => findIds({ district: '', number: id })),
      ).toEqual(ownIds);
    });

    it(`asks for the section of ${expected.ambiguous_district_number_count} district and number pairs`, () => {
      const ambiguousPairs = features.flatMap(
        ({ properties: { district, number } }) => {
          const result = searchParcels(parcels, { district, number });
          return result.kind === 'ambiguous' && result.field === 'section'
            ? `${district} ${number}`
            : [];
        },
      );

      expect(new Set(ambiguousPairs).size).toBe(
        expected.ambiguous_district_number_count,
      );
    });
  },
);
