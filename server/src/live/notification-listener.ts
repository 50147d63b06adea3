import { EventEmitter } from 'node:events';
import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Client } from 'pg';
import { InjectConfig } from '../config/inject-config.decorator';
import type { ServerConfig } from '../config/server-config';
import { RESOURCE_CHANGE_CHANNEL } from '../events/change-publisher';
import { LIST_CHANNEL } from '../lists/list-notifications';

export const LISTENER_APPLICATION_NAME = 'punnet-listener';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;
const TIMEOUT_MS = 5000;

interface ListenerEvents {
  notification: [channel: string, payload: string];
  /** Notifications are lost from now until `isListening` is true again. */
  disconnected: [];
}

/** Holds the process's LISTEN connection, and reopens it when it fails. */
@Injectable()
export class NotificationListener
  extends EventEmitter<ListenerEvents>
  implements OnApplicationBootstrap, OnModuleDestroy
{
  isListening = false;
  private readonly logger = new Logger(NotificationListener.name);
  private client: Client | null = null;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(@InjectConfig() private readonly config: ServerConfig) {
    super();
  }

  onApplicationBootstrap(): Promise<void> {
    return this.connect();
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    await this.disconnect();
  }

  /** A connection that only receives cannot otherwise notice that the network has dropped it. */
  @Interval(PROBE_INTERVAL_MS)
  async probeConnection(): Promise<void> {
    const { client } = this;
    if (client && this.isListening) await client.query('SELECT 1').catch(error => this.handleFailure(client, error));
  }

  private async connect(): Promise<void> {
    const client = new Client({
      connectionString: this.config.DATABASE_URL,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', error => this.handleFailure(client, error));
    client.on('notification', ({ channel, payload = '' }) => this.emit('notification', channel, payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${LIST_CHANNEL}; LISTEN ${RESOURCE_CHANGE_CHANNEL}`);
      this.isListening = this.client === client;
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isListening = false;
    await client?.end();
  }

  private handleFailure(client: Client, error: unknown): void {
    if (client !== this.client) return;
    this.logger.warn({ err: error }, 'The LISTEN connection failed');
    void this.disconnect();
    this.emit('disconnected');
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
