import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { DataSource } from 'typeorm';
import { KeyedQueue } from '../concurrency/keyed-queue';
import { RESOURCE_CHANGE_CHANNEL, type Audience, type ResourceChange } from '../events/change-publisher';
import { OnDomainEvent, type SessionRevokedEvent } from '../events/domain-events';
import { canReadList } from '../lists/list-access';
import { publishNotification } from '../lists/list-notifications';
import type { ListChangedNotification, ListNotification, ListRemovedNotification } from '../lists/list-notifications';
import { ListPresenter } from '../lists/list-presenter';
import { findDelta, findList } from '../lists/list-queries';
import { ConnectionRegistry } from './connection-registry';
import { CLOSE_CODES, sendMessage, type LiveConnection } from './live-connection';
import { NotificationListener } from './notification-listener';

const REAUTHENTICATION_INTERVAL_MS = 60_000;

/** Turns PostgreSQL notifications into socket messages. Every delivery reads its recipients' access afresh. */
@Injectable()
export class NotificationRelay implements OnModuleDestroy {
  private readonly logger = new Logger(NotificationRelay.name);
  /** Keeps the messages about one list in order. */
  private readonly queue = new KeyedQueue();

  constructor(
    private readonly dataSource: DataSource,
    private readonly registry: ConnectionRegistry,
    private readonly listPresenter: ListPresenter,
    listener: NotificationListener,
  ) {
    listener.on('notification', (channel, payload) => {
      if (channel === RESOURCE_CHANGE_CHANNEL) this.relayResourceChange(JSON.parse(payload));
      else this.relayListNotification(JSON.parse(payload));
    });
    listener.on('disconnected', () => this.requestReconnection(registry.getAllConnections()));
  }

  @OnDomainEvent('sessionRevoked')
  publishRevocation({ manager, userId }: SessionRevokedEvent): Promise<void> {
    return publishNotification(manager, { type: 'accessChanged', userId });
  }

  /** Closes the sockets of expired sessions, and corrects one that authenticated while its user changed household. */
  @Interval(REAUTHENTICATION_INTERVAL_MS)
  async reauthenticateConnections(): Promise<void> {
    await this.registry.reauthenticate(this.registry.getAllConnections());
  }

  onModuleDestroy(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private relayResourceChange({ resource, ...audience }: ResourceChange): void {
    this.enqueueDelivery(JSON.stringify(audience), audience, async connections => {
      for (const { socket } of await this.registry.reauthenticate(connections)) {
        sendMessage(socket, { event: 'resourceChanged', data: { resource } });
      }
    });
  }

  private relayListNotification(notification: ListNotification): void {
    if (notification.type === 'accessChanged') {
      const { userId } = notification;
      this.enqueueDelivery(userId, { userIds: [userId] }, connections => this.registry.reauthenticate(connections));
    } else if (notification.type === 'listChanged') {
      const { listId, householdId } = notification;
      this.enqueueDelivery(listId, { householdId }, connections => this.sendDelta(connections, notification));
    } else {
      const { listId, householdId, userId } = notification;
      const audience = userId ? { userIds: [userId] } : { householdId };
      this.enqueueDelivery(listId, audience, connections => this.sendRemoval(connections, notification));
    }
  }

  private enqueueDelivery(
    key: string,
    audience: Audience,
    deliver: (connections: LiveConnection[]) => Promise<unknown>,
  ): void {
    const connections = this.registry.findConnections(audience);
    if (connections.length === 0) return;
    this.queue
      .enqueue(key, () => deliver(connections))
      .catch((error: unknown) => {
        this.logger.warn({ err: error }, 'Live delivery failed');
        this.requestReconnection(connections);
      });
  }

  private async sendDelta(
    connections: LiveConnection[],
    { listId, sinceVersion }: ListChangedNotification,
  ): Promise<void> {
    // Access is read after the delta, so that no change made after a user lost access can reach them.
    const delta = await findDelta(this.dataSource.manager, listId, sinceVersion);
    for (const { socket, user } of await this.registry.reauthenticate(connections)) {
      if (delta && canReadList(user, delta.list)) {
        sendMessage(socket, { event: 'listChanged', data: this.listPresenter.toDeltaDto(user, delta, sinceVersion) });
      }
    }
  }

  private async sendRemoval(connections: LiveConnection[], { listId }: ListRemovedNotification): Promise<void> {
    const list = await findList(this.dataSource.manager, listId);
    for (const { socket, user } of await this.registry.reauthenticate(connections)) {
      if (!list || !canReadList(user, list)) sendMessage(socket, { event: 'listRemoved', data: { id: listId } });
    }
  }

  /** A client that reconnects fetches whatever it missed. */
  private requestReconnection(connections: LiveConnection[]): void {
    for (const { socket } of connections) socket.close(CLOSE_CODES.restart);
  }
}
