import type { DocumentDraft } from '@standbook/domain';
import {
  buildChangeSet,
  buildLandUse,
  buildUsageDraft,
} from '@standbook/domain/src/testing';
import type { Workbook } from 'exceljs';
import { randomUUID } from 'node:crypto';
import {
  parseWorkbook,
  readSummary,
  receiveReport,
} from '../../test/report-client';
import { setUpServer } from '../../test/suite-server';
import { buildRole, TestCompany } from '../../test/test-company';

function readColumn(
  workbook: Workbook,
  sheetName: string,
  header: string,
): unknown[] {
  const worksheet = workbook.getWorksheet(sheetName);
  const headers = worksheet?.getRow(1).values as unknown[];
  return worksheet?.getColumn(headers.indexOf(header)).values.slice(2) ?? [];
}

async function saveAll(
  { administrator }: TestCompany,
  drafts: DocumentDraft[],
): Promise<void> {
  const changeSet = buildChangeSet(
    drafts.map((draft) => ({ ...draft, rev: undefined })),
  );
  expect(await administrator.push(changeSet)).toEqual(['applied']);
}

describe('an attached report', () => {
  const getServer = setUpServer();
  let company: TestCompany;

  beforeEach(async () => {
    company = await TestCompany.register(getServer());
  });

  async function receiveWorkbook(
    client = company.administrator,
    body: object = {},
  ): Promise<Workbook> {
    const { attachments } = await receiveReport(getServer(), client, body);
    return parseWorkbook(attachments[0]?.content);
  }

  it('lists more stands than one page holds, in natural order', async () => {
    const names = Array.from(
      { length: 300 },
      (_, index) => `Stand ${index + 1}`,
    );
    await saveAll(
      company,
      [...names].reverse().map((name) => company.buildObject({ name })),
    );

    expect(readColumn(await receiveWorkbook(), 'Stands', 'Name')).toEqual([
      ...names,
      'Total',
    ]);
  });

  it('counts neither archived nor deleted stands as active forest area', async () => {
    await saveAll(company, [
      company.buildObject({ name: 'A' }),
      company.buildObject({ name: 'B', archived: true }),
      company.buildObject({ name: 'C', deleted: true }),
    ]);

    const workbook = await receiveWorkbook();

    expect(readColumn(workbook, 'Stands', 'Active forest area (ha)')).toEqual([
      0.83,
      0,
      { formula: 'SUBTOTAL(109,E2:E3)', result: 0.83 },
    ]);
    expect(readSummary(workbook)).toMatchObject({
      'Active forest area (ha)': 0.83,
      Stands: 2,
    });
  });

  it('freezes the header and filters the rows above the totals', async () => {
    await saveAll(company, [company.buildObject()]);

    expect((await receiveWorkbook()).getWorksheet('Stands')).toMatchObject({
      views: [{ state: 'frozen', ySplit: 1 }],
      autoFilter: expect.stringMatching(/^A1:[A-Z]+2$/),
    });
  });

  it('writes costs as dates and euros', async () => {
    const fellingSite = company.buildObject({ type: 'fellingSite' });
    const costs = [10, 20].map<DocumentDraft>((amount, index) => ({
      entity: 'actualCost',
      id: randomUUID(),
      regionId: company.regionId,
      fellingSiteId: fellingSite.id,
      date: `2027-01-0${index + 1}`,
      volumeM3: 1,
      amount,
    }));
    await saveAll(company, [fellingSite, ...costs]);

    const workbook = await receiveWorkbook();

    expect(readColumn(workbook, 'Costs', 'Date')[0]).toEqual(
      new Date('2027-01-01T00:00Z'),
    );
    expect(readColumn(workbook, 'Costs', 'Amount (€)')).toMatchObject([
      0.1,
      0.2,
      { result: 0.3 },
    ]);
  });

  it('lists the land uses of existing parcels in hectares', async () => {
    const parcels = [false, true].map((deleted) =>
      company.buildObject({ type: 'parcel', deleted }),
    );
    await saveAll(company, [
      ...parcels,
      ...parcels.map((parcel) => buildLandUse(parcel)),
    ]);

    expect(
      readColumn(await receiveWorkbook(), 'Land uses', 'Area (ha)'),
    ).toMatchObject([0.5, { result: 0.5 }]);
  });

  it('lists a usage contract with its rent in euros', async () => {
    const parcel = company.buildObject({ type: 'parcel' });
    const landUse = buildLandUse(parcel);
    const contract = buildUsageDraft({
      regionId: company.regionId,
      ownerObjectId: parcel.id,
      landUseId: landUse.id,
      rent: 45_050,
    });
    await saveAll(company, [parcel, landUse, contract]);

    expect(
      readColumn(await receiveWorkbook(), 'Contracts', 'Net rent (€)'),
    ).toEqual([450.5]);
  });

  it('values a price at its estimated volume', async () => {
    const fellingSite = company.buildObject({ type: 'fellingSite' });
    await saveAll(company, [
      fellingSite,
      {
        entity: 'priceListItem',
        id: randomUUID(),
        regionId: company.regionId,
        fellingSiteId: fellingSite.id,
        assortment: 'Beech sawlog B',
        pricePerM3: 11_200,
        estimatedVolumeM3: 180,
      },
    ]);

    expect(
      readColumn(await receiveWorkbook(), 'Prices', 'Estimated net value (€)'),
    ).toMatchObject([20_160, { result: 20_160 }]);
  });

  it('names the targets of each workflow', async () => {
    const stands = ['10', '9', '11'].map((name) =>
      company.buildObject({ name }),
    );
    const workflows = [stands.slice(0, 2), stands.slice(1)].map<DocumentDraft>(
      (targets, index) => ({
        entity: 'workflow',
        id: randomUUID(),
        regionId: company.regionId,
        type: 'survey',
        mode: 'collective',
        dueDate: `2027-01-0${index + 1}`,
        objectIds: targets.map(({ id }) => id),
      }),
    );
    await saveAll(company, [...stands, ...workflows]);

    expect(readColumn(await receiveWorkbook(), 'Workflows', 'Objects')).toEqual(
      ['9; 10', '9; 11'],
    );
  });

  it('covers only the requested region', async () => {
    const region = company.buildRegion();
    await saveAll(company, [
      region,
      company.buildObject({ name: 'North' }),
      company.buildObject({ name: 'South', regionId: region.id }),
    ]);

    const workbook = await receiveWorkbook(company.administrator, {
      scopeId: region.id,
    });

    expect(readColumn(workbook, 'Stands', 'Name')).toEqual(['South', 'Total']);
  });

  it('uses the requested language', async () => {
    await saveAll(company, [
      company.buildObject({ type: 'habitatTree', attrs: { species: 'BU' } }),
    ]);

    const workbook = await receiveWorkbook(company.administrator, {
      language: 'de',
    });

    expect(readColumn(workbook, 'Habitatbäume', 'Baumart')).toEqual([
      'Rotbuche',
    ]);
  });

  describe('for a role that reads only markers and workflows', () => {
    let workbook: Workbook;

    beforeEach(async () => {
      const role = buildRole(
        (subject) => subject === 'marker' || subject === 'workflow',
      );
      const stand = company.buildObject({ name: 'Hidden stand' });
      const marker = company.buildObject({
        type: 'marker',
        name: 'Gate',
        parentId: stand.id,
      });
      await saveAll(company, [
        role,
        stand,
        marker,
        {
          entity: 'workflow',
          id: randomUUID(),
          regionId: company.regionId,
          type: 'survey',
          mode: 'collective',
          objectIds: [stand.id, marker.id],
        },
      ]);
      workbook = await receiveWorkbook(await company.addMember(role));
    });

    it('has no other sheets', () => {
      expect(workbook.worksheets.map(({ name }) => name)).toEqual([
        'Summary',
        'Markers',
        'Workflows',
      ]);
    });

    it('names no stand as a parent or target', () => {
      const text = JSON.stringify(
        workbook.worksheets.map((worksheet) => worksheet.getSheetValues()),
      );

      expect(readColumn(workbook, 'Workflows', 'Objects')).toEqual(['Gate']);
      expect(text).not.toContain('Hidden stand');
    });
  });
});
