import type { GeoObject } from '@standbook/domain';
import { expect, test, type Device } from '../e2e/support/fixtures';
import {
  chooseFiles,
  getFigure,
  reviewImport,
  runImport,
} from '../e2e/support/import';
import { listReferenceFiles, readJsonFile } from './reference-data';

interface ExpectedFile {
  feature_count: number;
  features: { id: string | number; area_m2: number }[];
}

interface StandProperties {
  area_type: string;
  species_cd: string | null;
  spec_age: number;
  a_year: number;
}

interface ParcelProperties {
  district: string;
  section: string;
  number: string;
}

function readFeatures<Properties>(
  filePath: string,
): { id: string | number; properties: Properties }[] {
  return (
    readJsonFile(filePath) as {
      features: { id: string | number; properties: Properties }[];
    }
  ).features;
}

async function reviewFile(device: Device, filePath: string): Promise<void> {
  await device.openPath('/imports/new');
  await chooseFiles(device, filePath);
  await reviewImport(device);
}

async function expectNothingNew(
  device: Device,
  filePath: string,
  count: number,
): Promise<void> {
  await reviewFile(device, filePath);
  await expect(device.page.getByText('Nothing to import')).toBeVisible();
  await expect(getFigure(device, 'forecast', 'skippedCount')).toContainText(
    String(count),
  );
}

function sortNumbers(numbers: (number | undefined)[]): (number | undefined)[] {
  return [...numbers].sort((first = 0, second = 0) => first - second);
}

for (const { name, filePath, expected } of listReferenceFiles<ExpectedFile>(
  'stands',
)) {
  const sourceStands = readFeatures<StandProperties>(filePath).filter(
    ({ properties }) => properties.area_type === 'D-STAN',
  );
  const otherAreaCount = expected.feature_count - sourceStands.length;
  const standAreaHa =
    expected.features
      .filter(({ id }) =>
        sourceStands.some((stand) => String(stand.id) === String(id)),
      )
      .reduce((sum, { area_m2 }) => sum + Math.round(area_m2 / 100), 0) / 100;
  const areaText = standAreaHa.toLocaleString('en', {
    minimumFractionDigits: 2,
  });

  test(`${name}: becomes ${sourceStands.length} stands of ${areaText} ha and ${otherAreaCount} inactive other areas, once`, async ({
    company,
    openDevice,
  }) => {
    const device = await openDevice(company.administrator);
    await reviewFile(device, filePath);
    await expect(device.page.getByTestId('import-area-change')).toContainText(
      areaText,
    );

    await runImport(device, expected.feature_count);

    const objects: GeoObject[] = await company.pullDocuments('geoObject');
    const stands = objects.filter((object) => object.type === 'stand');
    const otherAreas = objects.filter(
      ({ type, activeForest }) => type === 'otherArea' && !activeForest,
    );
    expect(otherAreas).toHaveLength(otherAreaCount);
    expect(
      objects.filter((object) => !/^\d+\w* \S+/.test(object.name)),
    ).toEqual([]);
    expect(stands.filter(({ attrs }) => attrs.speciesShares)).toHaveLength(
      sourceStands.filter(({ properties }) => properties.species_cd).length,
    );
    expect(
      sortNumbers(stands.map(({ attrs }) => attrs.establishmentYear)),
    ).toEqual(
      sortNumbers(
        sourceStands.map(
          ({ properties }) => properties.a_year - properties.spec_age,
        ),
      ),
    );

    const secondDevice = await openDevice(await company.addMember('forester'), {
      path: '/table',
    });
    await expect(
      secondDevice.page.getByText(`${expected.feature_count} objects`),
    ).toBeVisible();
    await expectNothingNew(secondDevice, filePath, expected.feature_count);
  });
}

for (const { name, filePath, expected } of listReferenceFiles<ExpectedFile>(
  'parcels',
)) {
  test(`${name}: becomes ${expected.feature_count} parcels with land uses, once`, async ({
    company,
    openDevice,
  }) => {
    const device = await openDevice(company.administrator);
    await reviewFile(device, filePath);

    await runImport(device, expected.feature_count);

    const parcels = await company.pullDocuments('geoObject');
    const landUses = await company.pullDocuments('landUse');
    expect(
      parcels.map((parcel) => `${parcel.type} ${parcel.name}`).sort(),
    ).toEqual(
      readFeatures<ParcelProperties>(filePath)
        .map(
          ({ properties: { district, section, number } }) =>
            `parcel ${district} ${section}-${number}`,
        )
        .sort(),
    );
    expect(new Set(landUses.map(({ parcelId }) => parcelId)).size).toBe(
      expected.feature_count,
    );
    expect(landUses.filter(({ useType }) => useType === 'other')).toEqual([]);

    const secondDevice = await openDevice(await company.addMember('forester'), {
      path: '/table',
    });
    await expect(
      secondDevice.page.getByText(`${expected.feature_count} objects`),
    ).toBeVisible();
    await expectNothingNew(secondDevice, filePath, expected.feature_count);
  });
}
