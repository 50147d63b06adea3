import { pressButton } from './household';
import { SERVER_URL } from './urls';

export const COAST_BRANCH_IDS = ['tally-coast', 'fernfield-coast'];

/** Finds a row of List detail by the start of its accessible name, which is its amount and name. */
export function getListRow(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label},`) });
}

export async function openCompare(page) {
  await pressButton(page, 'List menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Price this list now' }).click();
  await page.getByRole('heading', { name: 'Compare stores' }).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function openItemDetail(page, label) {
  await getListRow(page, label).click();
  await page.getByText('On your list').waitFor();
}

/** Passes the body of each response from `path` through `transform`, for a state that the dev data never reaches. */
export function transformResponses(page, path, transform) {
  return page.route(`${SERVER_URL}${path}`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}
