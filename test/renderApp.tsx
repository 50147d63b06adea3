import { render, screen, userEvent } from '@testing-library/react-native';
import { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { InMemorySocket } from '../dev/inMemoryServer/InMemorySocket';
import { App } from '../src/App';
import { client } from '../src/services/generated/client.gen';
import { createFakePlatform } from './fakePlatform';

export const SERVER_URL = 'https://punnet.test';

export async function renderSignedOutApp({ server = new InMemoryServer(), platform = createFakePlatform() } = {}) {
  client.setConfig({ adapter: server.adapter });
  global.WebSocket = InMemorySocket.bind(null, server);
  const { unmount } = render(<App platform={platform} config={{ serverUrl: SERVER_URL }} />);
  await screen.findAllByRole('heading');
  return { server, platform, unmount, user: userEvent.setup() };
}

/** Renders the whole app, signed in, on the in-memory server. `account` overrides fields of the account. */
export async function renderApp({ server = new InMemoryServer(), platform = createFakePlatform(), account = {} } = {}) {
  const session = server.accounts.createSession(account);
  await platform.secureStorage.writeSecret(JSON.stringify(session));
  return { ...(await renderSignedOutApp({ server, platform })), session };
}
