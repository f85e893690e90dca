import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/services/device';

const TOKEN_KEY = 'dancecard.token';
const INSTALLED_KEY = 'dancecard.installed';
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async read() {
    // The iOS keychain outlives an uninstall and AsyncStorage doesn't, so a token with no marker is a past install's.
    if (await AsyncStorage.getItem(INSTALLED_KEY)) return SecureStore.getItemAsync(TOKEN_KEY, keychain);
    await tokenStore.clear();
    return null;
  },
  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, keychain);
    await AsyncStorage.setItem(INSTALLED_KEY, 'yes');
  },
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, keychain),
};
