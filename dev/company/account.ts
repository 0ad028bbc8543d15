import {
  LIMITS,
  PULL_HEADERS,
  type AnyDocument,
  type DocumentDraft,
  type ErrorBody,
  type PushResult,
} from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import type { components } from '@standbook/frontend/src/api/schema.generated';
import { randomUUID } from 'node:crypto';

export interface Credentials {
  email: string;
  password: string;
}

/** A signed-in user, as seen through the HTTP API. */
export interface Account extends Credentials {
  apiUrl: string;
  token: string;
  userId: string;
  name: string;
  companyId: string;
}

type Scope = { companyId: string } | { regionId: string };

export class RefusalError extends Error {
  readonly code: string;

  constructor(subject: string, { code, details }: ErrorBody['error']) {
    super(`${subject} was refused with ${code} ${JSON.stringify(details)}`);
    this.code = code;
  }
}

/** Sends a POST when there is a `body`, otherwise a GET. Throws on a refusal. */
export async function requestApi(
  { apiUrl, token }: { apiUrl: string; token?: string },
  path: string,
  body?: object,
): Promise<Response> {
  const response = await fetch(apiUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new RefusalError(path, ((await response.json()) as ErrorBody).error);
  }
  return response;
}

export async function openSession(
  apiUrl: string,
  path: '/auth/login' | '/auth/register',
  body: Credentials,
): Promise<Account> {
  const response = await requestApi({ apiUrl }, path, body);
  const { token, user, companyIds } =
    (await response.json()) as components['schemas']['NewSession'];
  const [companyId] = companyIds;
  if (!companyId) throw new Error(`${user.email} belongs to no company`);
  const { id: userId, email, name } = user;
  return {
    apiUrl,
    token,
    userId,
    email,
    name,
    companyId,
    password: body.password,
  };
}

function requestPage(
  account: Account,
  query: Scope & { cursor?: string },
): Promise<Response> {
  return requestApi(
    account,
    `/sync/pull?${String(new URLSearchParams(query))}`,
  );
}

/** Returns every document of `scope`, deleted ones included. */
export async function pullScope(
  account: Account,
  scope: Scope,
): Promise<AnyDocument[]> {
  const documents: AnyDocument[] = [];
  let page = await requestPage(account, scope);
  for (;;) {
    documents.push(...((await page.json()) as AnyDocument[]));
    if (page.headers.get(PULL_HEADERS.hasMore) !== 'true') return documents;
    const cursor = page.headers.get(PULL_HEADERS.cursor) ?? '';
    page = await requestPage(account, { ...scope, cursor });
  }
}

/** Pushes `drafts` in change sets of the maximum size. Throws on a rejection. */
export async function pushDrafts(
  account: Account,
  drafts: DocumentDraft[],
): Promise<void> {
  const { companyId } = account;
  const page = await requestPage(account, { companyId });
  const epoch = page.headers.get(PULL_HEADERS.epoch);
  await page.body?.cancel();

  const batchSize = LIMITS.changeSetDocumentCount;
  for (let index = 0; index < drafts.length; index += batchSize) {
    const changeSet = buildChangeSet(drafts.slice(index, index + batchSize), {
      id: randomUUID(),
      editedAt: new Date().toISOString(),
    });
    const response = await requestApi(account, '/sync/push', {
      companyId,
      epoch,
      changeSets: [changeSet],
    });
    const [result] = ((await response.json()) as { results: PushResult[] })
      .results;
    if (result?.status === 'rejected') {
      throw new RefusalError(`Change set ${changeSet.id}`, result.error);
    }
  }
}
