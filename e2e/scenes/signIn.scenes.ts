import { randomUUID } from 'node:crypto';
import { createUser } from '../support/api';
import { pressButton } from '../support/household';
import { captureScene, captureWhenVisible, test } from '../support/scene';

test('welcome', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByText('Email me a code').waitFor();
  await captureScene(page, 'welcome');
});

test('welcome with an invite and a bad address', async ({ openApp }) => {
  const page = await openApp(null, '/invite/sample');
  await page.getByLabel('Email', { exact: true }).fill('maya@');
  await page.getByText('Email me a code').click();
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'welcome-error');
});

test('sign-in code', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('Email', { exact: true }).fill(`maya.${randomUUID().slice(0, 4)}@example.com`);
  await page.getByText('Email me a code').click();
  await page.getByLabel('Six-digit code').fill('482');
  await captureScene(page, 'sign-in-code');
  await page.getByLabel('Six-digit code').fill('482000');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'sign-in-code-error');
  await pressButton(page, 'Send a new code');
  await captureWhenVisible(page, 'We’ve sent you a new code', 'sign-in-code-resent');
});

test('welcome after the session has ended', async ({ openApp }) => {
  const user = await createUser();
  await user.api.post('/auth/sign-out');
  await captureWhenVisible(await openApp(user), 'You were signed out', 'welcome-signed-out');
});
