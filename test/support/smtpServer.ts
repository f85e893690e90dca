import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `mode` can be 'hang', 'fail' or 'refuse to relay'. It knows no user named "nobody". */
export async function startSmtpServer() {
  const smtp = { mode: 'answer', mails: [] };
  const refusal = (responseCode, words = 'Refused') => Object.assign(new Error(words), { responseCode });
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => smtp.mode === 'hang' || done(smtp.mode === 'fail' ? refusal(421) : null),
    onRcptTo({ address }, _session, done) {
      if (smtp.mode === 'refuse to relay') done(refusal(554, '5.7.1 Relay access denied'));
      else done(address.startsWith('nobody@') ? refusal(550) : null);
    },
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
