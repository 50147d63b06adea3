import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { ListDeltaDto } from '../src/lists/dto/list-delta.dto';
import type { ServerMessage } from '../src/live/dto/live-message.dto';
import { waitUntil } from './wait-until';

/** A socket to `/live` that records what it receives. */
export class LiveClient {
  readonly messages: ServerMessage[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', data => this.messages.push(JSON.parse(data.toString())));
    this.closed = new Promise(resolve => socket.on('close', resolve));
  }

  static async open(serverUrl: string): Promise<LiveClient> {
    const client = new LiveClient(new WebSocket(`${serverUrl.replace('http', 'ws')}/live`));
    await once(client.socket, 'open');
    return client;
  }

  /** Rejects when the server closes the socket instead. */
  static async authenticate(serverUrl: string, token: string): Promise<LiveClient> {
    const client = await LiveClient.open(serverUrl);
    client.send('authenticate', { token });
    const result = await Promise.race([once(client.socket, 'message'), client.closed]);
    if (typeof result === 'number') throw new Error(`The socket closed with code ${result} during authentication.`);
    return client;
  }

  get deltas(): ListDeltaDto[] {
    return this.messages.flatMap(message => (message.event === 'listChanged' ? message.data : []));
  }

  send(event: string, data?: unknown): void {
    this.socket.send(JSON.stringify({ event, data }));
  }

  waitForMessage(event: ServerMessage['event']): Promise<ServerMessage> {
    return waitUntil(() => this.messages.find(message => message.event === event), `a ${event} message`);
  }

  /** Once it resolves, every message that the server sent before the call has arrived. */
  waitForPong(): Promise<ServerMessage> {
    this.send('ping');
    return this.waitForMessage('pong');
  }

  waitForDelta(predicate: (delta: ListDeltaDto) => boolean): Promise<ListDeltaDto> {
    return waitUntil(() => this.deltas.find(predicate), 'a matching listChanged message');
  }
}
