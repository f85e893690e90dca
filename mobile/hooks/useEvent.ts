import type { EventDetail } from '@dancecard/domain/events';
import { useLocalSearchParams } from 'expo-router';
import { eventDetail } from '@/stores/resources';
import { useResource, type Loadable } from './useResource';

/** The event of a screen under events/[id]. */
export function useEvent(): Loadable<EventDetail> & { id: string } {
  const id = encodeURIComponent(useLocalSearchParams<{ id: string }>().id);
  return { id, ...useResource(eventDetail(id)) };
}
