import { eventEditSchemas, newEventSchemas, packageChoiceSchemas } from '@dancecard/domain/events';
import { dateField, idField } from '@dancecard/domain/fields';
import { statusMoveSchema } from '@dancecard/domain/status';
import { daysBetween } from '@dancecard/domain/time';
import { z } from 'zod';
import { CREATED, jsonText, route, type Route } from '../platform/route';
import { markActivitySeen } from './activity';
import { listUnavailableDates } from './availability';
import { choosePackage } from './choosePackage';
import { createEvent } from './createEvent';
import { editEvent } from './editEvent';
import { eventFilterSchema, listEvents, readOverview } from './eventList';
import { readEventDetail, readEventRecord } from './eventQueries';
import { readEventHead } from './lockedEvent';
import { moveStatus } from './moveStatus';

const MAX_RANGE_DAYS = 1100;

const rangeSchema = z
  .object({ from: dateField, to: dateField, eventId: idField.optional() })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) <= MAX_RANGE_DAYS, {
    path: ['to'],
    error: '"to" must be on or after "from", and within three years of it',
  });

const seenSchema = z.object({ upTo: z.int().optional() });

export const bookingRoutes: Route[] = [
  route('GET /events', 'user', async ({ services, actor, query }) =>
    jsonText(await listEvents(services, actor, query(eventFilterSchema))),
  ),
  route('GET /events/:id', 'user', ({ services, actor, id }) => readEventDetail(services, actor, id())),
  route(
    'POST /events',
    'user',
    ({ write, actor, body }) => write((work) => createEvent(work, body(newEventSchemas[actor.role]))),
    CREATED,
  ),
  route('PATCH /events/:id', 'user', ({ write, actor, id, body }) =>
    write((work) => editEvent(work, id(), body(eventEditSchemas[actor.role]))),
  ),
  route('PUT /events/:id/package', 'user', ({ write, actor, id, body }) =>
    write(async (work) => {
      await choosePackage(work, id(), body(packageChoiceSchemas[actor.role]));
      return readEventRecord(work, id());
    }),
  ),
  route('POST /events/:id/status', 'user', ({ write, id, body }) =>
    write((work) => moveStatus(work, id(), body(statusMoveSchema))),
  ),
  route('POST /events/:id/seen', 'user', ({ write, id, body }) =>
    write((work) => markActivitySeen(work, id(), body(seenSchema).upTo)),
  ),
  route('GET /overview', 'user', ({ services, actor }) => readOverview(services, actor)),
  route('GET /availability', 'user', async ({ services: { db, clock }, actor, query }) => {
    const range = query(rangeSchema);
    if (range.eventId) await readEventHead(db, actor, range.eventId);
    return { unavailable: await listUnavailableDates(db, range, clock()) };
  }),
];
