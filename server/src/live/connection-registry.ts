import { Injectable } from '@nestjs/common';
import type { WebSocket } from 'ws';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { SessionsService } from '../auth/sessions.service';
import type { Audience } from '../events/change-publisher';
import { CLOSE_CODES, sendMessage, type LiveConnection } from './live-connection';

/** The authenticated sockets of this process. */
@Injectable()
export class ConnectionRegistry {
  private readonly connectionsBySocket = new Map<WebSocket, LiveConnection>();
  /** Keyed by user id and by household id. */
  private readonly connectionsById = new Map<string, Set<LiveConnection>>();

  constructor(private readonly sessionsService: SessionsService) {}

  addSocket(socket: WebSocket, user: AuthenticatedUser): void {
    this.removeSocket(socket);
    if (socket.readyState !== socket.OPEN) return;
    const connection = { socket, user };
    this.connectionsBySocket.set(socket, connection);
    for (const id of [user.id, user.householdId]) {
      this.connectionsById.set(id, (this.connectionsById.get(id) ?? new Set<LiveConnection>()).add(connection));
    }
  }

  removeSocket(socket: WebSocket): void {
    const connection = this.connectionsBySocket.get(socket);
    if (!connection) return;
    this.connectionsBySocket.delete(socket);
    for (const id of [connection.user.id, connection.user.householdId]) {
      const connections = this.connectionsById.get(id);
      connections?.delete(connection);
      if (connections?.size === 0) this.connectionsById.delete(id);
    }
  }

  getAllConnections(): LiveConnection[] {
    return [...this.connectionsBySocket.values()];
  }

  findConnections(audience: Audience): LiveConnection[] {
    const ids = 'householdId' in audience ? [audience.householdId] : audience.userIds;
    return ids.flatMap(id => [...(this.connectionsById.get(id) ?? [])]);
  }

  /** Reads the current user of each connection, and closes those whose session has ended. */
  async reauthenticate(connections: LiveConnection[]): Promise<LiveConnection[]> {
    const users = await this.sessionsService.findUsersBySessionIds(connections.map(({ user }) => user.sessionId));
    const usersBySessionId = new Map(users.map(user => [user.sessionId, user]));
    return connections.flatMap(({ socket, user: previousUser }) => {
      const user = usersBySessionId.get(previousUser.sessionId);
      if (!user) {
        socket.close(CLOSE_CODES.unauthenticated);
        return [];
      }
      if (user.householdId !== previousUser.householdId) {
        this.addSocket(socket, user);
        // Changes in the new household were not routed to this socket until now.
        sendMessage(socket, { event: 'resourceChanged', data: { resource: 'lists' } });
      }
      return { socket, user };
    });
  }
}
