const STEP_COUNT = 8;

/** Drags a finger from the right part of `locator` by `deltaX` and `deltaY`. Returns the function that lifts it. */
export async function startTouchDrag(locator, { deltaX = 0, deltaY = 0 }) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  // A trial tap waits until the element is at rest and uncovered.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const ratio = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: box.x + box.width * 0.9 + deltaX * ratio, y: box.y + box.height / 2 + deltaY * ratio },
      ],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
