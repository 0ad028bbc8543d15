import {
  OBJECT_TYPES,
  type GeoObject,
  type ObjectType,
} from '@standbook/domain';
import {
  buildObject,
  buildPoint,
  buildSquare,
  buildStoredDocument,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';

import { createTestDatabase } from '../../../../database/testing';
import { createFormatter, createI18n } from '../../../../locales';
import { groupIntoPlates } from './groupIntoPlates';
import { renderWorkOrder } from './renderWorkOrder';

const stand = buildObject();

interface RenderOptions {
  targets?: GeoObject[];
  neighbours?: GeoObject[];
  types?: ObjectType[];
  companyName?: string;
}

async function renderMarkup({
  targets = [stand],
  neighbours = [],
  types = [...OBJECT_TYPES],
  companyName = 'Eichgrund',
}: RenderOptions): Promise<string> {
  const workflow = buildStoredDocument({
    entity: 'workflow',
    id: createTestId(),
    regionId: TEST_REGION_ID,
    type: 'thinning',
    mode: 'collective',
    objectIds: targets.map(({ id }) => id),
  });
  return renderWorkOrder(
    {
      i18n: createI18n('en'),
      format: createFormatter('en'),
      company: { name: companyName, address: '' },
      fonts: { medium: 'data:,', bold: 'data:,' },
      database: await createTestDatabase([...targets, ...neighbours]),
      scope: {
        regionId: TEST_REGION_ID,
        types,
        createdBy: [],
        status: 'active',
      },
      reportProgress: () => undefined,
    },
    workflow,
    'Anna',
  );
}

function buildRescuePoint(name: string, longitude: number): GeoObject {
  return buildObject({
    type: 'marker',
    name,
    geometry: buildPoint(longitude),
    attrs: { kind: 'rescuePoint' },
  });
}

describe('renderWorkOrder', () => {
  it('lists a habitat tree 22 m from the outline, but not one at 44 m', async () => {
    const markup = await renderMarkup({
      neighbours: [
        buildObject({
          type: 'habitatTree',
          name: 'Near oak',
          geometry: buildPoint(11.0005, 48.0012),
        }),
        buildObject({
          type: 'habitatTree',
          name: 'Far oak',
          geometry: buildPoint(11.0005, 48.0014),
        }),
      ],
    });

    expect(markup).toContain('Near oak');
    expect(markup).not.toContain('Far oak');
  });

  it('names the nearest rescue point, then the alternative', async () => {
    const markup = await renderMarkup({
      neighbours: [
        buildRescuePoint('EG-1', 11.02),
        buildRescuePoint('EG-2', 11.01),
      ],
    });

    expect(markup).toMatch(
      /Nearest rescue point.*?EG-2.*?Alternative rescue point.*?EG-1/s,
    );
  });

  it('shows a target that the role may not read as a count only', async () => {
    const parcel = buildObject({ type: 'parcel', name: 'Eichgrund 12/4' });

    const markup = await renderMarkup({
      targets: [stand, parcel],
      types: ['stand'],
    });

    expect(markup).toContain('1 object is deleted or hidden from your role.');
    expect(markup).not.toContain('12/4');
  });

  it('does not claim that there are no habitat trees when the role cannot read them', async () => {
    const markup = await renderMarkup({ types: ['stand'] });

    expect(markup).toContain('This list may be incomplete');
    expect(markup).not.toContain('None are recorded');
  });

  it('keeps neighbouring hunting facilities off the plates', async () => {
    const markup = await renderMarkup({
      neighbours: [buildObject({ type: 'huntingFacility' })],
    });

    expect(markup).not.toContain('Hunting facility');
  });

  it('keeps the damage of a felling site from a role that cannot read calamities', async () => {
    const markup = await renderMarkup({
      targets: [buildObject({ type: 'fellingSite' })],
      neighbours: [buildObject({ type: 'calamity', attrs: { species: 'FI' } })],
      types: ['fellingSite'],
    });

    expect(markup).not.toContain('Norway spruce');
  });

  it('has no plate when every target is deleted', async () => {
    expect(
      await renderMarkup({ targets: [{ ...stand, deleted: true }] }),
    ).not.toContain('<figure');
  });

  it('keeps markup in the company name out of the page footer and the letterhead', async () => {
    expect(await renderMarkup({ companyName: '"</style><b>' })).not.toContain(
      '<b>',
    );
  });
});

describe('groupIntoPlates', () => {
  function buildStands(count: number, stepDeg: number): GeoObject[] {
    return Array.from({ length: count }, (_, index) =>
      buildObject({ geometry: buildSquare({ west: 11 + index * stepDeg }) }),
    );
  }

  it('puts adjacent targets on one plate', () => {
    expect(groupIntoPlates(buildStands(3, 0.001))).toHaveLength(1);
  });

  it('covers 200 scattered targets with at most 24 plates', () => {
    const groups = groupIntoPlates(buildStands(200, 0.05));

    expect(groups.length).toBeLessThanOrEqual(24);
    expect(groups.flat()).toHaveLength(200);
  });
});
