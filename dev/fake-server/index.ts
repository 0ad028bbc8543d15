export { startFakeServer, type FakeServer } from './fake-server';
