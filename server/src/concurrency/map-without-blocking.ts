import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 20;

/** Like `values.map(transform)`, but yields to the event loop after each time slice, so other requests are served. */
export async function mapWithoutBlocking<Value, Result>(
  values: readonly Value[],
  transform: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const value of values) {
    results.push(transform(value));
    if (performance.now() - sliceStart > TIME_SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
  }
  return results;
}
