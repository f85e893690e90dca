import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { nativeSystem } from '@/services/nativeSystem';
import { createApp } from '@/stores/createApp';
import { browserDevice } from './device';
import { ShareDialog } from './device/ShareDialog';
import { DevFrame } from './frame/DevFrame';

// Browser tests share one build, and each names its own server.
const apiUrl = (globalThis as { DANCECARD_API_URL?: string }).DANCECARD_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

const app = createApp({ apiUrl, device: browserDevice, system: nativeSystem });

registerRootComponent(() => (
  <DevFrame apiUrl={apiUrl} requestCode={app.requestCode} signIn={app.signIn} signOut={app.signOut}>
    <Root app={app}>
      <ShareDialog />
    </Root>
  </DevFrame>
));
