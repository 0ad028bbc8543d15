import {
  type CompanyClient,
  registerCompany,
} from '@standbook/dev/company/company-client';
import { type FakeServer, startFakeServer } from '@standbook/dev/fake-server';
import { configure } from '@testing-library/react-native';

export interface ServerFixture {
  server: FakeServer;
  company: CompanyClient;
}

/** Gives each test of the file a new in-memory server with one empty company. */
export function setUpServer(): ServerFixture {
  const fixture = {} as ServerFixture;

  beforeEach(async () => {
    // The first wait of a file includes transforming the screens it renders.
    configure({ asyncUtilTimeout: 30_000 });
    // Real I/O updates the screens at any time, so `act` cannot wrap it.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    fixture.server = await startFakeServer();
    fixture.company = await registerCompany(fixture.server, {
      name: 'Anna Berger',
      email: 'anna@example.com',
      password: 'correct horse',
      companyName: 'Eichgrund Forestry',
      operationName: 'Upland estate',
      regionName: 'North range',
    });
  });
  afterEach(() => fixture.server.close());

  return fixture;
}
