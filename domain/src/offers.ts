import type { Role } from './accounts';
import type { Package } from './business';
import type { PackageTerms } from './events';

type Booking = PackageTerms & { bookedByProvider: boolean };

/**
 * A package as this user may choose it for this event. The event's own keeps the terms that were agreed, even once it
 * has been edited or withdrawn, unless a client is choosing again for a draft that they made.
 */
export function offerFor(event: Booking, listed: Package, role: Role): Package {
  if (listed.id !== event.packageId || (role === 'client' && !event.bookedByProvider)) return listed;
  return {
    ...listed,
    name: event.packageName ?? listed.name,
    hours: event.packageHours ?? listed.hours,
    description: event.packageDescription ?? listed.description,
    price: event.priceCents,
    deposit: event.depositCents,
    active: true,
  };
}
