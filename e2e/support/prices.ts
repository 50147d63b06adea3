import { chooseListAction } from './lists';

export const COAST_BRANCH_IDS = ['tally-coast', 'fernfield-coast'];

/** Finds a row of List detail by the start of its accessible name, which is its amount and name. */
export function getListRow(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label},`) });
}

export async function openCompare(page) {
  await chooseListAction(page, 'Price this list now');
  await page.getByRole('heading', { name: 'Compare stores' }).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function openItemDetail(page, label) {
  await getListRow(page, label).click();
  await page.getByText('On your list').waitFor();
}
