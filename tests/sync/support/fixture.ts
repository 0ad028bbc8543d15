import type { Account } from '@standbook/dev/company/account';
import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { ObjectInput } from '@standbook/dev/company/region-client';
import { startFakeServer, type FakeServer } from '@standbook/dev/fake-server';
import type { BuiltinRoleKey, DraftOf } from '@standbook/domain';
import { buildObjectDraft } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { registerTestCompany } from './test-company';
import { TestDevice } from './test-device';

const TEST_TIMEOUT_MS = 60_000;

export class SyncFixture {
  server!: FakeServer;
  company!: CompanyClient;
  devices: TestDevice[] = [];

  /** Returns a signed-in device that has never synced. */
  async createDevice(
    account: Account = this.company.administrator,
  ): Promise<TestDevice> {
    const device = new TestDevice(account);
    await device.open();
    this.devices.push(device);
    return device;
  }

  /** Returns a device that has downloaded every region. */
  async openDevice(account?: Account): Promise<TestDevice> {
    const device = await this.createDevice(account);
    await device.downloadEverything();
    return device;
  }

  async openMemberDevice(role: BuiltinRoleKey): Promise<TestDevice> {
    return this.openDevice(await this.company.addMember(role));
  }

  buildDraft(input: ObjectInput = {}): DraftOf<'geoObject'> {
    const { regionId } = this.company;
    return buildObjectDraft({ id: randomUUID(), regionId, ...input });
  }

  buildTreeDrafts(count: number): DraftOf<'geoObject'>[] {
    return Array.from({ length: count }, (_, index) =>
      this.buildDraft({ type: 'habitatTree', name: `Tree ${index + 1}` }),
    );
  }

  async listServerNames(): Promise<string[]> {
    const objects = await this.company.pullDocuments('geoObject');
    return objects
      .filter(({ deleted }) => !deleted)
      .map(({ name }) => name)
      .sort();
  }

  async changeRole(device: TestDevice, key: BuiltinRoleKey): Promise<void> {
    const members = await this.company.pullDocuments('member');
    const roles = await this.company.pullDocuments('role');
    const member = members.find(
      ({ userId }) => userId === device.account.userId,
    );
    const role = roles.find(({ builtinKey }) => builtinKey === key);
    if (!member || !role) {
      throw new Error(`Member or role ${key} is missing`);
    }
    await this.company.push([{ ...member, roleId: role.id }]);
  }
}

/** Gives each test its own in-memory server and company. */
export function setUpSyncFixture(): SyncFixture {
  const fixture = new SyncFixture();
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeEach(async () => {
    fixture.server = await startFakeServer();
    fixture.company = await registerTestCompany(fixture.server);
    fixture.devices = [];
  });

  afterEach(async () => {
    await Promise.all(fixture.devices.map((device) => device.close()));
    await fixture.server.close();
    expect(fixture.devices.flatMap((device) => device.reportedErrors)).toEqual(
      [],
    );
  });
  return fixture;
}

export function getOnlyItem<T>(items: T[]): T {
  expect(items).toHaveLength(1);
  return items[0] as T;
}
