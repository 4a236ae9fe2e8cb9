const OUTPUT_DIRECTORY = 'output/screenshots';
const SETTLE_DELAY_MS = 500;

const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', locale: 'en', width: 390, height: 844 },
  { name: 'de', colorScheme: 'light', locale: 'de', width: 360, height: 640 },
  { name: 'light', colorScheme: 'light', locale: 'en', width: 390, height: 844 },
];

/**
 * Saves the current screen in dark mode, in German on a small phone, and in light mode, in which it
 * leaves the page. `height` lengthens the viewport to show a screen that scrolls.
 */
export async function captureScreen(page, screenName, { height } = {}) {
  for (const variant of VARIANTS) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize({ width: variant.width, height: height ?? variant.height });
    await page.evaluate(
      (detail) => window.dispatchEvent(new CustomEvent('preview:locale', { detail })),
      variant.locale,
    );
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${screenName}.${variant.name}.png` });
  }
  await page.setViewportSize({ width: 390, height: 844 });
}
