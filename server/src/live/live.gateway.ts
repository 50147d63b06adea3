import { Logger } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { ConnectedSocket, MessageBody, SubscribeMessage, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { OnGatewayConnection, OnGatewayDisconnect } from '@nestjs/websockets';
import type { Server, WebSocket } from 'ws';
import { SessionsService } from '../auth/sessions.service';
import { ConnectionRegistry } from './connection-registry';
import { CLOSE_CODES, sendMessage } from './live-connection';
import { NotificationListener } from './notification-listener';

export const AUTHENTICATION_TIMEOUT_MS = 10_000;

const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_MESSAGE_BYTES = 4096;

@WebSocketGateway({ path: '/live', maxPayload: MAX_MESSAGE_BYTES })
export class LiveGateway implements OnGatewayConnection, OnGatewayDisconnect {
  @WebSocketServer()
  private readonly server!: Server;

  private readonly logger = new Logger(LiveGateway.name);
  /** Holds a socket until its first `authenticate` message. */
  private readonly authenticationTimers = new Map<WebSocket, NodeJS.Timeout>();
  private readonly socketsAwaitingPong = new WeakSet<WebSocket>();

  constructor(
    private readonly sessionsService: SessionsService,
    private readonly registry: ConnectionRegistry,
    private readonly listener: NotificationListener,
  ) {}

  handleConnection(socket: WebSocket): void {
    const timer = setTimeout(() => socket.close(CLOSE_CODES.authenticationTimeout), AUTHENTICATION_TIMEOUT_MS);
    this.authenticationTimers.set(socket, timer);
    socket.on('pong', () => this.socketsAwaitingPong.delete(socket));
  }

  handleDisconnect(socket: WebSocket): void {
    this.clearAuthenticationTimer(socket);
    this.registry.removeSocket(socket);
  }

  /** A socket has one attempt. */
  @SubscribeMessage('authenticate')
  async authenticate(@ConnectedSocket() socket: WebSocket, @MessageBody('token') token: unknown): Promise<void> {
    if (!this.clearAuthenticationTimer(socket)) return;
    try {
      const user = typeof token === 'string' ? await this.sessionsService.authenticate(token) : null;
      if (!user) return socket.close(CLOSE_CODES.unauthenticated);
      if (!this.listener.isListening) return socket.close(CLOSE_CODES.restart);
      this.registry.addSocket(socket, user);
      sendMessage(socket, { event: 'authenticated' });
    } catch (error) {
      this.logger.warn({ err: error }, 'Socket authentication failed');
      socket.close(CLOSE_CODES.restart);
    }
  }

  /** A client's JavaScript cannot see ping frames, so it tests the connection with this message. */
  @SubscribeMessage('ping')
  answerPing(@ConnectedSocket() socket: WebSocket): void {
    sendMessage(socket, { event: 'pong' });
  }

  /** Drops each socket that did not answer the previous ping frame. */
  @Interval(HEARTBEAT_INTERVAL_MS)
  sendHeartbeats(): void {
    for (const socket of this.server.clients) {
      if (this.socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }

  /** Returns whether the socket still had one. */
  private clearAuthenticationTimer(socket: WebSocket): boolean {
    clearTimeout(this.authenticationTimers.get(socket));
    return this.authenticationTimers.delete(socket);
  }
}
