import { getBackoffDelayMs } from './backoff';

/** Runs `task` one attempt at a time, and retries a failed attempt with back-off until one succeeds. */
export class RetryingTask {
  isStopped = false;
  private currentRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRunRequested = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly onAttemptSettled: (hasFailed: boolean) => void,
  ) {}

  /** Starts an attempt now, or after the current one. Resolves to whether that attempt succeeded. */
  run(): Promise<boolean> {
    if (this.isStopped) return Promise.resolve(false);
    this.isRunRequested = true;
    this.currentRun ??= this.runRequestedAttempts();
    return this.currentRun;
  }

  /** Ends the back-off delay, if there is one. */
  retryNow(): void {
    if (this.failureCount > 0 && !this.currentRun) void this.run();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runRequestedAttempts(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    do {
      this.isRunRequested = false;
      this.failureCount = await this.task().then(
        () => 0,
        () => this.failureCount + 1,
      );
      if (this.isStopped) return false;
      this.onAttemptSettled(this.failureCount > 0);
    } while (this.isRunRequested);
    this.currentRun = null;
    if (this.failureCount > 0) this.retryTimer = setTimeout(() => this.run(), getBackoffDelayMs(this.failureCount));
    return this.failureCount === 0;
  }
}
