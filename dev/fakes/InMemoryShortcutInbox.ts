import type { ShortcutInbox, ShortcutRequest } from '../../src/platform/homeScreen';
import { Emitter } from './Emitter';

export class InMemoryShortcutInbox implements ShortcutInbox {
  private requests: ShortcutRequest[] = [];
  private readonly arrivals = new Emitter<void>();
  readonly onRequest = this.arrivals.subscribe;

  async readRequests(): Promise<ShortcutRequest[]> {
    return this.requests;
  }

  async deleteRequest(id: string): Promise<void> {
    this.requests = this.requests.filter(request => request.id !== id);
  }

  sendRequest(request: ShortcutRequest): void {
    this.requests = [...this.requests, request];
    this.arrivals.emit();
  }
}
