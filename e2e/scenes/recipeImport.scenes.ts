import { SAMPLE_PHOTOS } from '../../dev/recipes/samplePhotos';
import { createUser } from '../support/api';
import { chooseDevOption } from '../support/devMenu';
import { pressButton } from '../support/household';
import { abortRequests, stallRequests } from '../support/network';
import { chooseInDevMenu, startImport } from '../support/recipes';
import { captureLoading, captureWhenVisible, test } from '../support/scene';

test('sharing a recipe from another app', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'From shared');
  await captureWhenVisible(page, 'Send it to Punnet', 'recipe-share-help');
});

test('describe a recipe', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Describe');
  await captureWhenVisible(page, 'Or try', 'recipe-describe');
});

test('recipe link', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Paste link');
  await captureWhenVisible(page, 'Just the recipe', 'recipe-link');
  await page.getByLabel('Recipe link').fill('blog.example/about');
  await pressButton(page, 'Get the recipe');
  await captureWhenVisible(page, 'No recipe found', 'recipe-link-no-recipe');
  await page.getByLabel('Recipe link').fill('blog.example/banana-bread');
  await pressButton(page, 'Get the recipe');
  await captureWhenVisible(page, 'Recipe review', 'recipe-review-no-yield');
});

test('recipe photos', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Photos');
  await captureWhenVisible(page, 'Snap the page', 'recipe-photos');
  await pressButton(page, 'Take photo');
  await captureWhenVisible(page, 'Another page?', 'recipe-photos-chosen');
  await pressButton(page, 'Read the recipe');
  await captureWhenVisible(page, 'Recipe review', 'recipe-review');
  await pressButton(page, 'Close');
  await captureWhenVisible(page, 'Discard this recipe?', 'recipe-review-discard');
});

test('photo access denied', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Photos');
  await chooseDevOption(page, 'Photo access denied');
  await pressButton(page, 'Take photo');
  await captureWhenVisible(page, 'access is off', 'recipe-photos-denied');
});

test('describing without consent, then an unknown dish', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser({ hasAiConsent: false })), 'Describe');
  await page.getByRole('textbox').fill('Something nice');
  await pressButton(page, 'Get the recipe');
  await pressButton(page, 'Not now');
  await captureWhenVisible(page, 'This needs AI turned on', 'recipe-describe-no-consent');
  await pressButton(page, 'Get the recipe');
  await pressButton(page, 'Allow');
  await captureWhenVisible(page, /couldn’t|don’t/, 'recipe-describe-error');
});

test('a link that is invalid, unreachable or slow', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Paste link');
  await page.getByLabel('Recipe link').fill('pancakes');
  await pressButton(page, 'Get the recipe');
  await captureWhenVisible(page, 'Enter a web address', 'recipe-link-invalid');
  await abortRequests(page, '/dev/recipe-pages*');
  await page.getByLabel('Recipe link').fill('kitchen.example/shakshuka');
  await pressButton(page, 'Get the recipe');
  await captureWhenVisible(page, 'Couldn’t read that page', 'recipe-link-error');
  await stallRequests(page, '/dev/recipe-pages*');
  await pressButton(page, 'Try again');
  await captureLoading(page, 'recipe-link-reading');
});

test('an unreadable photo, then no access for another', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Photos');
  await chooseDevOption(page, SAMPLE_PHOTOS.blank.label);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Read the recipe');
  await captureWhenVisible(page, /couldn’t/i, 'recipe-photos-error');
  await chooseDevOption(page, 'Photo access denied');
  await pressButton(page, 'Choose photos');
  await captureWhenVisible(page, 'Photo access is off', 'recipe-photos-partly-denied');
});

test('content shared from another app', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, '/ai/recipe-*');
  await chooseInDevMenu(page, 'Share a photo');
  await captureWhenVisible(page, 'Shared photos', 'recipe-shared-photos');
  await chooseInDevMenu(page, 'Share text');
  await captureWhenVisible(page, 'Shared recipe', 'recipe-shared-text');
});
