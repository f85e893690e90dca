import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// domain is TypeScript source, so it goes into the bundle. Other packages load from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  external: Object.keys(dependencies).filter((name) => name !== '@dancecard/domain'),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
