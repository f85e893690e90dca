import { expect, test } from 'vitest';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { eventIn } from '../support/scenarios';
import { newEmail } from '../support/testServer';

const server = fileServer();
const openApp = fileBrowser(server);

async function askForCode(phone, email) {
  await phone.fill('E-mail', email);
  await phone.tap('Sign in');
  await phone.see('Check your e-mail');
  return server.codeFor(email);
}

const storedKeys = (phone) => phone.page.evaluate(() => Object.keys(localStorage).join());

test('1. Empty start', async () => {
  const phone = await openApp(null);
  await phone.fill('Code', await askForCode(phone, newEmail()));
  await phone.tap('Sign in');
  await phone.fill('Name', 'Maya Ortiz');
  await phone.tap('Continue');
  await phone.see('No events yet');
  expect(await phone.button('Plan an event').isVisible()).toBe(true);
});

test('a wrong code fails the sign-in, and the right one still works', async () => {
  const { email } = await server.client();
  const phone = await openApp(null);
  const code = await askForCode(phone, email);
  await phone.fill('Code', code === '000000' ? '000001' : '000000');
  await phone.tap('Sign in');
  await phone.see('Sign-in failed, try again');
  await phone.fill('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await phone.tap('Sign in');
  await phone.see('No events yet');
});

test('Profile saves a name and a phone, and signing out leaves nothing behind', async () => {
  const client = await server.client();
  const phone = await openApp(client, '/profile');
  await phone.tap('Edit your details');
  await phone.fill('Name', 'Maya O.');
  await phone.fill('Phone (optional)', '12');
  await phone.tap('Save');
  await phone.see(/Enter a phone number/);
  await phone.fill('Phone (optional)', '512 555 0142');
  await phone.tap('Save');
  await expect.poll(() => client.ok.get('/me')).toMatchObject({ displayName: 'Maya O.', phone: '512 555 0142' });
  await phone.tap('Sign out');
  await phone.see(/Book your DJ/);
  await expect.poll(async () => (await client.get('/me')).status).toBe(401);
  expect(await storedKeys(phone)).not.toContain(client.id);
});

test('an expired token sends the user back to sign-in, and closes their dialog', async () => {
  const phone = await openApp(await server.client(), '/profile');
  await phone.tap('Delete account');
  await phone.see('Delete for good');
  server.clock.advance({ days: 31 });
  await phone.see('Your sign-in has ended. Sign in again to carry on.');
  await phone.gone('Delete for good');
});

test('an account is deleted only once its booking is settled', async () => {
  const client = await server.client();
  const { id, payments } = await eventIn('cancelled', { client, dj: server.dj });
  const phone = await openApp(client, '/profile');
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await phone.see(/Money is still owed for Maya & Jordan/);
  await server.dj.ok.post(`/payments/${payments[0].id}/refunds`, { amountCents: 30000 });
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await phone.see('Your account is deleted');
  expect(await server.dj.ok.get(`/events/${id}`)).toMatchObject({ name: 'Deleted event', clientEmail: null });
  expect(await storedKeys(phone)).not.toContain(client.id);
});
