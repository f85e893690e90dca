import type { EventRecord } from '@dancecard/domain/events';
import { checkStatusMove, isCalledOff, type StatusMove } from '@dancecard/domain/status';
import { saveLedger } from '../payments/ledger';
import { retireCheckout } from '../payments/liveCheckout';
import { enforce } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { recordActivity } from './activity';
import { claimDate } from './availability';
import { readEventRecord } from './eventQueries';
import { lockEvent } from './lockedEvent';

export async function moveStatus(
  work: UserWork,
  id: string,
  { status, reason, overbook }: StatusMove,
): Promise<EventRecord> {
  const event = await lockEvent(work, id);
  enforce(checkStatusMove(event, status, work.actor.role, work.services.today()));
  if (status === 'confirmed') await claimDate(work, event, overbook);
  if (isCalledOff(status)) await retireCheckout(work, id);
  await saveLedger(work, { ...event, status, declineReason: status === 'declined' ? reason! : null });
  await recordActivity(work, event, `Booking ${status}${reason ? `: ${reason}` : ''}`, { screen: 'event' });
  return readEventRecord(work, id);
}
