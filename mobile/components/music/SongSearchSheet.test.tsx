import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { KitProvider } from '@/components/ui/KitProvider';
import { AppProvider } from '@/contexts/AppContext';
import { nativeSystem } from '@/services/nativeSystem';
import { createApp } from '@/stores/createApp';
import { fixedSongSearch } from '../../../dev/fixedSongSearch';
import { SongSearchSheet } from './SongSearchSheet';

// No server: requests stay unanswered and the socket never connects.
jest.mock('axios', () => ({ create: () => ({ request: () => new Promise(() => {}) }) }));
jest.mock('socket.io-client', () => {
  const socket = { io: { on() {}, opts: {} } };
  for (const method of ['on', 'off', 'connect', 'disconnect']) socket[method] = () => socket;
  return { io: () => socket };
});

configure({ asyncUtilTimeout: 15_000 });

const token = `.${btoa(JSON.stringify({ sub: 'maya', role: 'client', exp: 2 ** 40 }))}.`;
let app;
afterEach(() => app.close());

/** Each search waits until the test settles it. */
async function openSheet() {
  const searches = [];
  const searchSongs = (query) =>
    new Promise((resolve, reject) => {
      const answer = () => act(async () => resolve(fixedSongSearch(query)));
      searches.push({ answer, fail: () => act(async () => reject(new Error('Search is down'))) });
    });
  const system = { ...nativeSystem, onNetworkChange: () => () => {} };
  const device = { tokenStore: { read: async () => token } };
  app = createApp({ apiUrl: 'http://127.0.0.1', device, system, searchSongs });
  await waitFor(() => expect(app.session.getState().account).toBeTruthy());

  const onPick = jest.fn();
  render(
    <AppProvider app={app}>
      <KitProvider>
        <SongSearchSheet open onClose={() => {}} title="Add" ideas="party" list="must" listed={[]} onPick={onPick} />
      </KitProvider>
    </AppProvider>,
  );

  async function nextSearch() {
    await waitFor(() => expect(searches).toHaveLength(1));
    return searches.pop();
  }
  function type(query) {
    fireEvent.changeText(screen.getByLabelText('Search songs or artists'), query);
    return nextSearch();
  }
  return { type, nextSearch, onPick };
}

test('a slow search shows a spinner, then results with artist and length that can be picked', async () => {
  const { type, onPick } = await openSheet();
  const search = await type('beyonce');
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
  await search.answer();
  expect(screen.queryByLabelText('Searching')).toBeNull();
  expect(screen.getByText('3:56')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Beyoncé'));
  expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ title: 'Crazy in Love', catalogId: 'fixed-3' }));
});

test('a failed search shows an empty list with "Try again", which searches again', async () => {
  const { type, nextSearch } = await openSheet();
  await (await type('abba')).answer();
  await (await type('etta')).fail();
  expect(screen.queryByText('Dancing Queen')).toBeNull();
  fireEvent.press(screen.getByText('Try again'));
  await (await nextSearch()).answer();
  expect(screen.getByText('At Last')).toBeOnTheScreen();
});

test.each(['answer', 'fail'])('a late reply (%s) never replaces a newer one', async (settle) => {
  const { type } = await openSheet();
  const earlier = await type('abba');
  await (await type('journey')).answer();
  await earlier[settle]();
  expect(screen.getByText("Don't Stop Believin'")).toBeOnTheScreen();
  expect(screen.queryByText(/Dancing Queen|Try again/)).toBeNull();
});
