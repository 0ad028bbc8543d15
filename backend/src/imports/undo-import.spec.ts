import { buildRowSquare, type TestFeature } from '../../test/geodata-files';
import { waitForImport } from '../../test/import-client';
import {
  importFeatures,
  listDocuments,
  listNames,
  MOVED_STAND,
  STANDS,
} from '../../test/import-fixtures';
import { setUpServer } from '../../test/suite-server';
import { TestCompany } from '../../test/test-company';
import type { ImportDto } from './dto/import.dto';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

async function undoImport({ id }: ImportDto): Promise<ImportDto> {
  await company.administrator.post(`/imports/${id}/undo`).expect(202);
  return waitForImport(company.administrator, id);
}

function buildParcel(landUses: string): TestFeature {
  return {
    geometry: buildRowSquare(0),
    properties: {
      gemarkung: 'Berk',
      flur: 2,
      flurstueck: '7',
      tntxt: landUses,
    },
  };
}

describe('undoing an import', () => {
  it('deletes what it stored and restores what it updated', async () => {
    await importFeatures(company, STANDS);
    const second = await importFeatures(company, [
      MOVED_STAND,
      { geometry: buildRowSquare(9) },
    ]);

    expect(await undoImport(second)).toMatchObject({
      status: 'undone',
      revertedCount: 2,
    });
    expect(await listNames(company)).toEqual(['1 a', '1 b']);
  });

  it('restores the land uses that it replaced', async () => {
    await importFeatures(company, [buildParcel('Wald;9000|Weg;3000')]);

    await undoImport(
      await importFeatures(company, [buildParcel('Wald;5000|Moor;7000')]),
    );

    const rows = (await listDocuments(company, 'landUse')).map(
      ({ useType, amount }) => `${useType} ${amount}`,
    );
    expect(rows.sort()).toEqual(['forest 0.9', 'track 0.3']);
  });

  it('keeps an object that was edited since', async () => {
    const result = await importFeatures(company, STANDS);
    const stands = await listDocuments(company, 'geoObject');
    for (const stand of stands.filter(({ name }) => name === '1 a')) {
      await company.administrator.save({ ...stand, name: 'Edited' });
    }

    expect(await undoImport(result)).toMatchObject({
      revertedCount: 1,
      keptCount: 1,
    });
    expect(await listNames(company)).toEqual(['Edited']);
  });
});
