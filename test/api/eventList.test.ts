import { addDays } from '@dancecard/domain/time';
import { beforeAll, expect, test } from 'vitest';
import { fileServer } from '../support/fileServer';
import { eventIn } from '../support/scenarios';

const server = fileServer();
let zoe;
const names = async (user, query) =>
  (await user.ok.get(`/events?${new URLSearchParams(query)}`)).items.map((event) => event.name);

beforeAll(async () => {
  zoe = await server.client({ name: 'Zoë O’Neil', email: 'zoe@example.test' });
  const sam = await server.client({ name: 'Sam Lee' });
  const events = [
    [zoe, 'confirmed', 'Far', 40],
    [sam, 'draft', 'Oldest', 1],
    [sam, 'requested', '100% Disco', 20],
    [zoe, 'draft', 'Evening', 12, '19:00'],
    [sam, 'declined', 'Brunch\nparty', 12, '10:00'],
    [zoe, 'draft', 'Past late', 5, '20:00'],
    [sam, 'draft', 'Past early', 5, '09:00'],
  ];
  for (const [client, status, name, days, startTime = '18:00'] of events) {
    await eventIn(status, { client, dj: server.dj }, { name, startTime, date: addDays(server.services.today(), days) });
  }
});

test.each([1, 2, 3, 4, 7, 50])(
  'pages of %i give upcoming events in date order, then past ones, each once',
  async (limit) => {
    server.clock.advance({ days: 10 });
    const listed = [];
    let cursor = '';
    do {
      const page = await server.dj.ok.get(`/events?limit=${limit}&cursor=${cursor}`);
      listed.push(...page.items.map((event) => event.name));
      cursor = page.next;
    } while (cursor);
    expect(listed).toEqual(['Brunch\nparty', 'Evening', '100% Disco', 'Far', 'Past late', 'Past early', 'Oldest']);
  },
);

test('a client lists and finds only their own', async () => {
  expect(await names(zoe, {})).toEqual(['Past late', 'Evening', 'Far']);
  expect(await names(zoe, { q: 'disco' })).toEqual([]);
  expect((await zoe.ok.get('/overview')).byStatus).toEqual({ draft: 2, confirmed: 1 });
});

test.each([
  [{ status: 'confirmed' }, ['Far']],
  [{ attention: 'true' }, ['Brunch\nparty', '100% Disco']],
  [{ q: "zoe o'neil far" }, ['Far']],
  [{ q: 'ZOE@example', status: 'draft' }, ['Past late', 'Evening']],
  [{ q: '%' }, ['100% Disco']],
  [{ q: '_' }, []],
  [{ q: '\\' }, []],
])('the filter %j finds %j', async (query, expected) => {
  expect(await names(server.dj, query)).toEqual(expected);
});

test('the overview counts statuses and what needs attention', async () => {
  expect(await server.dj.ok.get('/overview')).toMatchObject({
    needingAttention: 2,
    byStatus: { draft: 4, requested: 1, confirmed: 1, declined: 1 },
  });
});
