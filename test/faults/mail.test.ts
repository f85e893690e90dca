import { createSmtpMailer } from '@dancecard/server/notifications/mailer';
import { afterAll, afterEach, expect, test } from 'vitest';
import { signInAt } from '../support/apiClient';
import { fileServer } from '../support/fileServer';
import { eventIn } from '../support/scenarios';
import { startSmtpServer } from '../support/smtpServer';
import { newEmail } from '../support/testServer';

const smtp = await startSmtpServer();
const server = fileServer({
  mailer: createSmtpMailer({ url: smtp.url, from: 'hello@example.test' }),
  codeFor: smtp.codeFor,
  expectErrors: true,
});
afterEach(() => void (smtp.mode = 'answer'));
afterAll(smtp.stop);

test.each(['fail', 'hang', 'refuse to relay'])(
  'while the mail server is made to %s, sign-in says so and receipts wait for it',
  async (mode) => {
    const client = await server.client();
    const email = newEmail();
    const failedJobs = () => server.logLines.filter((line) => line.includes('job failed')).length;
    const failedBefore = failedJobs();
    smtp.mode = mode;
    expect((await eventIn('requested', { client, dj: server.dj })).paidCents).toBe(30000);
    const { status, body } = await server.anonymous.post('/auth/code', { email });
    expect([status, body.error.message]).toEqual([503, 'We couldn’t send your code. Try again in a moment']);
    await expect.poll(failedJobs).toBeGreaterThan(failedBefore);

    smtp.mode = 'answer';
    expect((await signInAt(server.url, email, smtp.codeFor)).email).toBe(email);
    await expect
      .poll(() => smtp.mailsTo(client.email).filter((mail) => mail.includes('$300.00')), { timeout: 40_000 })
      .toHaveLength(1);
  },
);

test('an address that the mail server refuses is pointed out', async () => {
  const { status, body } = await server.anonymous.post('/auth/code', { email: 'nobody@example.test' });
  expect([status, body.error.fields.email]).toEqual([400, expect.stringContaining('Check its spelling')]);
});
