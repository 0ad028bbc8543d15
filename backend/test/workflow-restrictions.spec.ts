import type { WorkflowType } from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { setUpServer } from './suite-server';
import { TestCompany } from './test-company';

const getServer = setUpServer();

it.each<[WorkflowType, string]>([
  ['thinning', 'WORKFLOW_TYPE_RESTRICTED'],
  ['huntingMaintenance', 'applied'],
])('answers %s on a restricted object with %s', async (type, expected) => {
  const company = await TestCompany.register(getServer());
  const { administrator, regionId } = company;
  await administrator.save(company.buildObject({ type: 'otherArea' }));
  const hide = await administrator.save(
    company.buildObject({ type: 'huntingFacility' }),
  );

  const outcomes = await administrator.push(
    buildChangeSet([
      {
        entity: 'workflow',
        id: randomUUID(),
        regionId,
        type,
        mode: 'individual',
        objectIds: [hide.id],
      },
    ]),
  );

  expect(outcomes).toEqual([expected]);
});
