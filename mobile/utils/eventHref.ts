import type { EventPlace } from '@dancecard/domain/nextStep';
import type { Href } from 'expo-router';

/** Paying has no screen of its own: it is a sheet over the event. */
export function eventHref(id: string, place: EventPlace = 'detail'): Href {
  if (place === 'detail') return `/events/${id}`;
  return place === 'pay' ? `/events/${id}?sheet=pay` : `/events/${id}/${place}`;
}
