import type { EventDetail } from '@dancecard/domain/events';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { useOnline } from './useOnline';
import { useScreenFocused } from './useScreenFocused';

/** Clears the event's badge, up to the newest line of history that is on the screen. */
export function useMarkSeen({ id, unseenUpdates, history }: EventDetail): void {
  const { api } = useAccount();
  const isFocused = useScreenFocused();
  const isDue = useOnline() && isFocused && unseenUpdates > 0;
  const upTo = history[0]?.id;
  useEffect(() => {
    // If this fails the badge stays, and the next visit tries again.
    if (isDue) api.send('POST', `/events/${id}/seen`, { upTo }).catch(() => {});
  }, [api, id, isDue, upTo]);
}
