import type { AnyDocument, Contract, DraftOf } from '../../documents';
import type { Actor } from '../../permissions';
import {
  buildLandUse,
  buildObject,
  buildSignedFields,
  buildStoredDocument,
  buildStumpageDraft,
  buildUsageDraft,
  checkDrafts,
  createTestId,
  TEST_COMPANY_ID,
  TEST_TIME,
} from '../../testing';

const SYSTEM: Actor = { kind: 'system', userId: null };

function buildCompany(tier: 'free' | 'pro'): AnyDocument {
  return buildStoredDocument({
    entity: 'company',
    id: TEST_COMPANY_ID,
    name: 'Eichgrund Forestry',
    tier,
  });
}

const site = buildObject({ type: 'fellingSite' });
const parcel = buildObject({ type: 'parcel' });
const landUse = buildStoredDocument({
  ...buildLandUse(parcel),
  amount: 30,
  unit: 'pct',
});

const draft: Contract = buildStoredDocument(
  buildStumpageDraft({ ownerObjectId: site.id }),
);
const sent: Contract = {
  ...draft,
  status: 'sent',
  sentAt: TEST_TIME,
  pdfAttachment: createTestId(),
};
const signed: Contract = { ...draft, ...buildSignedFields() };
const voided: Contract = { ...signed, status: 'void' };
const lease: Contract = buildStoredDocument(
  buildUsageDraft({ ownerObjectId: parcel.id, landUseId: landUse.id }),
);
const signedLease: Contract = { ...lease, ...buildSignedFields() };

interface WriteOptions {
  stored?: Contract;
  actor?: Actor;
  tier?: 'free' | 'pro';
}

/** Resolves to `applied` or the error code. */
function writeContract(
  next: DraftOf<'contract' | 'geoObject' | 'landUse'>,
  { stored, actor, tier = 'pro' }: WriteOptions = {},
): Promise<string> {
  const storedDocuments = [
    buildCompany(tier),
    site,
    parcel,
    landUse,
    ...(stored ? [stored] : []),
  ];
  return checkDrafts([next], { actor, storedDocuments }).then(
    () => 'applied',
    ({ code }: { code: string }) => code,
  );
}

describe('a draft', () => {
  it('can be signed on the device', async () => {
    expect(await writeContract(signed, { stored: draft })).toBe('applied');
  });

  it('cannot be marked as sent by a member', async () => {
    expect(await writeContract(sent, { stored: draft })).toBe(
      'CONTRACT_SERVER_ONLY',
    );
  });

  it('can be marked as sent by the server', async () => {
    expect(await writeContract(sent, { stored: draft, actor: SYSTEM })).toBe(
      'applied',
    );
  });

  it('cannot be sent without the e-mail address of the buyer', async () => {
    const parties = { ...sent.parties, buyer: { name: 'Valley Sawmill' } };

    expect(
      await writeContract(
        { ...sent, parties },
        { stored: draft, actor: SYSTEM },
      ),
    ).toBe('CONTRACT_EMAIL_MISSING');
  });

  it.each([
    ['a PDF', { ...signed, pdfAttachment: null }],
    ['a signature', { ...signed, signature: null }],
    ['an image', { ...draft, ...buildSignedFields({ imageAttachment: null }) }],
  ])('cannot be signed without %s', async (_description, next) => {
    expect(await writeContract(next, { stored: draft })).toBe(
      'CONTRACT_STATE_INVALID',
    );
  });

  it('cannot carry a signature into the void status', async () => {
    expect(await writeContract(voided, { stored: draft })).toBe(
      'CONTRACT_STATE_INVALID',
    );
  });

  it('rejects a removal deadline before the felling deadline', async () => {
    const deadlines = {
      fellingDeadline: '2027-03-01',
      removalDeadline: '2027-02-28',
    };

    expect(await writeContract({ ...draft, ...deadlines })).toBe(
      'VALIDATION_FAILED',
    );
  });
});

describe('a sent contract', () => {
  const signedByEmail = { ...sent, ...buildSignedFields({ method: 'email' }) };

  it('returns to draft when it is edited', async () => {
    expect(
      await writeContract({ ...draft, conditions: 'New' }, { stored: sent }),
    ).toBe('applied');
  });

  it('cannot keep its PDF under other wording', async () => {
    const next = {
      ...draft,
      conditions: 'New',
      pdfAttachment: sent.pdfAttachment,
    };

    expect(await writeContract(next, { stored: sent })).toBe(
      'CONTRACT_STATE_INVALID',
    );
  });

  it('takes no e-mail signature from a member', async () => {
    expect(await writeContract(signedByEmail, { stored: sent })).toBe(
      'CONTRACT_SERVER_ONLY',
    );
  });

  it('takes an e-mail signature even after the company has left Pro', async () => {
    expect(
      await writeContract(signedByEmail, {
        stored: sent,
        actor: SYSTEM,
        tier: 'free',
      }),
    ).toBe('applied');
  });

  it('cannot be deleted', async () => {
    expect(
      await writeContract({ ...sent, deleted: true }, { stored: sent }),
    ).toBe('CONTRACT_LOCKED');
  });
});

describe('a signed contract', () => {
  it('can be voided', async () => {
    expect(await writeContract(voided, { stored: signed })).toBe('applied');
  });

  it.each([
    ['an edit', { ...signed, conditions: 'New' }],
    ['the restore of its draft', draft],
    ['a second signature', { ...draft, ...buildSignedFields() }],
    [
      'a void that changes more than the status',
      { ...voided, conditions: 'New' },
    ],
    ['deletion', { ...signed, deleted: true }],
  ])('rejects %s', async (_description, next) => {
    expect(await writeContract(next, { stored: signed })).toBe(
      'CONTRACT_LOCKED',
    );
  });

  it('stays void once it is voided', async () => {
    expect(await writeContract(signed, { stored: voided })).toBe(
      'CONTRACT_LOCKED',
    );
  });
});

describe('a free company', () => {
  it('cannot edit a stumpage draft', async () => {
    expect(
      await writeContract(
        { ...draft, conditions: 'New' },
        { stored: draft, tier: 'free' },
      ),
    ).toBe('PRO_TIER_REQUIRED');
  });

  it('can void a stumpage contract', async () => {
    expect(await writeContract(voided, { stored: signed, tier: 'free' })).toBe(
      'applied',
    );
  });

  it('can sign a usage contract', async () => {
    expect(
      await writeContract(signedLease, { stored: lease, tier: 'free' }),
    ).toBe('applied');
  });
});

describe('a hunting lease', () => {
  it.each([
    ['device', 'CONTRACT_PAPER_ONLY'],
    ['paper', 'applied'],
  ] as const)(
    'answers the method %s with %s',
    async (method, expectedOutcome) => {
      const next = {
        ...lease,
        usageKind: 'huntingLease' as const,
        ...buildSignedFields({ method }),
      };

      expect(await writeContract(next)).toBe(expectedOutcome);
    },
  );
});

describe('the subject of a contract', () => {
  it.each([
    ['a felling site with a sent contract', site, sent],
    ['a felling site with a signed contract', site, signed],
    ['a parcel with a signed lease', parcel, signedLease],
    ['a land use with a signed lease', landUse, signedLease],
  ])('cannot be deleted: %s', async (_description, subject, stored) => {
    expect(await writeContract({ ...subject, deleted: true }, { stored })).toBe(
      'CONTRACT_PREVENTS_DELETION',
    );
  });

  it.each([draft, voided])(
    'can be deleted under a $status contract',
    async (stored) => {
      expect(await writeContract({ ...site, deleted: true }, { stored })).toBe(
        'applied',
      );
    },
  );

  it.each([{ amount: 31 }, { useType: 'heath' as const }])(
    'keeps a land use from changing to %o while signed',
    async (fields) => {
      expect(
        await writeContract({ ...landUse, ...fields }, { stored: signedLease }),
      ).toBe('LAND_USE_LOCKED');
    },
  );

  it('frees a land use once its contract is void', async () => {
    expect(
      await writeContract(
        { ...landUse, amount: 31 },
        { stored: { ...signedLease, status: 'void' } },
      ),
    ).toBe('applied');
  });
});
