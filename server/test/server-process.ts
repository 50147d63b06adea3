import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Environment } from '../src/config/server-config';
import { waitUntil } from './wait-until';

export const SERVER_DIRECTORY = join(__dirname, '..');

const START_TIMEOUT_MS = 60_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The variables of a production server on `databaseUrl` that sends no mail and limits no request. */
export function getServerEnvironment(databaseUrl: string): Environment {
  return {
    PATH: process.env.PATH,
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'hello@punnet.test',
    PUBLIC_URL: 'https://punnet.test',
    RATE_LIMIT_PER_MINUTE: '1000000',
    PUBLIC_RATE_LIMIT_PER_MINUTE: '1000000',
  };
}

/** A Node process that serves HTTP on a free loopback port. */
export class ServerProcess {
  private constructor(
    private readonly child: ChildProcess,
    readonly url: string,
  ) {}

  /** Resolves once `GET /health` succeeds. */
  static async start(
    nodeArguments: string[],
    environment: Environment,
    onOutput?: (text: string) => void,
  ): Promise<ServerProcess> {
    const port = await findFreePort();
    const child = spawn(process.execPath, nodeArguments, {
      cwd: SERVER_DIRECTORY,
      env: { ...environment, PORT: String(port) },
      stdio: ['ignore', onOutput ? 'pipe' : 'ignore', 'inherit'],
    });
    child.stdout?.on('data', chunk => onOutput?.(String(chunk)));
    const server = new ServerProcess(child, `http://127.0.0.1:${port}`);
    await waitUntil(() => server.isHealthy(), `${server.url}/health`, START_TIMEOUT_MS).catch(async error => {
      await server.kill();
      throw error;
    });
    return server;
  }

  /** The resident set size. */
  getMemoryMegabytes(): number {
    return Number(execFileSync('ps', ['-o', 'rss=', '-p', String(this.child.pid)])) / 1024;
  }

  async kill(): Promise<void> {
    if (this.child.kill('SIGKILL')) await once(this.child, 'exit');
  }

  private async isHealthy(): Promise<boolean> {
    if (this.child.exitCode !== null) throw new Error(`The server process exited with code ${this.child.exitCode}.`);
    const response = await fetch(`${this.url}/health`).catch(() => null);
    return response?.ok ?? false;
  }
}
