import { randomUUID } from 'node:crypto';
import { anonymousApi } from './support/api';
import { expect, test } from './support/fixtures';

test('signs in with the code that arrives by email', async ({ openApp }) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(null);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByText('Check your email').waitFor();
  const { data: codes } = await anonymousApi.get('/dev/codes');

  await page.getByLabel('Six-digit code').fill(codes.find(received => received.email === email).code);

  await expect(page.getByRole('heading', { name: 'Your lists' })).toBeVisible();
});

test('signs in with a test login from the dev menu', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Dev menu' }).click();

  await page.getByRole('button', { name: 'New account' }).click();

  await expect(page.getByRole('heading', { name: 'Your lists' })).toBeVisible();
});
