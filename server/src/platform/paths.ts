import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const serverRoot = dirname(createRequire(import.meta.url).resolve('@dancecard/server/package.json'));

/** A file shipped with the server, found alike from the source and from the bundle. */
export function serverFile(...segments: string[]): string {
  return join(serverRoot, ...segments);
}
