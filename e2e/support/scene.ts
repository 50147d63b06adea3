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

/** Saves the page's current state in both themes and at both sizes, and checks its accessibility. */
export async function captureScene(page, name) {
  const session = await page.context().newCDPSession(page);
  const hiddenMenuStyle = await page.addStyleTag({ content: '#dev-menu-button { display: none }' });
  for (const { viewport, insets } of DEVICES.toReversed()) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}-${colorScheme}.png`) });
    }
  }
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  await hiddenMenuStyle.evaluate(style => style.remove());
}

export { expect, test };
