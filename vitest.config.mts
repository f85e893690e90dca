import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      { extends: true, test: { name: 'unit', include: ['{domain,server}/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'api', include: ['test/{api,faults}/**/*.test.ts'] } },
    ],
  },
});
