import type { AnyDocument, ErrorCode } from '@standbook/domain';
import {
  buildObject,
  buildStoredDocument,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';
import type { QueueItem } from '../../../sync';
import {
  applyCorrection,
  createCorrectionSchema,
  getCorrectionValues,
  isCorrectable,
} from './correction';

function buildRejectedItem(
  document: AnyDocument,
  action: QueueItem['action'],
  code: ErrorCode,
): QueueItem {
  return {
    id: document.rev,
    companyId: document.companyId,
    editedAt: document.updatedAt,
    documentCount: 1,
    document,
    action,
    error: { code },
  };
}

const stand = buildObject({
  name: '12 a',
  attrs: { yieldClass: 'II', extraDetails: { Soil: 'Loam' } },
});
const owner = buildStoredDocument({
  entity: 'owner',
  id: createTestId(),
  regionId: TEST_REGION_ID,
  parcelId: createTestId(),
  name: 'Ida Brandt',
  share: 60,
});
const documents = [stand, owner];
const values = getCorrectionValues(
  buildRejectedItem(stand, 'update', 'PERMISSION_DENIED'),
  documents,
);

it('offers no correction of a deletion', () => {
  expect(
    isCorrectable(buildRejectedItem(stand, 'delete', 'PERMISSION_DENIED')),
  ).toBe(false);
});

describe('createCorrectionSchema', () => {
  it('requires another region when the region of a new object was removed', () => {
    const item = buildRejectedItem(stand, 'create', 'REGION_REMOVED');

    const { error } = createCorrectionSchema([stand]).safeParse(
      getCorrectionValues(item, [stand]),
    );

    expect(error?.issues).toMatchObject([{ path: ['regionId'] }]);
  });

  it('reports an invalid value at the field of its document', () => {
    const { error } = createCorrectionSchema([owner]).safeParse({
      documents: { [owner.id]: { ...owner, share: 101 } },
    });

    expect(error?.issues).toMatchObject([
      { path: ['documents', owner.id, 'share'] },
    ]);
  });
});

describe('applyCorrection', () => {
  it('keeps everything that was saved when the form is untouched', () => {
    const correction = createCorrectionSchema(documents).parse(values);

    expect(applyCorrection(documents, correction)).toEqual(documents);
  });

  it('corrects a document after the first', () => {
    const correction = {
      documents: { ...values.documents, [owner.id]: { ...owner, share: 40 } },
    };

    expect(applyCorrection(documents, correction)).toMatchObject([
      { name: '12 a' },
      { share: 40 },
    ]);
  });

  it('moves every document to the chosen region', () => {
    expect(
      applyCorrection(documents, { ...values, regionId: 'other' }),
    ).toMatchObject([{ regionId: 'other' }, { regionId: 'other' }]);
  });
});
