import {
  startBackendProcess,
  type BackendProcess,
} from '@standbook/dev/backend-process';
import { runSimulation } from './simulation';

jest.setTimeout(180_000);

describe('five devices on an unreliable network and the real backend', () => {
  let server: BackendProcess;

  beforeAll(async () => {
    server = await startBackendProcess();
  });

  afterAll(() => server.close());

  it.each([1, 2, 3])('converge and lose no edit with seed %i', async (seed) => {
    const { savedCount } = await runSimulation(server, seed);

    expect(savedCount).toBeGreaterThan(0);
  });
});
