import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

type Falsy = false | null | undefined;

/** Returns the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  description: string,
  timeoutMs = 15_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${timeoutMs} ms waiting for ${description}.`);
}
