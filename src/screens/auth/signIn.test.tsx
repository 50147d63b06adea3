import { fireEvent, screen } from '@testing-library/react-native';
import { FIXED_SIGN_IN_CODE } from '../../../dev/inMemoryServer/accountRoutes';
import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { FakeLinks } from '../../../dev/fakes/FakeLinks';
import { createFakePlatform } from '../../../test/fakePlatform';
import { renderApp, renderSignedOutApp } from '../../../test/renderApp';

function submitEmail() {
  fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function submitCode(code) {
  submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

it('keeps the session token in secure storage', async () => {
  const { platform, server } = await renderSignedOutApp();

  await submitCode(FIXED_SIGN_IN_CODE);
  await screen.findByText('Your lists');

  const { token } = JSON.parse(await platform.secureStorage.readSecret());
  expect(server.accounts.accountByToken.get(token).email).toBe('sam@example.com');
});

it('accepts a pasted code with spaces', async () => {
  await renderSignedOutApp();

  await submitCode(' 246 810 ');

  expect(await screen.findByText('Your lists')).toBeOnTheScreen();
});

it('shows why a code is refused', async () => {
  await renderSignedOutApp();

  await submitCode('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('That code isn’t right.');
});

it('says that the server is unreachable', async () => {
  const { server } = await renderSignedOutApp();
  server.isReachable = false;

  submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach Punnet/);
});

it('returns to sign-in after a 401', async () => {
  const server = new InMemoryServer();
  server.handlers.getAccount = () => {
    throw new RouteError(401, 'Sign in again.');
  };

  await renderApp({ server });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

it('mentions a waiting invite after a restart', async () => {
  const links = new FakeLinks('https://punnet.test/invite/abc123', jest.fn(), jest.fn());
  const { platform, unmount } = await renderSignedOutApp({ platform: createFakePlatform({ links }) });
  unmount();

  await renderSignedOutApp({ platform });

  expect(await screen.findByText(/You’ve been invited/)).toBeOnTheScreen();
});
