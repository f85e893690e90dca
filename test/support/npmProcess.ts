import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** An npm script in a process group of its own, so that a signal reaches all of it, as from a terminal. */
export function runNpmScript(script, { env, cwd }) {
  const child = spawn('npm', ['run', '-s', script], { cwd, env: { ...process.env, ...env }, detached: true });
  const closed = once(child, 'close').then(([exitCode]) => exitCode);
  const running = {
    output: '',
    closed,
    hasEnded: () => child.exitCode !== null || child.signalCode !== null,
    signal(name) {
      if (!running.hasEnded()) process.kill(-child.pid, name);
      return closed;
    },
    /** Resolves once it has printed these words, and rejects if it ends first. */
    printed: (words) =>
      new Promise((resolve, reject) => {
        const look = () => running.output.includes(words) && resolve(void child.stdout.off('data', look));
        child.stdout.on('data', look);
        closed.then(() => reject(new Error(`npm run ${script} ended:\n${running.output}`)));
      }),
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (running.output += chunk));
  return running;
}
