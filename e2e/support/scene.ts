import AxeBuilder from '@axe-core/playwright';
import path from 'node:path';
import { expect, test } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 450;
const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** A sheet slides after a resize, and Chromium meanwhile scrolls its clipped container to follow a focused field. */
async function waitForSheet(page) {
  if ((await page.getByRole('dialog').count()) === 0) return;
  await page.waitForTimeout(2 * ANIMATION_DURATION_MS);
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

/**
 * Saves the page's current state in both themes and at both sizes, and checks its accessibility. The locator
 * `scrollTarget` is scrolled into view at each size.
 */
export async function captureScene(page, name, { scrollTarget } = {}) {
  const session = await page.context().newCDPSession(page);
  const hiddenMenuStyle = await page.addStyleTag({ content: '#dev-menu-button { display: none }' });
  for (const { viewport, insets } of DEVICES.toReversed()) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await scrollTarget?.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await waitForSheet(page);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}-${colorScheme}.png`) });
    }
  }
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  await hiddenMenuStyle.evaluate(style => style.remove());
}

function findVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function captureWhenVisible(page, text, name) {
  await findVisibleText(page, text).waitFor();
  await captureScene(page, name);
}

/** For a state that lies below the first screenful. */
export async function captureScrolledTo(page, text, name) {
  await captureScene(page, name, { scrollTarget: findVisibleText(page, text) });
}

/** Captures a screen whose content is a skeleton. */
export async function captureLoading(page, name) {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScene(page, name);
}

export { expect, test };
