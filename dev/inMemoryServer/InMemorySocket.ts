import type { Unsubscribe } from '../../src/platform/unsubscribe';
import type { InMemoryServer } from './InMemoryServer';

/** The client's end of `/live`. While the server is unreachable it is silent, as a dead connection is. */
export class InMemorySocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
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
    if (this.server.isReachable) void Promise.resolve().then(callback);
  }
}
