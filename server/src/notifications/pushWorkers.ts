import type { Job, Worker } from '../platform/jobs';
import type { Services } from '../platform/services';
import { pushJob, type PushNotice } from './notify';
import { PushRefused, TokenDead } from './pushService';

interface Phone {
  sessionId: string;
  userId: string;
  token: string;
}

interface SentPush {
  ticket: string;
  phone: Phone;
}

const receiptJob: Job<SentPush> = { name: 'push-receipt' };
const RECEIPT_WAIT_SECONDS = 15 * 60;

/** Asked at every attempt, since a token, a toggle or the event's owner can change while a push waits. */
function phonesToTell({ db, clock }: Services, { eventId, clientId, sides, sessionId }: PushNotice): Promise<Phone[]> {
  return db.rows(
    `select s.id as "sessionId", u.id as "userId", s.push_token as token
     from events e
       join users owner on owner.id = e.client_id and owner.email is not null
       join users u on u.role = 'provider' or (u.id = $2 and u.id = owner.id)
       join sessions s on s.user_id = u.id
     where e.id = $1 and u.role = any($3) and u.notifications_enabled
       and s.push_token is not null and s.expires_at > $4 and s.id = coalesce($5, s.id)`,
    [eventId, clientId, sides, clock(), sessionId],
  );
}

/** A later sign-in that registered the same token has shown it to be alive again, and keeps it. */
async function forgetToken({ db }: Services, { sessionId, token }: Phone): Promise<void> {
  await db.run('update sessions set push_token = null where id = $1 and push_token = $2', [sessionId, token]);
}

async function pushTo(services: Services, phone: Phone, { title, body, eventId, screen }: PushNotice): Promise<void> {
  const { db, jobs, push } = services;
  const { token, userId } = phone;
  try {
    const ticket = await push.send({ token, title, body, data: { userId, eventId, screen } });
    await db.transaction((tx) =>
      jobs.enqueue(tx, receiptJob, { ticket, phone }, { afterSeconds: RECEIPT_WAIT_SECONDS }),
    );
  } catch (error) {
    if (!(error instanceof TokenDead)) throw error;
    await forgetToken(services, phone);
  }
}

export const pushWorker: Worker<Services, PushNotice> = {
  job: pushJob,
  async run(services, notice) {
    const phones = await phonesToTell(services, notice);
    if (phones.length === 0) return;
    if (phones.length === 1) return pushTo(services, phones[0]!, notice);
    // Each phone gets a job of its own, so that retrying for one repeats nothing on the others.
    await services.db.transaction(async (tx) => {
      for (const { sessionId } of phones) await services.jobs.enqueue(tx, pushJob, { ...notice, sessionId });
    });
  },
};

export const receiptWorker: Worker<Services, SentPush> = {
  job: receiptJob,
  async run(services, { ticket, phone }) {
    try {
      await services.push.checkReceipt(ticket);
    } catch (error) {
      if (error instanceof TokenDead) return forgetToken(services, phone);
      if (!(error instanceof PushRefused)) throw error;
      services.log.warn({ reason: error.message }, 'a push was not delivered');
    }
  },
};
