import type { GeoObject } from '../documents';
import { buildObject } from '../testing';
import { describeAreaChange } from './area-change';
import { calculateLicenceFigures } from './licence-figures';
import { findDueNotice } from './licence-notice';

const INVOICE_DATE = '2026-10-01';

describe('calculateLicenceFigures', () => {
  it('adds regions without a floating-point error', () => {
    expect(
      calculateLicenceFigures({ lastInvoiceActiveHa: 0.3 }, [0.1, 0.2]),
    ).toEqual({ activeHa: 0.3, changeHa: 0 });
  });

  it('signs a reduction', () => {
    expect(
      calculateLicenceFigures({ lastInvoiceActiveHa: 100 }, [72.4, 26.05])
        .changeHa,
    ).toBe(-1.55);
  });

  it('has no change before the first invoice', () => {
    expect(
      calculateLicenceFigures({ lastInvoiceActiveHa: null }, [5]).changeHa,
    ).toBeNull();
  });
});

describe('describeAreaChange', () => {
  const stand = {
    ...buildObject(),
    areaHa: 6.2,
    createdAt: '2026-03-01T08:00:00.000Z',
  };

  it.each<[string, Partial<GeoObject>, number, number]>([
    ['added', { createdAt: '2026-10-01T15:00:00.000Z' }, 0, 6.2],
    ['activated', {}, 0, 6.2],
    ['resized', {}, 5.85, 0.35],
    ['deactivated', { type: 'otherArea', activeForest: false }, 6.2, -6.2],
    ['archived', { archived: true }, 6.2, -6.2],
    ['deleted', { deleted: true }, 5.85, -5.85],
  ])('reports %s', (reason, fields, invoicedHa, changeHa) => {
    const object = { ...stand, ...fields } as GeoObject;

    expect(describeAreaChange(object, invoicedHa, INVOICE_DATE)).toMatchObject({
      reason,
      changeHa,
    });
  });

  it('ignores a stand that was added and deleted between invoices', () => {
    expect(
      describeAreaChange({ ...stand, deleted: true }, 0, INVOICE_DATE),
    ).toBeNull();
  });
});

describe('findDueNotice', () => {
  const increase = {
    kind: 'increase',
    activeHa: 105,
    createdAt: '2026-11-02T09:00:00.000Z',
  } as const;

  it.each([null, 0])('owes nothing when changeHa is %s', (changeHa) => {
    expect(
      findDueNotice({ activeHa: 100, changeHa }, INVOICE_DATE, []),
    ).toBeNull();
  });

  it('does not repeat the reported figure', () => {
    expect(
      findDueNotice({ activeHa: 105, changeHa: 5 }, INVOICE_DATE, [increase]),
    ).toBeNull();
  });

  it('repeats a figure that was reported against an earlier invoice', () => {
    expect(
      findDueNotice({ activeHa: 105, changeHa: 5 }, '2026-12-01', [increase])
        ?.kind,
    ).toBe('increase');
  });

  it('defers a second notice of one kind by a day', () => {
    expect(
      findDueNotice({ activeHa: 106, changeHa: 6 }, INVOICE_DATE, [increase]),
    ).toEqual({
      kind: 'increase',
      earliestTime: Date.parse('2026-11-03T09:00:00.000Z'),
    });
  });

  it('does not defer a reduction because of an increase', () => {
    expect(
      findDueNotice({ activeHa: 99, changeHa: -1 }, INVOICE_DATE, [increase]),
    ).toEqual({ kind: 'plannedReduction', earliestTime: 0 });
  });
});
