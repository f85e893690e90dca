import { fork } from 'node:child_process';
import { once } from 'node:events';

/** A further test server on an existing database, in a process of its own. */
export async function forkServer(databaseUrl) {
  const child = fork(new URL('./forkedServerMain.ts', import.meta.url), [databaseUrl], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The server process ended before it listened');
  return {
    url,
    async peakMegabytes() {
      child.send('memory');
      return Math.round((await once(child, 'message'))[0] / 1024);
    },
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
