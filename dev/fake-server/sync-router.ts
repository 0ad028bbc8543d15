import {
  createPullHeaders,
  DomainError,
  historyQuerySchema,
  isEntity,
  isSamePosition,
  LONG_POLL_TIMEOUT_MS,
  parseInput,
  pullQuerySchema,
  pushRequestSchema,
  readHistoryPage,
  readPullPage,
  waitQuerySchema,
  type PullQuery,
  type PushResult,
} from '@standbook/domain';
import { Router, type Request, type Response } from 'express';
import { clearTimeout, setTimeout } from 'node:timers';
import type { Faults } from './faults';
import type { Account, MemoryDatabase } from './memory-database';

function resolveCompanyId(
  database: MemoryDatabase,
  account: Account,
  { companyId, regionId }: PullQuery,
): string {
  const company = database
    .listCompanies(account)
    .find(
      (candidate) =>
        regionId && isEntity(candidate.findDocument(regionId), 'region'),
    );
  const resolvedId = regionId ? company?.id : companyId;
  if (!resolvedId) {
    throw new DomainError('NOT_FOUND');
  }
  return resolvedId;
}

export function createSyncRouter(
  database: MemoryDatabase,
  faults: Readonly<Faults>,
): Router {
  async function handlePull(
    request: Request,
    response: Response,
  ): Promise<void> {
    const account = database.authenticate(request);
    const query = parseInput(pullQuerySchema, request.query);
    const companyId = resolveCompanyId(database, account, query);
    const { company, actor } = database.getAccess(account, companyId);
    const page = await readPullPage(
      company.createPullSource(actor, query.regionId ?? null),
      {
        cursor: query.cursor,
        role: actor.role,
        position: database.getPosition(company),
      },
    );
    response.set(createPullHeaders(page)).type('json').send(page.json);
  }

  async function handlePush(
    request: Request,
    response: Response,
  ): Promise<void> {
    const account = database.authenticate(request);
    const {
      companyId,
      epoch,
      changeSets,
      replayIds = [],
    } = parseInput(pushRequestSchema, request.body);
    const { company, actor } = database.getAccess(account, companyId);
    if (epoch !== database.epoch) {
      throw new DomainError('EPOCH_MISMATCH', { epoch: database.epoch });
    }
    const results: PushResult[] = [];
    for (const changeSet of changeSets) {
      results.push(
        await company.pushChangeSet(actor, changeSet, {
          isRefusing: faults.isRefusing,
          isReplay: replayIds.includes(changeSet.id),
        }),
      );
    }
    response.json({ results });
  }

  function handleWait(request: Request, response: Response): void {
    const account = database.authenticate(request);
    const query = parseInput(waitQuerySchema, request.query);
    const { company } = database.getAccess(account, query.companyId);
    const timer = setTimeout(sendPosition, LONG_POLL_TIMEOUT_MS);

    function stopWaiting(): void {
      clearTimeout(timer);
      database.events.off('change', sendIfChanged);
    }
    function sendPosition(): void {
      stopWaiting();
      response.json(database.getPosition(company));
    }
    function sendIfChanged(): void {
      if (!isSamePosition(query, database.getPosition(company))) sendPosition();
    }

    database.events.on('change', sendIfChanged);
    response.once('close', stopWaiting);
    sendIfChanged();
  }

  return Router()
    .get('/sync/pull', handlePull)
    .post('/sync/push', handlePush)
    .get('/sync/wait', handleWait)
    .get('/documents/:id/history', async (request, response) => {
      const account = database.authenticate(request);
      const { companyId, cursor } = parseInput(
        historyQuerySchema,
        request.query,
      );
      const { company, actor } = database.getAccess(account, companyId);
      const source = company.createHistorySource(request.params.id);
      response.json(await readHistoryPage(source, { actor, cursor }));
    });
}
