import type { SyncStore } from './syncStore';

/** Estimates the server's time, so that last-write-wins compares edits fairly when a device's clock is wrong. */
export class ServerClock {
  constructor(
    private readonly store: SyncStore,
    readonly getDeviceTimeMs: () => number,
  ) {}

  /**
   * Returns the ISO 8601 time for an edit. It is never before `previousTimestamp`, the time of the state being edited,
   * because an error of milliseconds in the offset would otherwise make the edit lose to that state.
   */
  createTimestamp(previousTimestamp?: string): string {
    const serverTimeMs = this.getDeviceTimeMs() + this.store.getState().clockOffsetMs;
    return new Date(Math.max(serverTimeMs, previousTimestamp ? Date.parse(previousTimestamp) : 0)).toISOString();
  }

  /** Runs `sendRequest` and moves the offset into the range that its response allows. */
  async calibrateWith<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAtMs = this.getDeviceTimeMs();
    const response = await sendRequest();
    const serverTimeMs = Date.parse(response.serverTime);
    const minOffsetMs = serverTimeMs - this.getDeviceTimeMs();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    const { clockOffsetMs } = this.store.getState();
    if (clockOffsetMs < minOffsetMs || clockOffsetMs > maxOffsetMs) {
      this.store.setState({ clockOffsetMs: Math.min(Math.max(clockOffsetMs, minOffsetMs), maxOffsetMs) });
    }
    return response;
  }
}
