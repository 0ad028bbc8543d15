import request from 'supertest';
import { waitForCodeMail } from './single-use-codes';
import {
  buildRegistration,
  createTestEmail,
  TestCompany,
} from './test-company';
import { TestContract } from './test-contract';
import { startTestServer, type TestServer } from './test-server';
import { waitUntil } from './wait-until';

const logLines: string[] = [];
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer(
    { LOG_LEVEL: 'debug', REPORT_ATTACHMENT_LIMIT_BYTES: '0' },
    { write: (line) => logLines.push(line) },
  );
});

afterAll(() => server.close());

/** Returns the whole log once it has an entry for `route`. */
async function waitForLog(route: string): Promise<string> {
  await waitUntil(() => logLines.some((line) => line.includes(`"${route}"`)));
  return logLines.join('');
}

function getLastSegment(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

it('omits the token of a signing link', async () => {
  const path = await (await TestContract.create(server)).send();

  await request(server.url).get(path).expect(200);
  await request(server.url).get(`${path}/unknown`).expect(404);
  await request(server.url).get(`${path}%E0`).expect(400);
  await request(server.url).get(`${path}/contract.pdf`).expect(200);

  expect(await waitForLog('/sign/:token/contract.pdf')).not.toContain(
    getLastSegment(path),
  );
});

it('omits the token of a report link', async () => {
  const company = await TestCompany.register(server);
  const email = (await company.getMember(company.administrator)).email ?? '';
  const findPath = (): string =>
    /\/reports\/\w+/.exec(
      server.smtpServer.listMails(email)[0]?.text ?? '',
    )?.[0] ?? '';
  await company.administrator
    .post(`/companies/${company.id}/reports`)
    .send({ scopeId: company.id, language: 'en' });
  await waitUntil(() => findPath() !== '');

  await request(server.url).get(findPath()).expect(200);

  expect(await waitForLog('/reports/:token')).not.toContain(
    getLastSegment(findPath()),
  );
});

it('omits the code of an invitation link', async () => {
  const company = await TestCompany.register(server);
  const email = createTestEmail();
  await company.administrator
    .post(`/companies/${company.id}/invitations`)
    .send({ email, roleId: company.getRoleId('forester'), language: 'en' });
  const { code } = await waitForCodeMail(server.smtpServer, email);

  await request(server.url).get('/open/join').query({ code }).expect(200);

  expect(await waitForLog('/open/:screen')).not.toMatch(
    new RegExp(code.replaceAll('-', '-?')),
  );
});

it('omits a body that is not valid JSON', async () => {
  const body = JSON.stringify(
    buildRegistration({ password: 'hidden-password' }),
  );

  await request(server.url)
    .post('/auth/login')
    .type('json')
    .send(body.replace('"hidden', 'hidden'))
    .expect(400);

  expect(await waitForLog('/auth/login')).not.toContain('hidden');
});
