import { isEntity, type DocumentOf, type Entity } from '@standbook/domain';
import type { ImportDto } from '../src/imports/dto/import.dto';
import {
  buildGeoJsonFile,
  buildRowSquare,
  type TestFeature,
} from './geodata-files';
import { importFiles, type ImportSettings } from './import-client';
import type { TestCompany } from './test-company';

export const STANDS: TestFeature[] = [
  {
    geometry: buildRowSquare(0),
    properties: { uuid: 'stand-0001', name: '1 a', baumart: 'Fichte' },
  },
  {
    geometry: buildRowSquare(1),
    properties: { uuid: 'stand-0002', name: '1 b', baumart: 'Buche' },
  },
];

export const MOVED_STAND: TestFeature = {
  geometry: buildRowSquare(5, 0.002),
  properties: { uuid: 'stand-0001', name: '1 c', baumart: 'Fichte' },
};

export function importFeatures(
  { administrator }: TestCompany,
  features: TestFeature[],
  settings?: ImportSettings,
): Promise<ImportDto> {
  return importFiles(administrator, [buildGeoJsonFile(features)], settings);
}

/** Omits the deleted documents. */
export async function listDocuments<E extends Entity>(
  { administrator }: TestCompany,
  entity: E,
): Promise<DocumentOf<E>[]> {
  const { documents } = await administrator.pull('region');
  return documents
    .filter(({ deleted }) => !deleted)
    .filter((document) => isEntity(document, entity));
}

export async function listNames(company: TestCompany): Promise<string[]> {
  return (await listDocuments(company, 'geoObject'))
    .map(({ name }) => name)
    .sort();
}
