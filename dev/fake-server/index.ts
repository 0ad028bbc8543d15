export { startFakeServer, type FakeServer } from './fake-server';
export type { Faults } from './faults';
