import { randomUUID } from 'node:crypto';
import { captureScene, test } from '../support/scene';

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
});
