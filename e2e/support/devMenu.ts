import { pressButton } from './household';

/** `buttonLabel` chooses between Siri's queue and Android's link. */
export async function sendShortcut(page, text, buttonLabel = 'Send as Siri does') {
  await pressButton(page, 'Dev menu');
  await page.getByLabel('What the assistant heard').fill(text);
  await pressButton(page, buttonLabel);
}

/** Opens the dev menu and returns its drawing of the widget. */
export async function openWidget(page) {
  await pressButton(page, 'Dev menu');
  return page.getByRole('button', { name: 'Widget', exact: true });
}

/** Selects an option chip of the dev menu, then leaves the menu through `closingButton`. */
export async function chooseDevOption(page, chipLabel, closingButton = 'Close dev menu') {
  await pressButton(page, 'Dev menu');
  await page.getByRole('checkbox', { name: chipLabel, exact: true }).click();
  await pressButton(page, closingButton);
}
