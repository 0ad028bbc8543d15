import { createMemoryReader } from '../changes';
import { buildObject, buildPoint, buildSquare } from '../testing';
import { createSitePlan } from './site-plan';

const stand = buildObject({ geometry: buildSquare({ sizeDeg: 0.003 }) });
const point = buildObject({ type: 'calamity', geometry: buildPoint(11.0005) });

describe('createSitePlan', () => {
  it('takes the outline of the stand around a calamity point', async () => {
    expect(
      await createSitePlan(createMemoryReader([stand]), [point]),
    ).toMatchObject({
      sources: [point],
      areas: [stand],
    });
  });

  it('adds no stand for a point inside a selected area', async () => {
    const area = buildObject({ type: 'calamity', geometry: buildSquare() });

    const plan = await createSitePlan(createMemoryReader([stand]), [
      point,
      area,
    ]);

    expect(plan?.areas).toEqual([area]);
  });

  it('has no plan for a point outside every stand', async () => {
    expect(await createSitePlan(createMemoryReader([]), [point])).toBeNull();
  });
});
