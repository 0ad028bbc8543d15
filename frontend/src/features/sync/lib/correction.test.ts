import type { AnyDocument, ErrorCode } from '@standbook/domain';
import { buildObject } from '@standbook/domain/src/testing';
import type { QueueItem } from '../../../sync';
import { applyCorrection, getCorrectableValues } from './correction';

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

describe('getCorrectableValues', () => {
  const stand = buildObject({ type: 'stand', name: 'Stand 33 b' });

  it('asks for another region when the region of a new object was removed', () => {
    const item = buildRejectedItem(stand, 'create', 'REGION_REMOVED');

    expect(getCorrectableValues(item)).toEqual({
      name: 'Stand 33 b',
      regionId: '',
    });
  });

  it('offers nothing for a deletion', () => {
    const item = buildRejectedItem(stand, 'delete', 'PERMISSION_DENIED');

    expect(getCorrectableValues(item)).toEqual({});
  });
});

describe('applyCorrection', () => {
  const documents = [
    buildObject({ type: 'stand', name: 'First' }),
    buildObject({ type: 'stand', name: 'Second' }),
  ];

  it('renames only the first document', () => {
    expect(applyCorrection(documents, { name: 'Renamed' })).toMatchObject([
      { name: 'Renamed' },
      { name: 'Second' },
    ]);
  });

  it('moves every document to the chosen region', () => {
    expect(applyCorrection(documents, { regionId: 'other' })).toMatchObject([
      { regionId: 'other' },
      { regionId: 'other' },
    ]);
  });
});
