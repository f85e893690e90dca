import { createTransport } from 'nodemailer';

/** Plain text only, so nothing that a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** The mail server will never take mail for this address, so trying again is pointless. */
export class AddressRefused extends Error {}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 10_000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

interface SmtpFailure {
  command?: string;
  response?: string;
}

// Mail servers also wait for the recipient before they refuse our login, our sender or to relay for us.
const BLAMES_US = /^530|^5\d\d[ -]5\.(7\.\d+|1\.[78]) |\s(relay(ing)?|authentication)(\s|$)/i;

function blamesAddress({ command, response = '' }: SmtpFailure): boolean {
  return command === 'RCPT TO' && response.startsWith('5') && !BLAMES_US.test(response);
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const isLoopback = LOOPBACK.test(new URL(url).hostname);
  const transport = createTransport({
    url,
    requireTLS: !isLoopback,
    // A local relay usually offers only a self-signed certificate.
    ignoreTLS: isLoopback,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        throw blamesAddress(error as SmtpFailure) ? new AddressRefused('The mail server refused the address') : error;
      }
    },
  };
}
