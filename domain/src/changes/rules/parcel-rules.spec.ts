import {
  buildLandUse,
  buildObject,
  buildOwner,
  buildSquare,
  checkDrafts,
} from '../../testing';

/** 0.83 ha. */
const parcel = buildObject({ type: 'parcel' });

it('rejects a land use that raises the stored sum above 100 percent', async () => {
  const rows = [60, 30].map((amount) => buildLandUse(parcel, { amount }));

  await expect(
    checkDrafts([buildLandUse(parcel, { amount: 20 })], {
      storedDocuments: [parcel, ...rows],
    }),
  ).rejects.toMatchObject({
    code: 'LAND_USE_SUM_EXCEEDED',
    details: { actualSum: 110, maximumSum: 100, documentId: parcel.id },
  });
});

it('does not count a row that the same change set deletes', async () => {
  const row = buildLandUse(parcel);

  await expect(
    checkDrafts([{ ...row, deleted: true }, buildLandUse(parcel)], {
      storedDocuments: [parcel, row],
    }),
  ).resolves.toHaveLength(2);
});

it('sums the rows of each parcel separately', async () => {
  const otherParcel = buildObject({ type: 'parcel' });

  await expect(
    checkDrafts([buildLandUse(parcel), buildLandUse(otherParcel)], {
      storedDocuments: [parcel, otherParcel],
    }),
  ).resolves.toHaveLength(2);
});

it('rejects a row whose unit differs from the stored rows', async () => {
  await expect(
    checkDrafts([buildLandUse(parcel, { amount: 0.1, unit: 'ha' })], {
      storedDocuments: [parcel, buildLandUse(parcel)],
    }),
  ).rejects.toMatchObject({ code: 'LAND_USE_UNITS_MIXED' });
});

it('rejects an outline that shrinks below its hectare rows', async () => {
  const row = buildLandUse(parcel, { amount: 0.8, unit: 'ha' });

  await expect(
    checkDrafts([{ ...parcel, geometry: buildSquare({ sizeDeg: 0.0005 }) }], {
      storedDocuments: [parcel, row],
    }),
  ).rejects.toMatchObject({ code: 'LAND_USE_AREA_EXCEEDED' });
});

it('accepts a shrinking outline whose rows are in percent', async () => {
  await expect(
    checkDrafts([{ ...parcel, geometry: buildSquare({ sizeDeg: 0.0005 }) }], {
      storedDocuments: [parcel, buildLandUse(parcel, { amount: 100 })],
    }),
  ).resolves.toHaveLength(1);
});

it('rejects an owner who raises the shares above 100 percent', async () => {
  await expect(
    checkDrafts([buildOwner(parcel, { share: 50.01 })], {
      storedDocuments: [parcel, buildOwner(parcel, { share: 50 })],
    }),
  ).rejects.toMatchObject({ code: 'OWNER_SHARES_EXCEEDED' });
});
