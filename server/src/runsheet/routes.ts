import { readEventDetail } from '../bookings/eventQueries';
import { readBusinessSettings } from '../business/settings';
import { download, route, type Route } from '../platform/route';
import { createTurns } from '../platform/turns';
import { renderRunSheet } from './runSheet';

const inTurn = createTurns('run sheets');

/**
 * One at a time, since a plan at every limit takes some 300 MB to set. A user holds one place in that line, however
 * many they ask for.
 */
function whenFree(userId: string, render: () => Promise<Buffer>): Promise<Buffer> {
  return inTurn(userId, () => inTurn('everyone', render));
}

export const runSheetRoutes: Route[] = [
  route('GET /events/:id/run-sheet.pdf', 'user', async ({ services, actor, id }) => {
    await services.rateLimits.take('runSheets', actor.id);
    const event = await readEventDetail(services, actor, id());
    const settings = await readBusinessSettings(services, services.db);
    const pdf = await whenFree(actor.id, () => renderRunSheet(event, settings));
    return download(`${event.name} run sheet.pdf`, 'application/pdf', pdf);
  }),
];
