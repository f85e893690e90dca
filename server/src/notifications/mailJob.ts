import { businessLabel } from '@dancecard/domain/business';
import type { Job, Worker } from '../platform/jobs';
import type { OwnedEvent } from '../platform/live';
import type { Services, Work } from '../platform/services';
import { AddressRefused } from './mailer';

interface ClientMail {
  eventId: string;
  clientId: string;
  subject: string;
  text: string;
}

const mailJob: Job<ClientMail> = { name: 'mail' };

/** Mails the event's client, signed by the business, if the transaction commits. */
export function mailClient(
  { services, tx }: Work,
  event: OwnedEvent,
  mail: { subject: string; text: string },
): Promise<void> {
  return services.jobs.enqueue(tx, mailJob, { eventId: event.id, clientId: event.clientId, ...mail });
}

export const mailWorker: Worker<Services, ClientMail> = {
  job: mailJob,
  async run({ db, mailer, log }, { eventId, clientId, subject, text }) {
    // Meanwhile the account may have been deleted, or the event moved to the right address.
    const recipient = await db.maybeOne<{ email: string; businessName: string }>(
      `select u.email, s.business_name as "businessName" from events e join users u on u.id = e.client_id, settings s
       where e.id = $1 and u.id = $2 and u.email is not null`,
      [eventId, clientId],
    );
    if (!recipient) return;
    try {
      await mailer.send({
        to: recipient.email,
        subject,
        text: `${text}\n\n${businessLabel(recipient.businessName)}\n`,
      });
    } catch (error) {
      if (!(error instanceof AddressRefused)) throw error;
      log.warn({ eventId }, 'the mail server refused the client address');
    }
  },
};
