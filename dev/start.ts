// `npm run dev`: starts the server's dev entry point, Metro and the browser preview, and stops them together.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_HOST, getDevPorts } from './ports.mts';

const HEALTH_POLL_INTERVAL_MS = 500;
const ports = getDevPorts();

function checkPrerequisites(): void {
  if (!existsSync('server/node_modules')) {
    console.error("The server's packages are missing. Run: npm ci --prefix server");
    process.exit(1);
  }
  const { status } = spawnSync('npm run --silent check-database', { cwd: 'server', stdio: 'inherit', shell: true });
  if (status !== 0) process.exit(1);
}

async function printUrlsWhenReady(): Promise<void> {
  const serverUrl = `http://${DEV_HOST}:${ports.server}`;
  const isHealthy = () =>
    fetch(`${serverUrl}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS);
  console.log(`
Punnet is running. Ctrl-C stops it.
  Preview  http://${DEV_HOST}:${ports.preview}  (sign-in codes and test logins are in its dev menu)
  Server   ${serverUrl}
  Metro    http://${DEV_HOST}:${ports.metro}
`);
}

checkPrerequisites();
const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server' },
    { name: 'metro', command: `react-native start --no-interactive --host ${DEV_HOST} --port ${ports.metro}` },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue', 'magenta'] },
);
void printUrlsWhenReady();
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
