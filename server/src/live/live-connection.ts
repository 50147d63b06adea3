import type { WebSocket } from 'ws';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import type { ServerMessage } from './dto/live-message.dto';

/** After any code but `unauthenticated`, the client reconnects and fetches what it missed. */
export const CLOSE_CODES = { restart: 1012, unauthenticated: 4401, authenticationTimeout: 4408 } as const;

const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

export interface LiveConnection {
  socket: WebSocket;
  /** As last read from the database. It selects the candidates for a message and never authorises one. */
  user: AuthenticatedUser;
}

/** Drops a client that does not read its messages, instead of buffering them without limit. */
export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}
