import { useEffect, useState } from 'react';

export interface InboxItem {
  id: string | number;
  kind: 'mail' | 'push';
  to: string;
  title: string;
  text: string;
  data?: unknown;
  at: string;
}

export interface Inbox {
  logins: { email: string; name: string; role: string }[];
  items: InboxItem[];
}

/** The app's ordinary sign-in. Each step rejects when it is refused. */
export interface SignInSteps {
  requestCode(email: string): Promise<unknown>;
  signIn(email: string, code: string): Promise<unknown>;
  signOut(): Promise<unknown>;
}

const POLL_MS = 1500;

async function fetchInbox(apiUrl: string): Promise<Inbox> {
  const reply = await fetch(`${apiUrl}/dev/inbox`);
  if (!reply.ok) throw new Error(`The inbox answered ${reply.status}.`);
  return reply.json();
}

/** The inbox, kept fresh. Null while the server doesn't answer. */
export function useInbox(apiUrl: string): Inbox | null {
  const [inbox, setInbox] = useState<Inbox | null>(null);
  useEffect(() => {
    const refresh = () => void fetchInbox(apiUrl).then(setInbox, () => setInbox(null));
    refresh();
    const timer = setInterval(() => document.hidden || refresh(), POLL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);
  return inbox;
}

export function codeIn(item: InboxItem): string | undefined {
  return item.kind === 'mail' ? /\b\d{6}\b/.exec(`${item.title} ${item.text}`)?.[0] : undefined;
}

/** Asks for a code, waits for its mail, and signs in with it. */
export async function signInAs(email: string, apiUrl: string, steps: SignInSteps): Promise<void> {
  const newestCodeMail = async () => (await fetchInbox(apiUrl)).items.find((item) => item.to === email && codeIn(item));
  const earlier = await newestCodeMail();
  await steps.signOut();
  await steps.requestCode(email);
  for (let tries = 0; tries < 40; tries++) {
    const mail = await newestCodeMail();
    const code = mail && mail.id !== earlier?.id && codeIn(mail);
    if (code) return void (await steps.signIn(email, code));
    await new Promise((resolve) => setTimeout(resolve, 250));
  }
  throw new Error(`No code reached ${email}.`);
}
