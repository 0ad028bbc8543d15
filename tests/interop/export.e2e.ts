import { requestApi } from '@standbook/dev/company/account';
import {
  EXPORT_FILE_TYPES,
  EXPORT_FORMATS,
  type ExportFormat,
} from '@standbook/domain';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import { test as base, expect } from '../e2e/support/fixtures';
import { addVariedObjects, describeRegion } from './support/export-objects';
import { importAllLayers } from './support/import-file';

const test = base.extend<{
  exportFile: (format: ExportFormat) => Promise<File>;
}>({
  exportFile: async ({ company }, use) => {
    const objectIds = (await addVariedObjects(company)).map(({ id }) => id);
    await use(async (format) => {
      const response = await requestApi(
        company.administrator,
        `/companies/${company.id}/exports`,
        { format, objectIds },
      );
      const name = `export.${EXPORT_FILE_TYPES[format].extension}`;
      return new File([await response.arrayBuffer()], name);
    });
  },
});

for (const format of EXPORT_FORMATS) {
  test(`ogrinfo reads all objects of a ${format} export`, async ({
    exportFile,
  }) => {
    const file = await exportFile(format);
    const filePath = test.info().outputPath(file.name);
    await writeFile(filePath, Buffer.from(await file.arrayBuffer()));

    const report = execFileSync(
      'ogrinfo',
      ['-ro', '-al', format === 'shapefile' ? `/vsizip/${filePath}` : filePath],
      { encoding: 'utf8' },
    );

    const names = [...report.matchAll(/^ {2}name \(String\) = (.*)$/gim)];
    expect(names.map(([, name]) => name).sort()).toEqual([
      '007',
      '12:30',
      'Eichgrund 12/4',
      'Meadows',
      'North track',
      'Łąka <Süd> & "12"',
    ]);
  });

  test(`importing a ${format} export gives the same objects`, async ({
    company,
    exportFile,
  }) => {
    const file = await exportFile(format);
    const region = await company.addRegion('Copy');

    await importAllLayers(company.administrator, region.regionId, file);

    expect(await describeRegion(region)).toEqual(await describeRegion(company));
  });
}
