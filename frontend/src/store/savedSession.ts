import { z } from 'zod';

import type { Session } from './sessionSlice';
import { DEVICE_SCOPE } from './StateStorage';
import type { StoreContext } from './storeContext';

const SESSION_STORAGE_KEY = 'standbook.session';

// The keychain outlives a reinstall and SQLite does not, so a saved session
// counts only while this marker exists.
const INSTALLATION_MARKER = 'hasSignedIn';

export interface SavedSession extends Session {
  token: string;
}

const savedSessionSchema: z.ZodType<SavedSession> = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string(),
  name: z.string(),
});

export async function loadSession(
  context: StoreContext,
): Promise<SavedSession | null> {
  const text =
    await context.services.secureStorage.getItem(SESSION_STORAGE_KEY);
  if (text === null) {
    return null;
  }
  const deviceState = await context.stateStorage.readScope(DEVICE_SCOPE);
  if (!deviceState[INSTALLATION_MARKER]) {
    await deleteSession(context);
    return null;
  }
  return savedSessionSchema.safeParse(JSON.parse(text)).data ?? null;
}

export async function saveSession(
  { services, stateStorage }: StoreContext,
  session: SavedSession,
): Promise<void> {
  await stateStorage.writeValue(DEVICE_SCOPE, INSTALLATION_MARKER, true);
  await services.secureStorage.setItem(
    SESSION_STORAGE_KEY,
    JSON.stringify(session),
  );
}

export function deleteSession({ services }: StoreContext): Promise<void> {
  return services.secureStorage.deleteItem(SESSION_STORAGE_KEY);
}
