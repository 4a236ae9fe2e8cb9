import { test } from '../support/fixtures';
import { runSuites } from '../support/runSuites';
import { createSizedSeller } from './createSizedSeller';

for (const sizeFactor of [1, 10]) {
  test(`prints the API and screen timings at ${sizeFactor}× the usual size`, async ({
    page,
    standInUrl,
  }) => {
    const seller = await createSizedSeller(standInUrl, sizeFactor);
    console.log(
      `\n# ${sizeFactor}× size: ${seller.offerCount} offers, ${seller.alertCount} open alerts`,
    );
    await runSuites({
      directoryUrl: new URL('.', import.meta.url),
      suffix: '.timing.ts',
      names: ['api', 'screens'],
      argument: { page, sizeFactor, ...seller },
    });
  });
}
