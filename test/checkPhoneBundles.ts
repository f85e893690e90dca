import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { exportEntry } from './support/webBuild';

const MAX_BUNDLE_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'];
// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const words = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps', ...bytecode];
const folder = await exportEntry('mobile', words, { EXPO_PUBLIC_API_URL: 'https://api.example.com' });
const readJson = (file) => JSON.parse(readFileSync(join(folder, file), 'utf8'));

try {
  for (const platform of PLATFORMS) {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
    const own = readJson(`${bundle}.map`).sources.filter((path) => !path.includes('node_modules'));
    assert(
      own.some((path) => path.endsWith('mobile/device/index.ts')),
      `The ${platform} bundle lacks the production device`,
    );
    assert.deepEqual(
      own.filter((path) => /(^|\/)(dev|test|server)\/|\.test\./.test(path.replace(process.cwd(), ''))),
      [],
    );
    const { size } = statSync(join(folder, bundle));
    assert(size < MAX_BUNDLE_BYTES, `The ${platform} bundle has ${size} bytes`);
    const fonts = assets.filter(({ ext }) => ext === 'ttf');
    console.log(
      `${platform}: ${(size / 1e6).toFixed(2)} MB, ${fonts.length} fonts, ${own.length} files of ours, none from dev/ or test/`,
    );
  }
} finally {
  rmSync(folder, { recursive: true });
}
