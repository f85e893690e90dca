import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { BuildSettings } from './app.config';
import { createPhoneDevice } from './device';
import { Root } from './Root';

void preventAutoHideAsync();

const settings = Constants.expoConfig?.extra as BuildSettings;
const device = createPhoneDevice(settings);

registerRootComponent(() => <Root device={device} />);
