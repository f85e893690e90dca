import { LOCK_HOURS } from '@dancecard/domain/locks';

/** The columns of `events e` that lists show. */
export const LISTED_COLUMNS = `e.id, e.client_id as "clientId", e.name, e.type, e.date,
  left(e.start_time::text, 5) as "startTime", left(e.end_time::text, 5) as "endTime",
  e.venue_name as "venueName", e.venue_address as "venueAddress", e.guest_count as "guestCount", e.requirements,
  e.status, e.decline_reason as "declineReason", e.package_id as "packageId", e.package_name as "packageName",
  e.price_cents as "priceCents", e.deposit_cents as "depositCents", e.paid_cents as "paidCents",
  e.pending_cents as "pendingCents", e.balance_cents as "balanceCents", e.refund_due_cents as "refundDueCents",
  e.kept_cents as "keptCents", e.holds_date as "holdsDate"`;

export const UNLISTED_COLUMNS = `e.booked_by_provider as "bookedByProvider", e.package_hours as "packageHours",
  e.package_description as "packageDescription"`;

export const STARTS_AT = '(e.date + e.start_time)::timestamptz';
export const ENDS_AT = '(e.date + (e.end_time < e.start_time)::int + e.end_time)::timestamptz';
export const LOCKS_AT = `(${STARTS_AT} - interval '${LOCK_HOURS} hours')`;

/** Of `events e` and its client, `users u`. */
export const CLIENT_NAME =
  "coalesce(nullif(u.display_name, ''), nullif(e.contact_name, ''), u.email, 'Deleted account')";
