import { formatMs, getPercentile } from '../benchmarks/measureDuration';
import { openRoute, signIn, test } from '../support/fixtures';
import { measureInput } from './measureInPage';
import { listScenarios } from './scenarios';

const RUN_COUNT = 3;
const JOB_NOTE = '(job, polled after 1 s and then every 3 s by design)';

/** Closes the stacked screens first, which would otherwise keep rendering. */
async function openFromHome(page, route) {
  await page.evaluate(() =>
    window.dispatchEvent(new CustomEvent('preview:replace', { detail: '/' })),
  );
  await page.getByRole('tablist').waitFor();
  await openRoute(page, route);
}

async function measureScenario(page, scenario) {
  const { name, route, isJob, prepareRun, measureRun = measureInput, cleanUp } = scenario;
  // Jobs are too slow for a warm-up run; the median discards a worker's cold start.
  const warmupRunCount = isJob ? 0 : 1;
  const durationsMs = [];
  for (let runIndex = 0; runIndex < warmupRunCount + RUN_COUNT; runIndex += 1) {
    if (route) {
      await openFromHome(page, route);
    }
    await prepareRun?.(runIndex);
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 500 })),
    );
    durationsMs.push(await measureRun(page, scenario, runIndex));
    await cleanUp?.();
  }
  return {
    measure: isJob ? `${name} ${JOB_NOTE}` : name,
    result: formatMs(getPercentile(durationsMs.slice(warmupRunCount), 0.5)),
  };
}

export default async function measureScreens(options) {
  const { page, user } = options;
  const scenarios = await listScenarios(options);
  await signIn(page, user);
  const rows = [];
  for (const scenario of scenarios) {
    rows.push(await test.step(scenario.name, () => measureScenario(page, scenario)));
  }
  return rows;
}
