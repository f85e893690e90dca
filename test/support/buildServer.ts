import { execFileSync } from 'node:child_process';
import { createScratchDatabase } from './scratchDatabase';

export default async function buildServer() {
  // Trying PostgreSQL first gives one message about a missing server instead of one for each test.
  await (await createScratchDatabase()).drop();
  execFileSync('npm', ['run', 'build'], { stdio: 'pipe' });
}
