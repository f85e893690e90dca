import type { Role } from '@dancecard/domain/accounts';
import { monthAround } from '@dancecard/domain/bookingCalendar';
import { currentDate } from '@dancecard/domain/business';
import { isBooked, isOpen } from '@dancecard/domain/status';
import { addDays } from '@dancecard/domain/time';
import type { Cache, Resource } from './cache';
import {
  blockedDates,
  eventDetail,
  eventList,
  libraryStatus,
  overview,
  packages,
  profile,
  settings,
} from './resources';
import { threadHistory, threadList } from './threads';

const PROVIDER_DAYS_AHEAD = 14;

function providerLists(today: string): Resource<unknown>[] {
  return [eventList(), eventList({ attention: true }), eventList(monthAround(today)), blockedDates, libraryStatus];
}

/** Most needed first, which is also the order in which the cache protects them. */
function neededOffline(cache: Cache, role: Role): Resource<unknown>[] {
  const business = cache.read(settings);
  const today = business && currentDate(business, new Date());
  // Yesterday's event may still be running after midnight.
  const upcoming =
    role === 'client'
      ? eventList()
      : today && eventList({ from: addDays(today, -1), to: addDays(today, PROVIDER_DAYS_AHEAD) });
  if (!upcoming) return [profile, settings];
  const events = cache.read(upcoming)?.flatMap((page) => page.items) ?? [];
  const ids = events
    .filter(({ status }) => (role === 'client' ? isOpen(status) : isBooked(status)))
    .map(({ id }) => id);
  return [
    profile,
    settings,
    packages,
    overview,
    upcoming,
    ...ids.map(eventDetail),
    threadList,
    ...ids.map(threadHistory),
    ...(role === 'provider' && today ? providerLists(today) : []),
  ];
}

/** Keeps full plans and their newest messages on the phone without their being opened. Returns how to stop. */
export function saveAhead(cache: Cache, role: Role): () => void {
  const watches = new Map<string, () => void>();

  function adjust(): void {
    const needed = neededOffline(cache, role);
    for (const [key, stop] of watches) {
      if (!needed.some((resource) => resource.key === key) && watches.delete(key)) stop();
    }
    for (const resource of needed) if (!watches.has(resource.key)) watches.set(resource.key, cache.watch(resource));
  }

  adjust();
  return cache.store.subscribe(adjust);
}
