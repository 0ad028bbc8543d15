import {
  DomainError,
  loginRequestSchema,
  parseInput,
  registerRequestSchema,
} from '@standbook/domain';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import {
  getBearerToken,
  type Account,
  type MemoryDatabase,
} from './memory-database';

export function createAuthRouter(database: MemoryDatabase): Router {
  function describeSession(account: Account): object {
    const companyIds = database.listCompanies(account).map(({ id }) => id);
    return { user: account.user, companyIds };
  }

  function startSession(account: Account): object {
    const token = randomUUID();
    database.accountsByToken.set(token, account);
    return { token, ...describeSession(account) };
  }

  return Router()
    .post('/auth/register', async (request, response) => {
      const registration = parseInput(registerRequestSchema, request.body);
      response
        .status(201)
        .json(startSession(await database.registerAccount(registration)));
    })
    .post('/auth/login', (request, response) => {
      const { email, password } = parseInput(loginRequestSchema, request.body);
      const account = database.accountsByEmail.get(email);
      if (account?.password !== password) {
        throw new DomainError('INVALID_CREDENTIALS');
      }
      response.json(startSession(account));
    })
    .get('/auth/session', (request, response) => {
      response.json(describeSession(database.authenticate(request)));
    })
    .post('/auth/logout', (request, response) => {
      database.authenticate(request);
      database.accountsByToken.delete(getBearerToken(request));
      response.status(204).end();
    });
}
