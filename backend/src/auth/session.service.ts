import jwt from 'jsonwebtoken';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { listCompanyIds } from '../members/memberships.repository';
import type { NewSessionDto, SessionDto, UserDto } from './dto/session.dto';
import {
  deleteSession,
  deleteSessionsUsedBefore,
  findSessionUsedAfter,
  insertSession,
  updateLastUse,
} from './sessions.repository';

const HOUR_MS = 60 * 60 * 1000;
const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * HOUR_MS;
/** Spares most requests a write. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export interface Session {
  id: string;
  user: UserDto;
}

export async function describeSession(
  { database }: AppContext,
  user: UserDto,
): Promise<SessionDto> {
  return { user, companyIds: await listCompanyIds(database, user.id) };
}

/** The token only names a session row, which decides expiry and revocation. */
export async function startSession(
  context: AppContext,
  user: UserDto,
): Promise<NewSessionDto> {
  const id = randomUUID();
  await insertSession(context.database, {
    id,
    userId: user.id,
    lastUsedAt: new Date(),
  });
  const token = jwt.sign({}, context.config.jwtSecret, {
    jwtid: id,
    subject: user.id,
  });
  return { token, ...(await describeSession(context, user)) };
}

/** Extends the session's life. Returns null if it has expired or was revoked. */
export async function resumeSession(
  { database }: AppContext,
  id: string,
): Promise<Session | null> {
  const now = Date.now();
  const session = await findSessionUsedAfter(
    database,
    id,
    new Date(now - SESSION_IDLE_TIMEOUT_MS),
  );
  if (!session) {
    return null;
  }
  if (now - session.lastUsedAt.getTime() > LAST_USE_RESOLUTION_MS) {
    await updateLastUse(database, id, new Date(now));
  }
  return { id, user: session.user };
}

export function revokeSession(
  { database }: AppContext,
  { id }: Session,
): Promise<void> {
  return deleteSession(database, id);
}

export function deleteExpiredSessions(executor: Executor): Promise<void> {
  return deleteSessionsUsedBefore(
    executor,
    new Date(Date.now() - SESSION_IDLE_TIMEOUT_MS),
  );
}
