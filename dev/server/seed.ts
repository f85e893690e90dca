import type { Role } from '@dancecard/domain/accounts';
import { SONG_LISTS } from '@dancecard/domain/music';
import { addDays } from '@dancecard/domain/time';
import { findOrCreateUser } from '@dancecard/server/accounts/users';
import { markActivitySeen } from '@dancecard/server/bookings/activity';
import { choosePackage } from '@dancecard/server/bookings/choosePackage';
import { createEvent } from '@dancecard/server/bookings/createEvent';
import { moveStatus } from '@dancecard/server/bookings/moveStatus';
import { listPackages } from '@dancecard/server/business/packages';
import { editBusinessSettings } from '@dancecard/server/business/settings';
import { toCatalogueSong } from '@dancecard/server/catalogue/knownSongs';
import { searchSongs } from '@dancecard/server/catalogue/search';
import { addDedication } from '@dancecard/server/music/dedications';
import { addSong } from '@dancecard/server/music/songs';
import { recordPayment } from '@dancecard/server/payments/recordPayment';
import { transact, type Services, type UserWork, type Work } from '@dancecard/server/platform/services';
import { addMoment } from '@dancecard/server/timeline/moments';
import { PLANS, type DemoPlan } from './demoPlans';
import { BUSINESS, DJ, SEASON, type DemoBooking, type Person } from './demoSeason';

const DAY_MS = 24 * 60 * 60 * 1000;

async function actingAs(work: Work, { email, name, role }: Person, daysAgo: number): Promise<UserWork> {
  const now = new Date(work.now.getTime() - daysAgo * DAY_MS);
  const { id } = await findOrCreateUser(work.tx, email, now);
  const phone = `(512) 555-01${name.charCodeAt(0)}`;
  await work.tx.run('update users set display_name = $2, role = $3, phone = $4 where id = $1', [id, name, role, phone]);
  const services = { ...work.services, today: () => addDays(work.services.today(), -daysAgo) };
  return { ...work, services, now, actor: { id, role, sessionId: '' } };
}

function dateIn(today: string, days: number): string {
  const date = addDays(today, days);
  return Math.abs(days) > 7 ? addDays(date, 6 - new Date(date).getUTCDay()) : date;
}

async function seedPlan(work: UserWork, eventId: string, { songs, moments, dedications }: DemoPlan): Promise<void> {
  const ids = new Map<string | undefined, string>();
  for (const list of SONG_LISTS) {
    for (const query of songs[list]) {
      const [found] = await searchSongs(work.tx, query);
      if (!found) continue;
      const { id: catalogId, ...song } = toCatalogueSong(work.services.publicUrl, found);
      ids.set(query, (await addSong(work, eventId, { ...song, catalogId, list })).id);
    }
  }
  for (const [time, durationMin, title, song, notes] of moments)
    await addMoment(work, eventId, { time, durationMin, title, notes, songId: ids.get(song) });
  for (const [fromName, toName, message, song] of dedications)
    await addDedication(work, eventId, { fromName, toName, message, songId: ids.get(song) });
}

async function seedChat(sides: Record<Role, UserWork>, eventId: string, chat: string[], now: Date): Promise<void> {
  for (const [index, body] of chat.entries()) {
    const { tx, actor } = index % 2 === 0 ? sides.provider : sides.client;
    const sentAt = new Date(now.getTime() - (chat.length - index) * 25 * 60_000);
    await tx.run(
      `insert into messages (event_id, position, sender_id, sender_role, client_id, body, sent_at, read_at)
       values ($1, $2, $3, $4, gen_random_uuid(), $5, $6, $7)`,
      [eventId, index + 1, actor.id, actor.role, body, sentAt, index < chat.length - 1 ? sentAt : null],
    );
  }
}

async function seedBooking(work: Work, booking: DemoBooking): Promise<void> {
  const { bookedDaysAgo, payments = [], moves = [], plan, chat = [] } = booking;
  const today = work.services.today();
  const client = await actingAs(work, booking.client, bookedDaysAgo);
  const provider = await actingAs(work, DJ, bookedDaysAgo - 1);

  const { id } = await createEvent(client, {
    date: dateIn(today, booking.inDays),
    startTime: '18:00',
    endTime: '23:00',
    ...booking.event,
  });
  const { id: packageId, price, deposit } = (await listPackages(work.tx)).find(({ tier }) => tier === booking.tier)!;
  await choosePackage(client, id, { packageId });
  const pay = async (kind: 'deposit' | 'balance', amountCents: number, [method, state]: (typeof payments)[number]) =>
    recordPayment(state === 'pending' ? await actingAs(work, booking.client, 1) : provider, {
      eventId: id,
      method,
      kind,
      amountCents,
    });
  if (payments[0]) await pay('deposit', deposit, payments[0]);
  if (plan) await seedPlan(provider, id, PLANS[plan]);
  for (const move of moves) {
    const mover =
      move.status === 'completed' ? await actingAs(work, DJ, -booking.inDays - 7) : payments[0] ? provider : client;
    await moveStatus(mover, id, move);
  }
  if (payments[1]) await pay('balance', price - deposit, payments[1]);
  if (bookedDaysAgo > 7) for (const side of [client, provider]) await markActivitySeen(side, id);
  await seedChat({ client, provider }, id, chat, work.now);
}

/** Fills a database without users with a season dated from today, through the server's own rules. Nobody is notified. */
export function seedIfEmpty(services: Services): Promise<void> {
  const quietly = { ...services, jobs: { ...services.jobs, enqueue: async () => {} } };
  return transact(quietly, null, async (work) => {
    if (await work.tx.run('select from users limit 1')) return;
    await editBusinessSettings(work, BUSINESS);
    for (const booking of SEASON) await seedBooking(work, booking);
  });
}
