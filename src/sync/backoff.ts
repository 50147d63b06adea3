const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, between half of the full delay and all of it. `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number): number {
  const fullDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (fullDelayMs * (1 + Math.random())) / 2;
}
