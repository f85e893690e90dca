import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { browserDevice } from './device';
import { ShareDialog } from './device/ShareDialog';
import { DevFrame } from './frame/DevFrame';

// Browser tests share one build, and each names its own server.
const apiUrl = (globalThis as { DANCECARD_API_URL?: string }).DANCECARD_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

async function post(path: string, body: object): Promise<Response> {
  const reply = await fetch(apiUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error((await reply.json()).error.message);
  return reply;
}

async function signIn(email: string, code: string): Promise<void> {
  const { token } = await (await post('/auth/signin', { email, code })).json();
  await browserDevice.tokenStore.write(token);
  location.assign('/');
}

registerRootComponent(() => (
  <DevFrame
    apiUrl={apiUrl}
    requestCode={(email) => post('/auth/code', { email })}
    signIn={signIn}
    signOut={browserDevice.tokenStore.clear}
  >
    <Root device={browserDevice}>
      <ShareDialog />
    </Root>
  </DevFrame>
));
