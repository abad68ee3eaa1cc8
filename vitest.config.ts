// Vitest projects. The React Native package is tested with Jest instead.
import { defineConfig } from 'vitest/config';

const browserTestOptions = {
  globalSetup: 'test/support/globalSetup.ts',
  fileParallelism: false,
  testTimeout: 120_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            'packages/{shared,guidance,server,map}/**/*.test.ts',
            'dev/**/*.test.ts',
            'test/{fakeApi,native}/**/*.test.ts',
          ],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          ...browserTestOptions,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['test/integration/**/*.test.ts'],
          ...browserTestOptions,
        },
      },
    ],
  },
});
