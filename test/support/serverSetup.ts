import { execFileSync } from 'node:child_process';
import { createScratchDatabase } from './scratchDatabase';
import { startTestServer } from './testServer';

/** Builds the server, and sets up one database for the test servers to copy. */
export default async function setup() {
  if (process.env.TEST_TEMPLATE_DATABASE) return;
  execFileSync('npm', ['run', 'build'], { stdio: 'pipe' });
  const template = await createScratchDatabase();
  try {
    await (await startTestServer({ databaseUrl: template.url, withSquare: false })).stop();
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
