import { defineConfig } from 'vitest/config';

const withDatabase = {
  globalSetup: 'dev/kit/src/template-database.ts',
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
};

export default defineConfig({
  test: {
    // Each worker holds up to about 30 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,app}/src/**/*.test.ts'],
          setupFiles: 'domain/test/seed-properties.ts',
        },
      },
      {
        test: {
          ...withDatabase,
          name: 'server',
          include: ['server/src/**/*.test.ts', 'server/test/*.test.ts'],
          setupFiles: 'domain/test/seed-properties.ts',
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...withDatabase,
          name: 'faults',
          include: ['server/test/faults/*.test.ts'],
          testTimeout: 180_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
