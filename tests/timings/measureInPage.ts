const TIMEOUT_MS = 30_000;
const API_PATTERN = /\/api\//;

/**
 * Runs in the page. `times` resolves after the first frame in which an element of the current screen
 * newly matches `expectedText`, or, without one, after the first frame that follows an input event.
 */
function observePage({ expectedText, hasInput, timeoutMs }) {
  const listMatches = () =>
    [...document.querySelectorAll('body *')].filter(
      (element) =>
        (expectedText.test(element.firstChild?.nodeValue ?? '') ||
          expectedText.test(element.ariaLabel ?? '')) &&
        !element.closest('[aria-hidden="true"]') &&
        element.checkVisibility({ opacityProperty: true }),
    );
  let previousMatches = expectedText ? listMatches() : [];

  let inputMs;
  for (const type of ['pointerup', 'beforeinput', 'change']) {
    window.addEventListener(type, (event) => (inputMs ??= event.timeStamp), {
      capture: true,
      once: true,
    });
  }
  function hasResult() {
    if (hasInput && inputMs === undefined) {
      // A virtualised list can still be rendering earlier results.
      previousMatches = expectedText ? listMatches() : [];
      return false;
    }
    return !expectedText || listMatches().some((element) => !previousMatches.includes(element));
  }

  async function waitForResult() {
    const deadlineMs = performance.now() + timeoutMs;
    do {
      await new Promise(requestAnimationFrame);
      if (performance.now() > deadlineMs) {
        throw new Error(`expectedText ${expectedText} did not appear within ${timeoutMs} ms`);
      }
    } while (!hasResult());
    // A task that an animation frame callback queues runs after that frame's layout and paint.
    await scheduler.postTask(() => {}, { priority: 'user-blocking' });
    return { inputMs, resultMs: performance.now() };
  }
  return { times: waitForResult() };
}

async function getPageTimes(page, expectedText, sendInput) {
  const observer = await page.evaluateHandle(observePage, {
    expectedText,
    hasInput: sendInput !== undefined,
    timeoutMs: TIMEOUT_MS,
  });
  await sendInput?.();
  return observer.evaluate(({ times }) => times);
}

/** Returns the time from the input event of `sendInput` to the frame that shows its result. */
export async function measureInput(page, { sendInput, expectedText }, runIndex) {
  const { inputMs, resultMs } = await getPageTimes(page, expectedText, () => sendInput(runIndex));
  return resultMs - inputMs;
}

/** Restarts the app with every API request held. The time starts when the bundle has downloaded. */
export async function measureRestart(page, { expectedText }) {
  await page.route(API_PATTERN, () => {});
  await page.reload({ waitUntil: 'commit' });
  const { resultMs } = await getPageTimes(page, expectedText);
  const downloadEndMs = await page.evaluate(
    () => performance.getEntriesByName(document.querySelector('script[src]').src)[0].responseEnd,
  );
  await page.unroute(API_PATTERN);
  return resultMs - downloadEndMs;
}
