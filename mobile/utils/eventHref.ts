import type { EventPlace } from '@dancecard/domain/nextStep';
import { router, type Href } from 'expo-router';

/** Paying has no screen of its own: it is a sheet over the event. */
export function eventHref(id: string, place: EventPlace = 'detail'): Href {
  if (place === 'detail') return `/events/${id}`;
  return place === 'pay' ? `/events/${id}?sheet=pay` : `/events/${id}/${place}`;
}

/** Goes back, or to the event when its screen was opened by a link. */
export function leaveTo(eventId: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(eventHref(eventId));
}
