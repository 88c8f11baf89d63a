import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A zone far from Europe/Rome exposes any use of the process's own.
    env: { TZ: 'America/Los_Angeles' },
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
