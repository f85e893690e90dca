import { readEventDetail } from '../bookings/eventQueries';
import { readBusinessSettings } from '../business/settings';
import { download, route, type Route } from '../platform/route';
import { renderRunSheet } from './runSheet';

let lastInLine: Promise<unknown> = Promise.resolve();

/** A plan at every limit takes some 300 MB to set, and sheets set side by side would finish no sooner. */
function oneAtATime(render: () => Promise<Buffer>): Promise<Buffer> {
  const rendered = lastInLine.then(render, render);
  lastInLine = rendered;
  return rendered;
}

export const runSheetRoutes: Route[] = [
  route('GET /events/:id/run-sheet.pdf', 'user', async ({ services, actor, id }) => {
    const event = await readEventDetail(services, actor, id());
    const settings = await readBusinessSettings(services, services.db);
    const pdf = await oneAtATime(() => renderRunSheet(event, settings));
    return download(`${event.name} run sheet.pdf`, 'application/pdf', pdf);
  }),
];
