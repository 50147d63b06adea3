import supertest from 'supertest';
import { DevInbox } from '../dev/mail/dev-inbox';
import { getServerEnvironment, ServerProcess } from './server-process';
import { createTestDatabase } from './test-database';
import { waitUntil } from './wait-until';

const EMAIL = 'robin.private@example.com';

const inbox = new DevInbox();
let serverProcess;
let output = '';

beforeAll(async () => {
  const environment = {
    ...getServerEnvironment(await createTestDatabase()),
    SMTP_URL: `smtp://127.0.0.1:${await inbox.listen(0)}`,
  };
  serverProcess = await ServerProcess.start(['-r', '@swc-node/register', 'src/main.ts'], environment, text => {
    output += text;
  });
}, 60_000);

afterAll(() => Promise.all([serverProcess.kill(), inbox.close()]));

it('has no development routes', async () => {
  await supertest(serverProcess.url).get('/dev/logins').expect(404);
});

it('logs no email address, code, token or list text', async () => {
  const api = supertest.agent(serverProcess.url);
  await api.post('/auth/code').send({ email: EMAIL });
  const [{ code }] = inbox.codes;
  const { token } = (await api.post('/auth/verify').send({ email: EMAIL, code })).body;
  api.auth(token, { type: 'bearer' });
  await api.post('/match').send({ text: 'rhubarb', branchId: 'unknown' });
  await api.get('/branches').query({ query: 'rhubarb' });
  await api.get('/invites/secret-invite');

  await waitUntil(() => output.includes('"route":"/invites/:token"'), 'the last log line');

  expect(output).not.toMatch(new RegExp([EMAIL, `\\b${code}\\b`, token, 'rhubarb', 'secret-invite'].join('|')));
});
