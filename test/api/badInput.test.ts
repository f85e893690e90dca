import { expect, test } from 'vitest';
import { fileServer } from '../support/fileServer';
import { eventFields } from '../support/scenarios';

const server = fileServer();
const json = { 'content-type': 'application/json' };

test.each([
  ['malformed JSON', ['post', '/events', Buffer.from('{"name":'), json], 400, /not a valid JSON/],
  ['a body that is no object', ['post', '/events', [1]], 400, /expected object/],
  ['a malformed id', ['get', '/events/12'], 400, /not a valid id/],
  ['a broken escape in the path', ['get', '/events/%E0%A4%A'], 400, /can’t be read/],
  ['a malformed cursor', ['get', '/events?cursor=x'], 400, /cursor|date/],
  ['a repeated parameter', ['get', '/events?q=a&q=b'], 400, /must be text/],
  ['February 30', ['post', '/events', eventFields({ date: '2099-02-30' })], 400, /real date/],
  ['a NUL in text', ['post', '/events', eventFields({ venueName: 'a\0' })], 400, /Venue name contains a character/],
  ['a NUL in a search', ['get', '/events?q=%00'], 400, /contains a character/],
  [
    'a body that claims to be gzip',
    ['post', '/events', eventFields(), { 'content-encoding': 'gzip' }],
    400,
    /can’t be read/,
  ],
  ['an oversized body', ['post', '/events', eventFields({ requirements: 'x'.repeat(300_000) })], 413, /at most 256 KB/],
  ['an unknown route', ['get', '/nothing'], 404, /not found/],
])('%s gets a clear refusal', async (_, [method, ...request], status, message) => {
  const reply = await (await server.client())[method](...request);
  expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringMatching(message)]);
});
