import { computeSignatureHash, type DraftOf } from '@standbook/domain';
import {
  buildChangeSet,
  buildStumpageDraft,
} from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { updateLicence } from '../src/companies/companies.service';
import { computeSha256 } from '../src/media/media-storage';
import { setUpServer } from './suite-server';
import { PDF_BYTES, type TestClient } from './test-client';
import { TestCompany } from './test-company';

type StoredContract = DraftOf<'contract'> & { rev: string };

const EARLIER = { editedAt: '2026-01-04T10:00:00.000Z' };
const LATER = { editedAt: '2026-01-04T11:00:00.000Z' };
const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const getServer = setUpServer();

let company: TestCompany;
let forester: TestClient;
let site: DraftOf<'geoObject'>;

function buildDraft(): DraftOf<'contract'> {
  return buildStumpageDraft({
    id: randomUUID(),
    regionId: company.regionId,
    ownerObjectId: site.id,
  });
}

/** Uploads the files as a device does, and returns `draft` as signed. */
async function signDraft(
  client: TestClient,
  draft: StoredContract,
  signerName = 'Vera Valley',
): Promise<StoredContract> {
  const [pdfAttachment, imageAttachment] = [randomUUID(), randomUUID()];
  await client.uploadFile(
    { id: pdfAttachment, documentId: draft.id },
    PDF_BYTES,
  );
  await client.uploadFile(
    { id: imageAttachment, documentId: draft.id },
    PNG_BYTES,
  );
  const signer = {
    method: 'device',
    signerName,
    signedAt: EARLIER.editedAt,
  } as const;
  const hash = await computeSignatureHash(
    {
      contractId: draft.id,
      signer,
      pdfBytes: PDF_BYTES,
      imageBytes: PNG_BYTES,
    },
    (bytes) => computeSha256(Buffer.from(bytes)),
  );
  return {
    ...draft,
    status: 'signed',
    pdfAttachment,
    signature: { ...signer, imageAttachment, hash },
  };
}

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  forester = await company.addMember('forester');
  site = await forester.save(company.buildObject({ type: 'fellingSite' }));
});

describe('a free company', () => {
  it('cannot create a stumpage contract', async () => {
    expect(await forester.push(buildChangeSet([buildDraft()]))).toEqual([
      'PRO_TIER_REQUIRED',
    ]);
  });
});

describe('a stumpage contract', () => {
  let draft: StoredContract;

  beforeEach(async () => {
    await updateLicence(getServer().context, company.id, { tier: 'pro' });
    draft = await forester.save(buildDraft(), EARLIER);
  });

  it('rejects an edit of its signed revision', async () => {
    const signed = await forester.save(await signDraft(forester, draft));

    const outcomes = await company.administrator.push(
      buildChangeSet([{ ...signed, conditions: 'Changed' }]),
    );

    expect(outcomes).toEqual(['CONTRACT_LOCKED']);
  });

  it.each([
    ['edit', { conditions: 'Changed' }],
    ['void', { status: 'void' }],
    ['deletion', { deleted: true }],
  ] as const)(
    'stays signed when a later %s of its draft arrives',
    async (_description, fields) => {
      const signed = await forester.save(
        await signDraft(forester, draft),
        EARLIER,
      );

      await company.administrator.save({ ...draft, ...fields }, LATER);

      expect(await forester.pullDocument(draft)).toMatchObject({
        rev: signed.rev,
        status: 'signed',
        conditions: '',
        deleted: false,
      });
    },
  );

  it('takes an offline signature over a later draft edit, with the wording that was signed', async () => {
    await company.administrator.save(
      { ...draft, conditions: 'Changed' },
      LATER,
    );

    await forester.save(await signDraft(forester, draft), EARLIER);

    expect(await forester.pullDocument(draft)).toMatchObject({
      status: 'signed',
      conditions: '',
    });
    expect(await company.administrator.pullOpenConflicts()).toMatchObject([
      { losingContent: { conditions: 'Changed' } },
    ]);
  });

  it('keeps a late signature in history and tells its author', async () => {
    await company.administrator.save(
      await signDraft(company.administrator, draft, 'First Signer'),
      EARLIER,
    );

    const late = await forester.save(
      await signDraft(forester, draft, 'Late Signer'),
      LATER,
    );

    const { revisions } = await forester.getHistory(draft.id);
    expect(await forester.pullDocument(draft)).toMatchObject({
      signature: { signerName: 'First Signer' },
    });
    expect(revisions.map(({ document }) => document.rev)).toContain(late.rev);
    expect(await forester.pullOpenConflicts()).toMatchObject([
      { losingContent: { signature: { signerName: 'Late Signer' } } },
    ]);
  });

  it('stays void when an offline signature arrives', async () => {
    const voided: StoredContract = { ...draft, status: 'void' };
    await company.administrator.save(voided, EARLIER);

    await forester.save(await signDraft(forester, draft), LATER);

    expect(await forester.pullDocument(draft)).toMatchObject({
      status: 'void',
      signature: null,
    });
  });

  it('does not change with the price list, the company terms or the site', async () => {
    const price = await forester.save({
      entity: 'priceListItem',
      id: randomUUID(),
      regionId: company.regionId,
      fellingSiteId: site.id,
      assortment: 'Beech sawlog B',
      pricePerM3: 11_200,
    });
    await forester.save(await signDraft(forester, draft));
    const expected = await forester.pullDocument(draft);
    const companyDocument = await forester.pullDocument(
      company.getInitialDocument('company'),
    );

    await forester.save({ ...price, pricePerM3: 1 });
    await forester.save(
      { ...site, name: 'Renamed' },
      { editedAt: new Date().toISOString() },
    );
    await company.administrator.save({
      ...companyDocument,
      conditions: 'New terms',
      vatRatePercent: 7,
    });

    expect(await forester.pullDocument(draft)).toEqual(expected);
  });
});
