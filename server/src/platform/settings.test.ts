import { expect, test } from 'vitest';
import { readSettings, serverSettings } from './settings';

const good = {
  DATABASE_URL: 'postgres://localhost/dancecard',
  TOKEN_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://api.example.com/',
  BUSINESS_TIME_ZONE: 'America/Chicago',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'DJs <hello@example.com>',
};

test('optional settings have defaults, and empty ones count as unset', () => {
  expect(readSettings(serverSettings, { ...good, SQUARE_ACCESS_TOKEN: '', PORT: '' })).toMatchObject({
    PUBLIC_URL: 'https://api.example.com',
    PORT: 3000,
    TRUST_PROXY: 0,
  });
});

test.each([
  ...Object.keys(good).map((name) => [name, undefined]),
  ['TOKEN_SECRET', 'short'],
  ['PUBLIC_URL', 'api.example.com'],
  ['BUSINESS_TIME_ZONE', 'America/Austin'],
  ['BUSINESS_TIME_ZONE', '+05:00'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['PORT', '80a'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s of %j is refused in one line that names it', (name, value) => {
  expect(() => readSettings(serverSettings, { ...good, [name]: value })).toThrow(new RegExp(`^${name} [^\n]+$`));
});

test('Square takes all of its settings or none', () => {
  expect(() => readSettings(serverSettings, { ...good, SQUARE_ACCESS_TOKEN: 'token' })).toThrow(
    /SQUARE_WEBHOOK_KEY is required/,
  );
});
