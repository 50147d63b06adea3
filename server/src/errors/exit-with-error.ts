/** A failed connection to a host with several addresses is an `AggregateError` without a message of its own. */
export function describeError(error: unknown): string {
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  return causes.map(cause => (cause instanceof Error ? cause.message : String(cause))).join('\n');
}

/** Ends a command or a failed start-up with the error's message and exit code 1. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
