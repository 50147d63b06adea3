import type { PushGateway, PushMessage } from '../../src/platform/notifications';
import { Emitter } from './Emitter';

export class FakePushGateway implements PushGateway {
  private readonly messages = new Emitter<PushMessage>();
  readonly onMessage = this.messages.subscribe;
  registeredToken: string | null = null;

  async register(token: string): Promise<void> {
    this.registeredToken = token;
  }

  sendMessage(message: PushMessage): void {
    this.messages.emit(message);
  }
}
