import type { ControllableServer } from '@standbook/dev/network/controllable-server';
import type { RegisterRequest } from '@standbook/domain';
import {
  buildRegistration,
  HttpClient,
  matchError,
  type JsonResponse,
  type SessionBody,
} from './contract-client';

export function describeAuthContract(
  getServer: () => ControllableServer,
): void {
  let visitor: HttpClient;
  let registration: RegisterRequest;
  let registered: JsonResponse<SessionBody>;
  let client: HttpClient;

  beforeEach(async () => {
    visitor = new HttpClient(getServer().url);
    registration = buildRegistration();
    registered = await visitor.post('/auth/register', registration);
    client = new HttpClient(getServer().url, registered.body.token);
  });

  it('answers a registration with a token, the user and one company', () => {
    const anyString: unknown = expect.any(String);

    expect(registered.status).toBe(201);
    expect(registered.body).toEqual({
      token: anyString,
      user: {
        id: anyString,
        email: registration.email,
        name: 'Anna Berger',
        language: 'de',
      },
      companyIds: [anyString],
    });
  });

  it('creates the company with its operation, region, built-in roles and administrator', async () => {
    const { documents } = await client.pull({
      companyId: registered.body.companyIds[0],
    });

    expect(documents).toMatchObject([
      { entity: 'company', name: 'Berger Forst', tier: 'free' },
      { entity: 'operation', name: 'Mühlau' },
      { entity: 'region', name: 'North range' },
      { entity: 'role', builtinKey: 'administrator' },
      { entity: 'role', builtinKey: 'forester' },
      { entity: 'role', builtinKey: 'fieldWorker' },
      { entity: 'role', builtinKey: 'contractor' },
      { entity: 'member', userId: registered.body.user.id, status: 'active' },
    ]);
  });

  it('refuses a second registration of an address', async () => {
    const response = await visitor.post('/auth/register', registration);

    expect(response).toMatchObject(matchError(409, 'EMAIL_ALREADY_REGISTERED'));
  });

  it.each([
    { path: 'email', value: 'no address' },
    { path: 'password', value: 'short' },
    { path: 'password', value: 'ü'.repeat(37) },
    { path: 'regionName', value: 'x'.repeat(81) },
  ])('names the field when $path is $value', async ({ path, value }) => {
    const response = await visitor.post('/auth/register', {
      ...buildRegistration(),
      [path]: value,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { code: 'VALIDATION_FAILED', details: { path } } },
    });
  });

  it('answers malformed JSON with a coded 400', async () => {
    expect(await visitor.post('/auth/login', '{"email":')).toMatchObject(
      matchError(400, 'VALIDATION_FAILED'),
    );
  });

  it('ignores case and surrounding spaces in the address at sign-in', async () => {
    const email = ` ${registration.email.toUpperCase()} `;

    const response = await visitor.post('/auth/login', {
      ...registration,
      email,
    });

    expect(response).toMatchObject({
      status: 200,
      body: { user: registered.body.user },
    });
  });

  it.each([
    { password: 'wrong password' },
    { email: 'unknown@forest.example' },
  ])('answers a sign-in with %j as invalid credentials', async (overrides) => {
    const response = await visitor.post('/auth/login', {
      ...registration,
      ...overrides,
    });

    expect(response).toMatchObject(matchError(401, 'INVALID_CREDENTIALS'));
  });

  it('describes the session of a token', async () => {
    const { user, companyIds } = registered.body;

    expect((await client.get('/auth/session')).body).toEqual({
      user,
      companyIds,
    });
  });

  it('revokes the token at sign-out', async () => {
    await client.post('/auth/logout');

    expect(await client.get('/auth/session')).toMatchObject(
      matchError(401, 'UNAUTHENTICATED'),
    );
  });

  it("keeps the user's other sessions at sign-out", async () => {
    const { body } = await visitor.post<SessionBody>(
      '/auth/login',
      registration,
    );

    await new HttpClient(getServer().url, body.token).post('/auth/logout');

    expect((await client.get('/auth/session')).status).toBe(200);
  });

  it('sends the server time with an error too', async () => {
    const { headers } = await visitor.get('/auth/session');

    expect(headers.get('Server-Time')).toMatch(/^\d{13}$/);
  });
}
