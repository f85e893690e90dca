import { formatDate } from '@dancecard/domain/time';
import { expect, test } from 'vitest';
import { fillEventForm } from '../support/eventForm';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { eventFields, eventIn, goldenDraft, packageOf } from '../support/scenarios';

const server = fileServer();
const openApp = fileBrowser(server);

test('a client books Golden by card, the DJ confirms, and the client sees it live and after a reload', async () => {
  const client = await server.client();
  const [phone, booth] = await Promise.all([openApp(client), openApp(server.dj)]);
  await phone.tap('Plan an event');
  const fields = await fillEventForm(phone);
  await phone.tap('Save and continue');
  await phone.see('Step 2 of 3');
  await phone.see(`${formatDate(fields.date, 'weekday')} is available`);
  await phone.tap('Choose Golden');
  await phone.tap('Pay $300.00');
  await phone.page.frameLocator('iframe').getByRole('button', { name: 'Pay' }).click();
  await phone.field('Balance: $1,200.00').waitFor();
  await phone.tap('Back');
  await phone.see('Requested. Your deposit is in. Your DJ will confirm soon.');

  await booth.see('1 needs you today');
  await booth.see('Golden · deposit paid');
  await booth.tap('Confirm');
  await phone.see('Confirmed. Your date is secured.');
  await expect.poll(() => client.ok.get('/overview')).toMatchObject({ eventsWithUpdates: 0 });
  await phone.tap('Back');
  await phone.see('Pick your music');

  await phone.page.waitForURL('/events');
  await phone.page.reload();
  await phone.tap(/Maya & Jordan/);
  await phone.see('Confirmed. Your date is secured.');
  await phone.field('Balance: $1,200.00').waitFor();
  expect((await client.ok.get('/events')).items).toMatchObject([{ ...fields, status: 'confirmed', paidCents: 30000 }]);
});

test('a client keeps the price agreed by phone, and Back from paying passes the event only once', async () => {
  const client = await server.client();
  const agreed = { clientEmail: client.email, packageId: (await packageOf(client, 'golden')).id, priceCents: 135000 };
  await server.dj.ok.post('/events', eventFields(agreed));
  const phone = await openApp(client);
  await phone.tap(/Maya & Jordan/);
  await phone.tap('Change package');
  await phone.tap('Choose Diamond');
  await phone.see('You’ll give up the $1,350 agreed with your DJ for Golden.');
  await phone.tap('Cancel');
  await phone.tap('Choose Golden');
  await phone.tap(/^Cash/);
  await phone.tap(/^Continue/);
  await phone.tap('I’ll pay in cash');
  await phone.see('Paid of $1,350.00');
  await phone.tap('Back');
  await phone.see(/^Requested. Your date is held/);
  await phone.tap('Back');
  await phone.see('Everything for your big days');
});

test('11. Decline', async () => {
  const client = await server.client();
  const { id } = await eventIn('requested', { client, dj: server.dj });
  const [phone, booth] = await Promise.all([client, server.dj].map((user) => openApp(user, `/events/${id}`)));
  await booth.tap('Decline');
  await booth.tap('Decline booking');
  await booth.see('Give a reason for declining');
  await booth.fill('Reason', 'We are away that weekend');
  await booth.tap('Decline booking');
  await phone.see('Declined. We are away that weekend');
  await phone.see('Refund pending');
  expect(await client.ok.get(`/events/${id}`)).toMatchObject({ status: 'declined' });
});

test('a rejected deposit no longer holds the date, and the client can cancel after a question', async () => {
  const client = await server.client();
  const { id } = await goldenDraft(client);
  const deposit = await client.ok.post('/payments', {
    eventId: id,
    method: 'zelle',
    kind: 'deposit',
    amountCents: 30000,
  });
  await server.dj.ok.post(`/payments/${deposit.id}/state`, { state: 'rejected' });
  const phone = await openApp(client);
  await phone.see('1 update');
  await phone.tap('Pay deposit');
  await phone.see('Deposit due');
  await phone.tap('Close');
  await phone.see(/^Requested.*the date is no longer held/);
  await phone.tap('Cancel booking');
  await phone.tap('Keep booking');
  await phone.tap('Cancel booking');
  await phone.tap('Yes, cancel it');
  await phone.see('Booking cancelled');
  expect(await client.ok.get(`/events/${id}`)).toMatchObject({ status: 'cancelled' });
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '2027-06-12 reads June 12 on a phone in %s',
  async (timezoneId) => {
    const client = await server.client();
    const { id } = await goldenDraft(client);
    // By SQL, because the API refuses a date that has passed.
    await server.services.db.run("update events set date = '2027-06-12' where id = $1", [id]);
    const phone = await openApp(client, '/', { timezoneId });
    await phone.see('Sat, Jun 12, 2027 · Golden');
    await phone.tap(/Maya & Jordan/);
    await phone.see('Sat, Jun 12 · 6:00 PM – 11:00 PM');
    await phone.tap('Edit');
    await phone.tap('Date, Saturday, June 12, 2027');
    await phone.tap('Done');
    await phone.fill('Guest count', '90');
    await phone.tap('Save changes');
    await phone.see('Guest count changed from 150 to 90');
    expect(await client.ok.get(`/events/${id}`)).toMatchObject({ date: '2027-06-12' });
  },
);
