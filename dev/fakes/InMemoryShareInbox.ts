import type { SharedContent, ShareInbox } from '../../src/platform/recipeSources';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export class InMemoryShareInbox implements ShareInbox {
  private readonly undeliveredShares: SharedContent[] = [];
  private handler: ((content: SharedContent) => void) | null = null;

  onShare(handler: (content: SharedContent) => void): Unsubscribe {
    this.handler = handler;
    this.undeliveredShares.splice(0).forEach(handler);
    return () => {
      this.handler = null;
    };
  }

  sendShare(content: SharedContent): void {
    if (this.handler) this.handler(content);
    else this.undeliveredShares.push(content);
  }
}
