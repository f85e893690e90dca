import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from './tokenStore';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => tokenStore.write('secret'));

test('the token is kept in secure storage and nowhere else', async () => {
  expect(await tokenStore.read()).toBe('secret');
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plain)).not.toContain('secret');
});

test('clearing forgets the token', async () => {
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('a token left by an earlier install is erased', async () => {
  await AsyncStorage.clear();
  expect(await tokenStore.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
