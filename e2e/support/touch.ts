const MOVE_STEP_COUNT = 8;

/** Puts a finger on the centre of `locator`. A mouse drag would also press the element, so gestures use touch events. */
export async function startTouch(locator) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const box = await locator.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [point]);
  return {
    async moveBy(deltaX, deltaY) {
      for (let step = 0; step < MOVE_STEP_COUNT; step++) {
        point.x += deltaX / MOVE_STEP_COUNT;
        point.y += deltaY / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [point]);
      }
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}
