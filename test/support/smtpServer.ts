import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `mode` to 'hang' or 'fail' for an outage. It knows no user named "nobody". */
export async function startSmtpServer() {
  const smtp = { mode: 'answer', mails: [] };
  const refusal = (responseCode) => Object.assign(new Error('Refused'), { responseCode });
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => smtp.mode === 'hang' || done(smtp.mode === 'fail' ? refusal(421) : null),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('nobody@') ? refusal(550) : null),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      text(stream)
        .then((source) => void smtp.mails.push({ to, source }))
        .then(done, done);
    },
  }).on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (email) => smtp.mails.filter(({ to }) => to === email).map(({ source }) => source);
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mailsTo,
    codeFor: (email) =>
      mailsTo(email)
        .flatMap((source) => /code is (\d{6})/.exec(source)?.[1] ?? [])
        .at(-1),
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
