import { randomUUID } from 'node:crypto';
import { createExternalServices } from '../src/config/external-services';
import { SERVER_CONFIG } from '../src/config/inject-config.decorator';
import { createApp } from '../src/create-app';
import { useTestServer } from './test-server';

const server = useTestServer();

it('denies every route without a session, except the public ones', async () => {
  const routes = [];
  const config = server.app.get(SERVER_CONFIG);
  const app = await createApp(config, createExternalServices(config));
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRoute', route => void routes.push(route));
  await app.init();

  const publicRoutes = [];
  for (const { method, url } of routes.filter(route => route.method !== 'HEAD')) {
    const response = await app.inject({ method, url: url.replace(/:\w+/g, randomUUID()) });
    if (response.statusCode !== 401) {
      publicRoutes.push(`${method} ${url}`);
    }
  }
  await app.close();

  expect(publicRoutes.sort()).toEqual([
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /delete-account',
    'GET /health',
    'GET /invite/:token',
    'GET /privacy',
    'GET /terms',
    'POST /auth/code',
    'POST /auth/verify',
  ]);
});

it.each(['Bearer unknown', 'Bearer ', 'Basic dXNlcg=='])('refuses the authorization %j', async authorization => {
  await server.api.get('/me').set({ authorization }).expect(401);
});

it.each([
  ['deep nesting', `{"displayName":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['60,000 values', JSON.stringify({ displayName: 'Sam', values: Array(60_000).fill(0) })],
  ['an object with 101 keys', JSON.stringify({ displayName: 'Sam', ...Array(100).fill(0) })],
  ['more than 2 MB', JSON.stringify({ displayName: 'a'.repeat(2_100_000) })],
])('refuses a body of %s as too large', async (_title, payload) => {
  const { token } = await server.createUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

  const response = await server.app.inject({ method: 'PATCH', url: '/me', headers, payload });

  expect(response.json()).toEqual({
    statusCode: 413,
    code: 'requestTooLarge',
    message: "That's too much to send at once. Try a smaller part.",
  });
});

it.each([
  ['/foods/index', 'gzip'],
  ['/me', undefined],
])('answers %s with the content encoding %s', async (path, expectedEncoding) => {
  const user = await server.createUser();

  const { headers } = await user.api.get(path).set('accept-encoding', 'br, gzip').expect(200);

  expect(headers['content-encoding']).toBe(expectedEncoding);
});

it('refuses a NUL character that reaches the database', async () => {
  const user = await server.createUser();

  await user.api.get('/invites/a%00b').expect(400);
});

describe('rate limits', () => {
  const limitedServer = useTestServer(() => ({
    environment: { DATABASE_URL: server.databaseUrl, RATE_LIMIT_PER_MINUTE: '2', PUBLIC_RATE_LIMIT_PER_MINUTE: '1' },
  }));

  async function createExhaustedUser() {
    const user = await limitedServer.createUser();
    await user.api.get('/me').expect(200);
    await user.api.get('/people').expect(200);
    return user;
  }

  it("count a user's requests across routes", async () => {
    const user = await createExhaustedUser();

    await user.api.get('/household').expect(429);
  });

  it('do not affect another user at the same address', async () => {
    await createExhaustedUser();
    const otherUser = await limitedServer.createUser();

    await otherUser.api.get('/me').expect(200);
  });

  it('count public requests by address', async () => {
    await limitedServer.api.get('/terms').expect(200);

    await limitedServer.api.post('/auth/code').send({ email: 'sam@example.com' }).expect(429);
  });
});
