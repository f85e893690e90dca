import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { SetupError } from './localDatabase';

/** The port in the named setting, or else the usual one, once it is known to be free. */
export async function freePort(setting: string, usual: number, host: string): Promise<number> {
  const port = Number(process.env[setting] || usual);
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code !== 'EADDRINUSE') throw new SetupError(`Can't listen on ${host} at ${setting}: ${message}`);
    throw new SetupError(`Port ${port} is taken. Stop what is using it, or set ${setting} to another port.`);
  }
  await once(probe.close(), 'close');
  return port;
}

/** Where a phone on the same network finds this computer. */
export function localNetworkHost(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  const host = process.env.DEV_HOST || found?.address;
  if (!host) throw new SetupError("This computer is on no network. Join your phone's Wi-Fi, or set DEV_HOST.");
  return host;
}

export async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await pause(250);
}
