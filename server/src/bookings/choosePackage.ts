import { checkDeposit } from '@dancecard/domain/business';
import { checkPackageChoice, packageTerms, type PackageChoice } from '@dancecard/domain/events';
import { changedFields } from '@dancecard/domain/changedFields';
import { formatMoney } from '@dancecard/domain/money';
import { offerFor } from '@dancecard/domain/offers';
import { isBooked } from '@dancecard/domain/status';
import { readPackage } from '../business/packages';
import { saveLedger } from '../payments/ledger';
import { retireCheckout } from '../payments/liveCheckout';
import { conflict, enforce } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { recordActivity } from './activity';
import { lockEvent, type LockedEvent } from './lockedEvent';

const describeTerms = (event: LockedEvent): string => `${event.packageName} at ${formatMoney(event.priceCents)}`;

export async function choosePackage(work: UserWork, eventId: string, choice: PackageChoice): Promise<LockedEvent> {
  const before = await lockEvent(work, eventId);
  enforce(checkPackageChoice(before, work.actor.role, choice));
  const chosen = offerFor(before, await readPackage(work.tx, choice.packageId), work.actor.role);
  if (!chosen.active) throw conflict('package_inactive', `${chosen.name} is no longer offered`);
  const terms = packageTerms(chosen, choice);
  enforce(checkDeposit({ price: terms.priceCents, deposit: terms.depositCents }, 'depositCents'));
  if (Object.keys(changedFields(before, terms)).length === 0) return before;

  await work.tx.run(
    `update events set package_id = $2, package_name = $3, package_hours = $4, package_description = $5, price_cents = $6,
       deposit_cents = $7 where id = $1`,
    [
      eventId,
      terms.packageId,
      terms.packageName,
      terms.packageHours,
      terms.packageDescription,
      terms.priceCents,
      terms.depositCents,
    ],
  );
  await retireCheckout(work, eventId);
  const event = await saveLedger(work, { ...before, ...terms });
  const summary = before.packageId
    ? `Package changed from ${describeTerms(before)} to ${describeTerms(event)}`
    : `Package chosen: ${describeTerms(event)}`;
  await recordActivity(work, event, summary, isBooked(event.status) ? { screen: 'event' } : undefined);
  return event;
}
