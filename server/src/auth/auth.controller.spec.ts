import { randomUUID } from 'node:crypto';
import { useTestServer } from '../../test/test-server';
import { hashSecret } from './secrets';

const server = useTestServer();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return { email, code: server.mailer.getLatestCode(email) };
}

const verifyCode = credentials => server.api.post('/auth/verify').send(credentials);
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

describe('signing in', () => {
  it('gives a new account its own household without a subscription', async () => {
    const { body } = await verifyCode(await requestCode()).expect(200);

    expect(body.account).toMatchObject({ role: 'owner', subscriptionStatus: 'none', hasAiConsent: false });
  });

  it('returns a token that authenticates requests', async () => {
    const credentials = await requestCode();
    const { body } = await verifyCode(credentials);

    const response = await server.api.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body.email).toBe(credentials.email);
  });

  it('finds the same account whatever the case and spacing of the address', async () => {
    const user = await server.createUser({ email: 'sam@example.com' });
    await server.api.post('/auth/code').send({ email: ' Sam@Example.COM\u200B ' }).expect(204);

    const { body } = await verifyCode({ email: 'SAM@example.com', code: server.mailer.getLatestCode(user.email) });

    expect(body.account.id).toBe(user.id);
  });

  it('accepts a code typed with a space', async () => {
    const { email, code } = await requestCode();

    await verifyCode({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` }).expect(200);
  });

  it.each(['', 'sam', 'sam@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com', 7, null])(
    'refuses the address %j',
    async email => {
      const { body } = await server.api.post('/auth/code').send({ email }).expect(400);

      expect(body.message).toBe('Enter an email address like name@example.com.');
    },
  );

  it('stores only the hash of a token', async () => {
    const user = await server.createUser();

    const rows = await server.dataSource.query('SELECT token_hash FROM sessions WHERE user_id = $1', [user.id]);

    expect(rows).toEqual([{ token_hash: hashSecret(user.token) }]);
  });
});

describe('a sign-in code', () => {
  it('works once, even when it is submitted concurrently', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials), verifyCode(credentials)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it('expires after 10 minutes', async () => {
    const credentials = await requestCode();
    await server.dataSource.query("UPDATE sign_in_codes SET created_at = created_at - interval '601 seconds'");

    const { body } = await verifyCode(credentials).expect(400);

    expect(body.code).toBe('codeExpired');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts responds with %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await requestCode();
    await Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ email, code: getWrongCode(code) })));

    await verifyCode({ email, code }).expect(expectedStatus);
  });

  it('does not work for another address', async () => {
    const { code } = await requestCode();

    await verifyCode({ email: 'other@example.com', code }).expect(400);
  });

  it('is sent at most 5 times an hour to one address', async () => {
    const requests = Array.from({ length: 7 }, () => server.api.post('/auth/code').send({ email: 'busy@example.com' }));

    const responses = await Promise.all(requests);

    expect(responses.map(response => response.status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });
});

describe('a session', () => {
  it('ends at sign-out', async () => {
    const user = await server.createUser();

    await user.api.post('/auth/sign-out').expect(204);

    await user.api.get('/me').expect(401);
  });

  it('ends at its expiry', async () => {
    const user = await server.createUser();

    await server.dataSource.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [user.id]);

    await user.api.get('/me').expect(401);
  });
});
