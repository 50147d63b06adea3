import type { Unsubscribe } from '../../src/platform/unsubscribe';
import type { InMemoryServer } from './InMemoryServer';

/** The client's end of `/live`. Once it misses a message it stays silent without closing, as a dead connection does. */
export class InMemorySocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  private isDead = false;
  private unsubscribe: Unsubscribe | undefined;

  constructor(private readonly server: Pick<InMemoryServer, 'isReachable' | 'lists'>) {
    this.deliver(() => this.onopen?.());
  }

  send(json: string): void {
    const isAuthenticating = JSON.parse(json).event === 'authenticate';
    if (isAuthenticating)
      this.unsubscribe = this.server.lists.changes.subscribe(message => this.deliverMessage(message));
    this.deliverMessage({ event: isAuthenticating ? 'authenticated' : 'pong' });
  }

  close(): void {
    this.unsubscribe?.();
  }

  private deliverMessage(message: object): void {
    const data = JSON.stringify(message);
    this.deliver(() => this.onmessage?.({ data }));
  }

  private deliver(callback: () => void): void {
    this.isDead ||= !this.server.isReachable;
    if (!this.isDead) void Promise.resolve().then(callback);
  }
}
