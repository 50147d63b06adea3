const BATCH_SIZE = 5000;

/** Splits `values` so that no SQL statement carries an unbounded parameter. */
export function splitIntoBatches<Value>(values: readonly Value[]): Value[][] {
  return Array.from({ length: Math.ceil(values.length / BATCH_SIZE) }, (_, index) =>
    values.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
