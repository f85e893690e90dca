import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const system = jest.mocked(Notifications);
const register = (mayAsk) => createPush('project').register({ mayAsk });
const tapOn = (eventId) => ({ notification: { request: { identifier: eventId, content: { data: { eventId } } } } });

beforeEach(() => {
  jest.resetAllMocks();
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  system.requestPermissionsAsync.mockResolvedValue({ granted: true });
  system.getExpoPushTokenAsync.mockImplementation(async ({ projectId }) => ({ data: `token of ${projectId}` }));
});

test('asks for permission, on Android only after making the channel', async () => {
  let channelsWhenAsked;
  system.requestPermissionsAsync.mockImplementation(async () => {
    channelsWhenAsked = system.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  expect(await register(true)).toEqual({ token: 'token of project' });
  expect(channelsWhenAsked).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test('does not ask until it may', async () => {
  expect(await register(false)).toEqual({ token: null, reason: 'not-asked' });
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a refusal, now or earlier, is reported as denied', async () => {
  system.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await register(true)).toEqual({ token: null, reason: 'denied' });
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await register(false)).toEqual({ token: null, reason: 'denied' });
});

test('push is unavailable without a project id or a connection', async () => {
  expect(await createPush(undefined).register({ mayAsk: true })).toEqual({ token: null, reason: 'unavailable' });
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  system.getExpoPushTokenAsync.mockRejectedValue(new Error('offline'));
  expect(await register(true)).toEqual({ token: null, reason: 'unavailable' });
});

test('reports the tap that started the app once, then later taps', () => {
  const remove = jest.fn();
  const opened = jest.fn();
  system.getLastNotificationResponse.mockReturnValue(tapOn('first'));
  system.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const stop = createPush('project').onOpen(opened);
  const [deliver] = system.addNotificationResponseReceivedListener.mock.lastCall;
  deliver(tapOn('first'));
  deliver(tapOn('second'));
  stop();

  expect(opened.mock.calls).toEqual([[{ eventId: 'first' }], [{ eventId: 'second' }]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
  expect(remove).toHaveBeenCalled();
});
