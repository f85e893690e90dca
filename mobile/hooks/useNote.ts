import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AppContext';

/** State that stays on this phone for this user, across restarts. Undefined forgets it. */
export function useNote<Value>(name: string): [Value | undefined, (value: Value | undefined) => void] {
  const { notes } = useAccount();
  const value = useStore(notes.store, (all) => all[name] as Value | undefined);
  return [value, useCallback((next) => notes.keep(name, next), [notes, name])];
}
