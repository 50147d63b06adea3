import type {
  AuthenticatedMessageDto,
  AuthenticateMessageDto,
  ListChangedMessageDto,
  ListRemovedMessageDto,
  PingMessageDto,
  PongMessageDto,
  ResourceChangedMessageDto,
} from '../services/generated';
import { getBackoffDelayMs } from './backoff';

const PING_INTERVAL_MS = 15_000;
const REPLY_TIMEOUT_MS = 8000;

export type ChangeMessage = ListChangedMessageDto | ListRemovedMessageDto | ResourceChangedMessageDto;
type ServerMessage = AuthenticatedMessageDto | PongMessageDto | ChangeMessage;

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface LiveConnectionOptions {
  token: string;
  createSocket(): LiveSocket;
  onChange(message: ChangeMessage): void;
  /** Changes made before this call were not delivered. */
  onConnected(): void;
  /** Also called for each failed attempt to connect. */
  onDisconnected(): void;
}

/** An authenticated WebSocket that detects a dead connection by heartbeat and reconnects with back-off. */
export class LiveConnection {
  private socket: LiveSocket | null = null;
  /** The one pending timer: the reply timeout, the next ping or the next attempt to connect. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Opens a new socket, replacing any other: one that predates a network change can look open and be dead. */
  connect(): void {
    this.disconnect();
    const socket = this.options.createSocket();
    socket.onopen = () => this.send({ event: 'authenticate', data: { token: this.options.token } });
    socket.onmessage = event => this.receiveMessage(JSON.parse(event.data));
    socket.onclose = () => this.scheduleReconnect();
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private receiveMessage(message: ServerMessage): void {
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
    switch (message.event) {
      case 'authenticated':
        this.options.onConnected();
        break;
      case 'pong':
        // Resetting on `authenticated` would reconnect every second to a server that closes each socket at once.
        this.failureCount = 0;
        break;
      default:
        this.options.onChange(message);
    }
  }

  private sendPing(): void {
    this.send({ event: 'ping' });
    this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.setTimer(() => this.connect(), getBackoffDelayMs(this.failureCount));
    this.options.onDisconnected();
  }

  private send(message: AuthenticateMessageDto | PingMessageDto): void {
    this.socket?.send(JSON.stringify(message));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
