const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps devices from retrying together. */
export function getBackoffMs(
  failureCount: number,
  randomFraction = Math.random(),
): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return (delayMs * (1 + randomFraction)) / 2;
}
