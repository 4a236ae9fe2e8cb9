import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default on two cores is one worker, which mostly waits for the emulators.
    maxWorkers: 3,
    projects: [
      {
        test: { name: 'core', include: ['core/**/*.test.ts'], isolate: false, testTimeout: 60_000 },
      },
      {
        test: {
          name: 'backend',
          include: [
            'backend/{src,scripts}/**/*.test.ts',
            'dev/{mock-server,functions}/**/*.test.ts',
          ],
          globalSetup: 'dev/testing/startTestEmulators.ts',
          silent: 'passed-only',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
