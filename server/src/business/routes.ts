import { packageEditSchema, settingsEditSchema } from '@dancecard/domain/business';
import { dateField } from '@dancecard/domain/fields';
import { parseInput } from '../platform/input';
import { route, type Call, type Route } from '../platform/route';
import type { UserWork } from '../platform/services';
import { listBlockedDates, setDateBlocked } from './blockedDates';
import { editPackage, listPackages } from './packages';
import { editBusinessSettings, readBusinessSettings } from './settings';

/** A write that every open app hears of. */
function announced(change: (work: UserWork, call: Call) => Promise<unknown>): (call: Call) => Promise<unknown> {
  return (call) =>
    call.write((work) => {
      work.tx.afterCommit(() => work.services.live.io.emit('business:changed'));
      return change(work, call);
    });
}

const dateIn = ({ request }: Call): string => parseInput(dateField, request.params.date);

export const businessRoutes: Route[] = [
  route('GET /packages', 'user', ({ services }) => listPackages(services.db)),
  route(
    'PATCH /packages/:id',
    'provider',
    announced(({ tx }, { id, body }) => editPackage(tx, id(), body(packageEditSchema))),
  ),
  route('GET /settings', 'user', ({ services }) => readBusinessSettings(services, services.db)),
  route(
    'PATCH /settings',
    'provider',
    announced((work, { body }) => editBusinessSettings(work, body(settingsEditSchema))),
  ),
  route('GET /blocked-dates', 'provider', ({ services }) => listBlockedDates(services.db)),
  route(
    'PUT /blocked-dates/:date',
    'provider',
    announced(({ tx }, call) => setDateBlocked(tx, dateIn(call), true)),
  ),
  route(
    'DELETE /blocked-dates/:date',
    'provider',
    announced(({ tx }, call) => setDateBlocked(tx, dateIn(call), false)),
  ),
];
