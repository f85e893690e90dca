import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/contexts/AppContext';
import { useScreenFocused } from './useScreenFocused';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks a thread read up to `position`, once its screen is on top and the app is in front. */
export function useReadMark(eventId: string, position: number | undefined): void {
  const { live } = useAccount();
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const isInView = useScreenFocused() && isInFront;

  useEffect(() => {
    if (isInView && position !== undefined) live.markRead({ eventId, position });
  }, [live, eventId, position, isInView]);
}
