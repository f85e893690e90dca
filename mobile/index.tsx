import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { BuildSettings } from './app.config';
import { createPhoneDevice } from './device';
import { Root } from './Root';
import { nativeSystem } from './services/nativeSystem';
import { createApp } from './stores/createApp';

void preventAutoHideAsync();

const settings = Constants.expoConfig?.extra as BuildSettings;
const app = createApp({ apiUrl: settings.apiUrl, device: createPhoneDevice(settings), system: nativeSystem });

registerRootComponent(() => <Root app={app} />);
