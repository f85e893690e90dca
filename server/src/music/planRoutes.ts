import type { z } from 'zod';
import { CREATED, route, type Route } from '../platform/route';
import type { UserWork } from '../platform/services';

interface PlanPart<New, Edit> {
  newSchema: z.ZodType<New>;
  editSchema: z.ZodType<Edit>;
  add(work: UserWork, eventId: string, item: New): Promise<unknown>;
  edit(work: UserWork, eventId: string, itemId: string, edit: Edit): Promise<unknown>;
  remove(work: UserWork, eventId: string, itemId: string): Promise<void>;
}

/** The three routes that songs, dedications and the timeline each have. */
export function planRoutes<New, Edit>(name: string, part: PlanPart<New, Edit>): Route[] {
  return [
    route(
      `POST /events/:id/${name}`,
      'user',
      ({ write, id, body }) => write((work) => part.add(work, id(), body(part.newSchema))),
      CREATED,
    ),
    route(`PATCH /events/:id/${name}/:itemId`, 'user', ({ write, id, body }) =>
      write((work) => part.edit(work, id(), id('itemId'), body(part.editSchema))),
    ),
    route(`DELETE /events/:id/${name}/:itemId`, 'user', ({ write, id }) =>
      write((work) => part.remove(work, id(), id('itemId'))),
    ),
  ];
}
