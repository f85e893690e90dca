import { randomUUID } from 'node:crypto';
import { addDays } from '@dancecard/domain/time';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { fileServer } from '../support/fileServer';
import { eventFields, eventIn, goldenDraft, packageOf } from '../support/scenarios';

const server = fileServer();
let client, dj;
beforeEach(async () => {
  [client, dj] = [await server.client(), server.dj];
});

describe('creating', () => {
  test('an event starts as a draft with the fields given', async () => {
    const fields = eventFields({ name: `Robert'); drop table events; -- <b>🎉`, endTime: '01:00' });
    const { status, body } = await client.post('/events', fields);
    expect(status).toBe(201);
    expect(await client.ok.get(`/events/${body.id}`)).toMatchObject({
      ...fields,
      status: 'draft',
      packageId: null,
      payments: [],
      songs: [],
    });
    expect(Date.parse(body.endsAt)).toBeGreaterThan(Date.parse(body.startsAt));
  });

  test.each([
    ['guestCount', 0],
    ['guestCount', 2001],
    ['guestCount', 1.5],
    ['guestCount', '10'],
    ['name', '  '],
    ['name', 'x'.repeat(201)],
    ['name', 'a\0b'],
    ['name', 'half \ud83c'],
    ['type', 'funeral'],
    ['date', '2099-02-30'],
    ['date', '2020-01-01'],
    ['date', '6/12/2099'],
    ['startTime', '24:00'],
    ['startTime', '6:00'],
    ['endTime', '18:00'],
    ['requirements', 'x'.repeat(5001)],
  ])('%s of %j is refused beside its field', async (field, value) => {
    const { status, body } = await client.post('/events', eventFields({ [field]: value }));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    expect((await client.ok.get('/events')).items).toEqual([]);
  });

  test("at 9 PM in New York, today's date is still accepted", async () => {
    server.clock.set('2027-06-13T01:00:00Z');
    const late = await server.client();
    const event = await late.ok.post('/events', eventFields({ date: '2027-06-12' }));
    expect(event).toMatchObject({ date: '2027-06-12', startsAt: '2027-06-12T22:00:00.000Z', locksOn: '2027-06-10' });
    expect((await late.post('/events', eventFields({ date: '2027-06-11' }))).status).toBe(400);
    expect(await late.ok.get('/settings')).toMatchObject({
      today: '2027-06-12',
      todayEndsAt: '2027-06-13T04:00:00.000Z',
    });
  });

  test("a client can't set owner, status, price or paid through any body", async () => {
    const wishes = {
      status: 'confirmed',
      priceCents: 100,
      depositCents: 100,
      paidCents: 150000,
      clientId: dj.id,
      clientEmail: 'x@example.test',
    };
    const packageId = (await packageOf(client, 'golden')).id;
    const { id } = await client.ok.post('/events', eventFields({ ...wishes, packageId }));
    await client.ok.put(`/events/${id}/package`, { ...wishes, packageId });
    const event = await client.ok.patch(`/events/${id}`, wishes);
    expect(event).toMatchObject({
      status: 'draft',
      priceCents: 150000,
      depositCents: 30000,
      paidCents: 0,
      clientId: client.id,
    });
  });

  test('a client has at most 50 open events, also when they are made at once', async () => {
    const replies = await Promise.all(Array.from({ length: 55 }, () => client.post('/events', eventFields())));
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(50);
    expect(replies.filter(({ body }) => body.error?.code === 'too_many_events')).toHaveLength(5);
  });
});

describe('repeats', () => {
  test('one Idempotency-Key makes one event and one reply, also at once', async () => {
    const [fields, key] = [eventFields(), { 'idempotency-key': randomUUID() }];
    const replies = await Promise.all(Array.from({ length: 6 }, () => client.post('/events', fields, key)));
    expect(new Set(replies.map(({ status, body }) => JSON.stringify([status, body]))).size).toBe(1);
    expect((await client.ok.get('/events')).items).toHaveLength(1);
    expect((await client.post('/events', eventFields(), key)).body.error.code).toBe('key_reused');
    const other = await server.client();
    expect((await other.ok.post('/events', fields, key)).clientId).toBe(other.id);
  });

  test('a replayed edit does not undo a later one', async () => {
    const { id } = await goldenDraft(client);
    const edit = () => client.ok.patch(`/events/${id}`, { guestCount: 10 }, { 'idempotency-key': id });
    await edit();
    await dj.ok.patch(`/events/${id}`, { guestCount: 20 });
    await edit();
    expect((await client.ok.get(`/events/${id}`)).guestCount).toBe(20);
  });

  test("someone else's id is refused and reveals nothing", async () => {
    const { id } = await goldenDraft(client);
    const { status, body } = await (await server.client()).post('/events', eventFields({ id }));
    expect([status, body]).toEqual([409, { error: { code: 'id_taken', message: 'That id is already in use' } }]);
  });
});

describe('packages', () => {
  async function editGolden(edit) {
    const golden = await packageOf(dj, 'golden');
    onTestFinished(() => dj.ok.patch(`/packages/${golden.id}`, golden));
    return dj.patch(`/packages/${golden.id}`, edit);
  }

  test("editing Golden's price leaves a booked event's unchanged", async () => {
    const { id } = await eventIn('requested', { client, dj });
    await editGolden({ price: 190000, name: 'Gold', hours: 7 });
    expect(await client.ok.get(`/events/${id}`)).toMatchObject({
      priceCents: 150000,
      balanceCents: 120000,
      packageName: 'Golden',
      packageHours: 6,
    });
    expect((await goldenDraft(client)).priceCents).toBe(190000);
  });

  test.each([{ deposit: 150001 }, { price: 29999 }, { deposit: 99 }, { hours: 0 }, { name: '' }])(
    '%j is refused',
    async (edit) => {
      expect((await editGolden(edit)).status).toBe(400);
    },
  );

  test("an inactive package can't be chosen", async () => {
    await editGolden({ active: false });
    await expect(goldenDraft(client)).rejects.toThrow('Golden is no longer offered');
  });

  test('a client chooses again only while the event is a draft', async () => {
    const silver = { packageId: (await packageOf(client, 'silver')).id };
    const [draft, booked] = [await goldenDraft(client), await eventIn('requested', { client, dj })];
    expect(await client.ok.put(`/events/${draft.id}/package`, silver)).toMatchObject({
      priceCents: 90000,
      balanceCents: 90000,
    });
    expect((await client.put(`/events/${booked.id}/package`, silver)).status).toBe(409);
  });
});

describe('editing', () => {
  test('the other side is told what changed, and a socket hears of it', async () => {
    const { id } = await eventIn('confirmed', { client, dj });
    const socket = await dj.socket();
    await client.ok.patch(`/events/${id}`, { guestCount: 180, startTime: '17:30', venueName: 'Oak Barn' });
    const event = await dj.ok.get(`/events/${id}`);
    expect(event.history[0].summary).toBe(
      'Start time changed from 6:00 PM to 5:30 PM. Guest count changed from 150 to 180',
    );
    expect(event.unseenUpdates).toBe(1);
    await expect.poll(() => socket.heard).toContainEqual(['event:changed', { eventId: id }]);
    await dj.ok.post(`/events/${id}/seen`, { upTo: event.history[0].id });
    expect((await dj.ok.get(`/events/${id}`)).unseenUpdates).toBe(0);
  });

  test('an event whose date has passed can still be edited, until it is completed', async () => {
    const { id, date } = await eventIn('confirmed', { client, dj }, { date: server.services.today() });
    server.clock.advance({ days: 3 });
    expect((await client.patch(`/events/${id}`, { guestCount: 9, date })).status).toBe(200);
    expect((await client.patch(`/events/${id}`, { date: addDays(date, 1) })).status).toBe(400);
    await dj.ok.post(`/events/${id}/status`, { status: 'completed' });
    for (const user of [client, dj])
      expect((await user.patch(`/events/${id}`, { guestCount: 8 })).body.error.code).toBe('read_only');
  });
});

describe('status moves', () => {
  const STATUSES = ['draft', 'requested', 'confirmed', 'declined', 'completed', 'cancelled'];
  const ALLOWED = {
    client: ['draft → cancelled', 'requested → cancelled'],
    provider: ['requested → confirmed', 'requested → declined', 'confirmed → completed', 'confirmed → cancelled'],
  };

  test.each(Object.keys(ALLOWED))('a %s makes the allowed moves and no other', async (role) => {
    const made = [];
    for (const from of STATUSES) {
      for (const to of STATUSES) {
        const { id } = await eventIn(from, { client, dj }, { date: server.services.today() });
        const { status } = await { client, provider: dj }[role].post(`/events/${id}/status`, {
          status: to,
          reason: 'Because',
          overbook: true,
        });
        expect([200, 403, 409]).toContain(status);
        expect((await client.ok.get(`/events/${id}`)).status).toBe(status === 200 ? to : from);
        if (status === 200) made.push(`${from} → ${to}`);
      }
    }
    expect(made).toEqual(ALLOWED[role]);
  });

  test('declining needs a reason, which the client sees', async () => {
    const { id } = await eventIn('requested', { client, dj });
    expect((await dj.post(`/events/${id}/status`, { status: 'declined', reason: ' ' })).status).toBe(400);
    await dj.ok.post(`/events/${id}/status`, { status: 'declined', reason: 'Out of town' });
    expect(await client.ok.get(`/events/${id}`)).toMatchObject({
      declineReason: 'Out of town',
      balanceCents: 0,
      refundDueCents: 30000,
    });
  });

  test("an event can't be completed before its date", async () => {
    const { id } = await eventIn('confirmed', { client, dj });
    expect((await dj.post(`/events/${id}/status`, { status: 'completed' })).body.error.code).toBe('too_early');
  });
});
