import { DevInbox } from '../dev/mail/dev-inbox';
import { SmtpMailer } from '../src/mail/smtp-mailer';
import { TcpProxy } from './tcp-proxy';
import { createTestDatabase } from './test-database';
import { useTestServer } from './test-server';

const inbox = new DevInbox();
let databaseProxy;
let smtpProxy;

const server = useTestServer(async () => {
  databaseProxy = new TcpProxy(await createTestDatabase());
  smtpProxy = new TcpProxy(`smtp://127.0.0.1:${await inbox.listen(0)}`);
  return {
    environment: { DATABASE_URL: await databaseProxy.start(), LOG_LEVEL: 'silent' },
    services: { mailer: new SmtpMailer(await smtpProxy.start(), 'hello@punnet.test') },
  };
});

afterAll(() => Promise.all([databaseProxy.stop(), smtpProxy.stop(), inbox.close()]));

async function runDuringOutage(proxy, sendRequests) {
  await proxy.stop();
  try {
    return await sendRequests();
  } finally {
    await proxy.start();
  }
}

const requestCode = email => server.api.post('/auth/code').send({ email });

describe('a database outage', () => {
  it('fails the health check', async () => {
    const response = await runDuringOutage(databaseProxy, () => server.api.get('/health'));

    expect(response.status).toBe(503);
  });

  it('answers a signed-in request with 503, not 401', async () => {
    const user = await server.createUser();

    const { body } = await runDuringOutage(databaseProxy, () => user.api.get('/me'));

    expect(body).toMatchObject({ statusCode: 503, code: 'databaseUnavailable' });
  });

  it('ends without a restart', async () => {
    const user = await server.createUser();
    await runDuringOutage(databaseProxy, () => user.api.get('/me'));

    await user.api.get('/me').expect(200);
  });
});

describe('a mail outage', () => {
  it('says that the email could not be sent', async () => {
    const { body } = await runDuringOutage(smtpProxy, () => requestCode('sam@example.com'));

    expect(body).toMatchObject({ statusCode: 503, code: 'mailUnavailable' });
  });

  it('does not use up the hourly codes', async () => {
    await runDuringOutage(smtpProxy, () =>
      Promise.all(Array.from({ length: 5 }, () => requestCode('kim@example.com'))),
    );

    await requestCode('kim@example.com').expect(204);

    expect(inbox.codes).toMatchObject([{ email: 'kim@example.com', code: expect.stringMatching(/^\d{6}$/) }]);
  });
});
