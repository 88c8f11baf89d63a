import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A zone far from Europe/Rome exposes any use of the process's own.
    env: { TZ: 'America/Los_Angeles' },
    // A new process for each file spends more time on imports than on tests.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{backend,dev,scripts}/**/*.test.ts', 'tests/{rules,server}/**/*.test.ts'],
          setupFiles: 'tests/support/serverSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
    maxWorkers: 2,
  },
});
