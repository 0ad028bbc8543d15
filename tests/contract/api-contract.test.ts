import { startBackendProcess } from '@standbook/dev/backend-process';
import { startFakeServer } from '@standbook/dev/fake-server';
import type { ControllableServer } from '@standbook/dev/network/controllable-server';
import { describeAuthContract } from './auth-contract';
import { describeMediaContract } from './media-contract';
import { describeSyncContract } from './sync-contract';

jest.setTimeout(60_000);

describe.each([
  { name: 'the backend', startServer: startBackendProcess },
  { name: 'the in-memory server', startServer: startFakeServer },
])('$name', ({ startServer }) => {
  let server: ControllableServer;

  beforeAll(async () => {
    server = await startServer();
  });

  afterAll(() => server.close());

  describe('auth', () => describeAuthContract(() => server));
  describe('sync', () => describeSyncContract(() => server));
  describe('media', () => describeMediaContract(() => server));
});
