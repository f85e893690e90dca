import { randomUUID as mockUuid } from 'node:crypto';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { KitProvider } from '@/components/ui/KitProvider';
import { AppProvider } from '@/contexts/AppContext';
import { nativeSystem } from '@/services/nativeSystem';
import { applyToBooking, draftFrom } from '@/stores/bookingOverlay';
import { createApp } from '@/stores/createApp';
import { createPhoneDevice } from './index';

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => mockUuid() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
}));
jest.mock('@bugsnag/expo', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('socket.io-client', () => {
  const socket = { io: { on() {}, opts: {} } };
  for (const method of ['on', 'off', 'emit', 'connect', 'disconnect']) socket[method] = () => socket;
  return { io: () => socket };
});

configure({ asyncUtilTimeout: 20_000 });

const apiUrl = 'http://localhost';
const today = new Date().toISOString().slice(0, 10);
const nextYear = new Date().getFullYear() + 1;
const seconds = Math.floor(Date.now() / 1000);
const token = `header.${btoa(JSON.stringify({ sub: 'maya', role: 'client', iat: seconds, exp: seconds + 3600 }))}.mark`;
const user = { id: 'maya', role: 'client', displayName: 'Maya Ortiz', email: 'maya@example.test', phone: null };
const golden = { id: 'golden', name: 'Golden', price: 150000, deposit: 30000, hours: 6, description: '', active: true };
const links = { url: `${apiUrl}/pay`, returnUrl: `${apiUrl}/return` };

/** Answers in the server's place. Returns the writes that it has been sent, by method and path. */
function mockHttp() {
  const writes = {};
  let event;
  const replies = {
    'post /auth/code': () => ({}),
    'post /auth/signin': () => ({ token, user }),
    'get /me': () => user,
    'get /settings': () => ({ today, todayEndsAt: `${today}T23:59:59Z`, cardPayments: true }),
    'get /packages': () => [golden],
    'get /overview': () => ({ byStatus: {} }),
    'get /availability': () => ({ unavailable: [] }),
    'get /events/:id': () => event,
    'post /events': (body) => (event = draftFrom({ eventId: body.id, body }, today)),
    'put /events/:id/package': (body) =>
      (event = applyToBooking(event, { type: 'event.choosePackage', body, chosen: golden })),
    'post /payments/checkout': (body) => ({ ...body, ...links, id: 'checkout', state: 'open' }),
  };
  axios.defaults.adapter = async ({ method, url, data, headers }) => {
    const route = `${method} ${url.replace(/\?.*/, '').replace(/[\da-f-]{36}/, ':id')}`;
    const body = data && JSON.parse(data);
    if (method !== 'get') writes[route] = { body, authorization: headers.Authorization };
    return { status: 200, headers: {}, data: replies[route]?.(body) ?? { items: [], next: null } };
  };
  return writes;
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function pick(label, moment) {
  await press(`${label}, Choose`);
  const isSheet = Platform.OS === 'ios';
  const picker = isSheet ? screen.UNSAFE_getByType('NativePicker').props : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onChange({ type: 'set' }, moment));
  if (isSheet) await press('Done');
}

let app;
afterEach(() => app.close());

test('sign-in, the date picker and checkout run through the production device', async () => {
  const writes = mockHttp();
  app = createApp({ apiUrl, device: createPhoneDevice({}), system: nativeSystem });
  const wrapper = ({ children }) => (
    <AppProvider app={app}>
      <KitProvider>{children}</KitProvider>
    </AppProvider>
  );
  renderRouter(`${__dirname}/../app`, { wrapper });

  await type('E-mail', user.email);
  await press('Sign in');
  await type('Code', '123456');
  await press('Sign in');
  await press('Plan an event');
  expect(setItemAsync.mock.lastCall[1]).toBe(token);

  await type('Event name', 'Maya & Jordan');
  await press('Wedding', 'radio');
  await pick('Date', new Date(nextYear, 5, 12, 23, 30));
  await pick('Start time', new Date(nextYear, 5, 12, 18, 0));
  await pick('End time', new Date(nextYear, 5, 12, 0, 30));
  await type('Guest count', '150');
  await press('Save and continue');
  await press('Choose Golden');
  expect(writes['post /events']).toMatchObject({
    authorization: `Bearer ${token}`,
    body: { date: `${nextYear}-06-12`, startTime: '18:00', endTime: '00:30', guestCount: 150 },
  });

  await press('Pay $300.00');
  await screen.findByText('Secure checkout');
  const page = screen.UNSAFE_getByType('WebView').props;
  expect(writes['post /payments/checkout'].body).toMatchObject({ kind: 'deposit', amountCents: 30000 });
  expect(page.source).toEqual({ uri: links.url });
  await act(async () => page.onShouldStartLoadWithRequest({ url: links.returnUrl }));
  expect(await screen.findByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
  expect(screen.getByText(/Confirming payment/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
}, 180_000);
