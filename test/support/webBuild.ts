import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { spawnExpo } from '../../dev/server/expoCommand';

/** Runs `expo export` into a new temporary folder, and returns that folder. */
export async function exportEntry(entry, words, env) {
  const folder = await mkdtemp(join(tmpdir(), 'dancecard-export-'));
  const expo = spawnExpo(
    entry,
    ['export', ...words, '--output-dir', folder, '--max-workers', String(Math.min(availableParallelism(), 6))],
    {
      env: { NODE_ENV: 'production', ...env },
    },
  );
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export failed:\n${output}`);
  return folder;
}

/** Serves a production build of the dev entry. APP_URL names a running Metro to use instead. */
export async function serveWebBuild() {
  if (process.env.APP_URL) return { url: process.env.APP_URL, stop: async () => {} };
  const folder = await exportEntry('dev', ['--platform', 'web']);
  const app = express().use(express.static(folder), (_request, response) =>
    response.sendFile('index.html', { root: folder }),
  );
  const http = app.listen(0, '127.0.0.1');
  await once(http, 'listening');
  async function stop() {
    http.close().closeAllConnections();
    await rm(folder, { recursive: true });
  }
  return { url: `http://127.0.0.1:${http.address().port}`, stop };
}
