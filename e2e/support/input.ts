import { createUser } from './api';
import { createList } from './lists';

export const ROBIN = { displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] };

export const SAMPLE_ITEMS = [
  { text: 'bananas', quantity: 6 },
  'broccoli',
  { text: 'beef mince', quantity: 250, unit: 'g' },
];

export const getItemField = page => page.getByRole('textbox', { name: 'Add items, dishes or meals' });

export async function submitText(page, text) {
  await getItemField(page).fill(text);
  await getItemField(page).press('Enter');
}

/** Opens a new account's list, which has `items` and three branches. */
export async function openNewList(openApp, { items = [], person = null, hasAiConsent = true } = {}) {
  const user = await createUser({ hasAiConsent });
  if (person) await user.api.post('/people', person);
  const listId = await createList(user, items);
  const page = await openApp(user, `/lists/${listId}`);
  await getItemField(page).waitFor();
  return { page, user, listId };
}
