/** Ends a command or a failed start-up with the error's message and exit code 1. */
export function exitWithError(error: unknown): never {
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  console.error(causes.map(cause => (cause instanceof Error ? cause.message : String(cause))).join('\n'));
  process.exit(1);
}
