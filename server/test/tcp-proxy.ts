import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Forwards to `targetUrl`. Stopping and starting it imitates an outage of the target. */
export class TcpProxy {
  private port = 0;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(client => {
    const { hostname, port } = new URL(this.targetUrl);
    const upstream = connect(Number(port || 5432), hostname);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
      socket.on('error', () => {
        client.destroy();
        upstream.destroy();
      });
    }
  });

  constructor(private readonly targetUrl: string) {}

  /** Returns `targetUrl` with the proxy's address, which stays the same after a restart. */
  async start(): Promise<string> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
    return Object.assign(new URL(this.targetUrl), { host: `127.0.0.1:${this.port}` }).href;
  }

  async stop(): Promise<void> {
    this.sockets.forEach(socket => socket.destroy());
    await new Promise(resolve => this.server.close(resolve));
  }
}
