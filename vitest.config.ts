import { defineConfig } from 'vitest/config';

const shared = { testTimeout: 60_000, hookTimeout: 60_000, restoreMocks: true, unstubEnvs: true };

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...shared,
          name: 'unit',
          env: { TEST_DATABASE_URL: '' },
          include: ['{packages,apps}/*/src/**/*.test.ts', '{launcher,tests}/**/*.test.{js,ts}'],
        },
      },
      {
        test: {
          ...shared,
          name: 'hermes',
          include: ['packages/*/src/**/*.test.ts'],
          setupFiles: 'tests/support/hermes.ts',
        },
      },
      {
        test: {
          ...shared,
          name: 'postgres',
          include: ['tests/api/*.test.ts', 'tests/processes/*.postgres.ts'],
          globalSetup: 'tests/support/postgres.ts',
        },
      },
      { test: { ...shared, name: 'traced', include: ['tests/processes/*.traced.ts'] } },
      { test: { ...shared, name: 'package', include: ['tests/package/*.package.ts'] } },
    ],
  },
});
