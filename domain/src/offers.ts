import type { Package } from './business';
import type { EventRecord } from './events';

type Terms = Pick<EventRecord, 'bookedByProvider' | 'status' | 'packageId' | 'priceCents' | 'depositCents'>;

/** The packages to choose from. The event's own shows the price agreed by phone or frozen at booking. */
export function packagesOnOffer(packages: Package[], event: Terms): Package[] {
  const keepsPrice = event.bookedByProvider || event.status !== 'draft';
  const own = { price: event.priceCents, deposit: event.depositCents };
  return packages
    .filter(({ active }) => active)
    .map((offer) => (keepsPrice && offer.id === event.packageId ? { ...offer, ...own } : offer));
}
