import type { User } from '@dancecard/domain/accounts';
import type { Package, Settings } from '@dancecard/domain/business';
import type { EventDetail, EventSummary, Overview } from '@dancecard/domain/events';
import type { Page } from '@dancecard/domain/fields';
import type { Crate, LibraryStatus } from '@dancecard/domain/library';
import type { IdeaTag } from '@dancecard/domain/ideas';
import type { CatalogueSong } from '@dancecard/domain/music';
import type { EventStatus } from '@dancecard/domain/status';
import { withQuery, type Api } from '@/services/api';
import type { Resource } from './cache';

export const profile: Resource<User> = { key: '/me' };
export const settings: Resource<Settings> = { key: '/settings' };
export const packages: Resource<Package[]> = { key: '/packages' };
export const blockedDates: Resource<string[]> = { key: '/blocked-dates' };
export const libraryStatus: Resource<LibraryStatus> = { key: '/library' };
export const overview: Resource<Overview> = { key: '/overview' };

export const eventDetail = (id: string): Resource<EventDetail> => ({ key: `/events/${id}` });
export const songIdeas = (tag: IdeaTag): Resource<CatalogueSong[]> => ({ key: `/songs/ideas?for=${tag}` });
export const eventCrate = (id: string): Resource<Crate> => ({ key: `/events/${id}/crate` });

/** With `eventId`, that event's own place doesn't count. */
export function availability(range: {
  from: string;
  to: string;
  eventId?: string;
}): Resource<{ unavailable: string[] }> {
  return { key: withQuery('/availability', range), toStored: null };
}

export function dateAvailability(date: string, eventId?: string): ReturnType<typeof availability> {
  return availability({ from: date, to: date, eventId });
}

export async function withNextPage<Item>(api: Api, path: string, pages: Page<Item>[]): Promise<Page<Item>[]> {
  const cursor = pages.at(-1)?.next;
  return cursor === null ? pages : [...pages, await api.get<Page<Item>>(withQuery(path, { cursor }))];
}

/** A refresh loads as many pages as were loaded before. The first is kept for a cold start. */
export function paged<Item>(path: string): Resource<Page<Item>[]> {
  return {
    key: path,
    async load(api, previous) {
      let pages: Page<Item>[] = [];
      for (let count = previous?.length ?? 1; count > 0; count--) pages = await withNextPage(api, path, pages);
      return pages;
    },
    toStored: (pages) => pages.slice(0, 1),
  };
}

export interface EventFilter {
  status?: EventStatus;
  attention?: boolean;
  q?: string;
  from?: string;
  to?: string;
}

export function eventList({ status, attention, q, from, to }: EventFilter = {}): Resource<Page<EventSummary>[]> {
  const list = paged<EventSummary>(withQuery('/events', { limit: 100, status, attention, q, from, to }));
  return q ? { ...list, toStored: null } : list;
}

const SPANS_EVENTS = /^\/(events\?|threads|overview|availability)/;
const OF_THE_BUSINESS = /^\/(settings|packages|blocked-dates|availability|library)|\/crate$/;

/** Messages arrive by themselves, so a change to the event leaves them alone. */
export function dependsOnEvent(key: string, eventId: string): boolean {
  return SPANS_EVENTS.test(key) || (key.startsWith(eventDetail(eventId).key) && !key.includes('/messages'));
}

export function dependsOnBusiness(key: string): boolean {
  return OF_THE_BUSINESS.test(key);
}
