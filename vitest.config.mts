import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string, files: string, ...globalSetup: string[]) => ({
  extends: true as const,
  test: { name, include: [`${files}/**/*.test.ts`], globalSetup },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Tests often wait, so two cores keep three busy. More than four could use up PostgreSQL's 100 connections.
    maxWorkers: availableParallelism() > 2 ? 4 : 3,
    isolate: false,
    env: { TZ: 'UTC', EXPO_BASE_URL: 'http://127.0.0.1:9' },
    projects: [
      project('unit', '{domain,server}/src'),
      project('api', 'test/{api,stores,faults,commands}', 'test/support/serverSetup.ts'),
      project('browser', 'test/browser', 'test/support/serverSetup.ts', 'test/browser/setup.ts'),
    ],
  },
});
