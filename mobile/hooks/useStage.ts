import type { Role } from '@dancecard/domain/accounts';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/contexts/AppContext';
import { isQueued } from '@/stores/outbox';
import { overlay } from '@/stores/overlay';
import { profile } from '@/stores/resources';

/** Which part of the app is open to the user. */
export type Stage = 'signedOut' | 'nameless' | Role;

export function useStage(): Stage {
  const account = useStore(useApp().session, (session) => session.account);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = account ? [account.cache.store.subscribe(onChange), account.outbox.store.subscribe(onChange)] : [];
      return () => stops.forEach((stop) => stop());
    },
    [account],
  );
  return useSyncExternalStore(subscribe, () => {
    if (!account) return 'signedOut';
    const user = overlay(
      profile.key,
      account.cache.read(profile),
      account.outbox.store.getState().entries.filter(isQueued),
    );
    return user?.displayName === '' ? 'nameless' : account.role;
  });
}
