import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { System } from './system';

export const nativeSystem: System = {
  storage: {
    async readAll(prefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return pairs.flatMap(([key, value]) => (value === null ? [] : [[key.slice(prefix.length), value]]));
    },
    write: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
    async removeWhere(matches) {
      const keys = (await AsyncStorage.getAllKeys()).filter(matches);
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  },
  newId: randomUUID,
  onNetworkChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
