import type { ContractSignature, DraftOf } from '../documents';
import { createTestId, TEST_REGION_ID, TEST_TIME } from './builders';

type StumpageDraft = Extract<DraftOf<'contract'>, { kind: 'stumpage' }>;
type UsageDraft = Extract<DraftOf<'contract'>, { kind: 'usage' }>;

const COMMON_FIELDS = {
  entity: 'contract',
  regionId: TEST_REGION_ID,
  parties: {
    seller: { name: 'Eichgrund Forestry', email: 'office@eichgrund.example' },
    buyer: { name: 'Valley Sawmill', email: 'buyer@sawmill.example' },
  },
  subject: {
    companyName: 'Eichgrund Forestry',
    operationName: 'Main estate',
    regionName: 'North range',
    name: 'Winter felling',
    areaHa: 0.83,
  },
} as const;

export function buildStumpageDraft(
  overrides: Partial<StumpageDraft> & Pick<StumpageDraft, 'ownerObjectId'>,
): StumpageDraft {
  return {
    ...COMMON_FIELDS,
    id: createTestId(),
    kind: 'stumpage',
    parentObjects: [],
    prices: [
      {
        assortment: 'Beech sawlog B',
        pricePerM3: 11_200,
        estimatedVolumeM3: 180,
      },
    ],
    ...overrides,
  };
}

export function buildUsageDraft(
  overrides: Partial<UsageDraft> &
    Pick<UsageDraft, 'ownerObjectId' | 'landUseId'>,
): UsageDraft {
  return {
    ...COMMON_FIELDS,
    id: createTestId(),
    kind: 'usage',
    useType: 'agriculture',
    usageKind: 'landLease',
    startDate: '2027-04-01',
    rent: 45_000,
    ...overrides,
  };
}

/** The attachments do not exist and the hash is arbitrary, so a server refuses them. */
export function buildSignedFields(overrides: Partial<ContractSignature> = {}): {
  status: 'signed';
  pdfAttachment: string;
  signature: ContractSignature;
} {
  return {
    status: 'signed',
    pdfAttachment: createTestId(),
    signature: {
      method: 'device',
      signerName: 'Vera Valley',
      signedAt: TEST_TIME,
      imageAttachment: createTestId(),
      hash: 'a'.repeat(64),
      ...overrides,
    },
  };
}
