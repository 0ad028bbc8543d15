import { getSetting, setSetting, type LocalDatabase } from '../database';

const OFFSET_SETTING_KEY = 'sync.clockOffsetMs';

/** A sample is off by at most half its round trip. */
const MAX_ROUND_TRIP_MS = 2000;
const PERSIST_THRESHOLD_MS = 1000;

export interface ServerClock {
  /** The device's time, corrected by the last measured offset. */
  getTime(): number;
  /** Runs `request` and takes the offset from it if it was fast. */
  measureOffset<T extends { serverTime: number }>(
    request: () => Promise<T>,
  ): Promise<T>;
}

export async function loadServerClock(
  database: LocalDatabase,
  getDeviceTime: () => number,
): Promise<ServerClock> {
  let persistedOffsetMs = Number(
    await database.read((reader) => getSetting(reader, OFFSET_SETTING_KEY)),
  );
  let offsetMs = persistedOffsetMs;

  return {
    getTime: () => getDeviceTime() + offsetMs,
    async measureOffset(request) {
      const startTime = getDeviceTime();
      const response = await request();
      const roundTripMs = getDeviceTime() - startTime;
      if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) {
        return response;
      }
      offsetMs = Math.round(response.serverTime - startTime - roundTripMs / 2);
      if (Math.abs(offsetMs - persistedOffsetMs) > PERSIST_THRESHOLD_MS) {
        await database.write((transaction) =>
          setSetting(transaction, OFFSET_SETTING_KEY, String(offsetMs)),
        );
        persistedOffsetMs = offsetMs;
      }
      return response;
    },
  };
}
