import type { User } from '@dancecard/domain/accounts';
import type { Device, PushRegistration } from '@/services/device';
import type { Account } from './account';
import { profile } from './resources';

/** The note that says why this phone has no push token. */
export const PUSH_OBSTACLE = 'push/obstacle';
export type PushObstacle = Extract<PushRegistration, { token: null }>['reason'];

/**
 * Gives the server this phone's token, or takes it back once permission is withdrawn. This isn't the user's write, so
 * it skips the outbox: a failure is made good by the next call.
 */
export async function registerForPush(device: Device, account: Account, options: { mayAsk: boolean }): Promise<void> {
  const { api, cache, notes } = account;
  const registration = await device.push.register(options);
  const obstacle = registration.token === null ? registration.reason : undefined;
  notes.keep(PUSH_OBSTACLE, obstacle);
  if (obstacle === 'unavailable') return;
  await cache.refresh(profile);
  if (cache.read(profile)?.pushToken === registration.token) return;
  await api.send<User>('PATCH', '/me', { pushToken: registration.token }).then(
    ({ pushToken }) => cache.update(profile, (user) => user && { ...user, pushToken }),
    () => {},
  );
}
