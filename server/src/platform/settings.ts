import { existsSync } from 'node:fs';
import { z } from 'zod';

function isTimeZone(name: string): boolean {
  try {
    // PostgreSQL would read an offset or an abbreviation differently, so only Area/City names and UTC pass.
    return /^(UTC|[A-Za-z]+\/[\w+/-]+)$/.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

const required = z.string('is required');
const address = (protocol: RegExp, example: string): z.ZodType<string> =>
  required
    .pipe(z.url({ protocol, error: `must be an address like ${example}` }))
    .transform((url) => url.replace(/\/+$/, ''));
const count = (max: number): z.ZodType<number, string> =>
  z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= max, `must be a whole number up to ${max}`)
    .transform(Number);

export const databaseSettings = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database'),
});

const SQUARE_SETTINGS = ['SQUARE_API_URL', 'SQUARE_ACCESS_TOKEN', 'SQUARE_LOCATION_ID', 'SQUARE_WEBHOOK_KEY'] as const;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

export const serverSettings = databaseSettings
  .extend({
    TOKEN_SECRET: required.min(32, 'must have 32 characters or more'),
    PUBLIC_URL: address(/^https?$/, 'https://api.example.com'),
    BUSINESS_TIME_ZONE: required.refine(isTimeZone, 'must be an IANA time zone, like America/Chicago'),
    SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587'),
    MAIL_FROM: required.regex(/^[^@]+@[^@]+$/, 'must be one sender, like Night Owl DJs <hello@example.com>'),
    SQUARE_API_URL: address(/^https?$/, 'https://connect.squareup.com').optional(),
    SQUARE_ACCESS_TOKEN: z.string().optional(),
    SQUARE_LOCATION_ID: z.string().optional(),
    SQUARE_WEBHOOK_KEY: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: count(65535).default(3000),
    TRUST_PROXY: count(10).default(0),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
  })
  .superRefine((settings, context) => {
    const missing = SQUARE_SETTINGS.filter((name) => !settings[name]);
    if (missing.length === SQUARE_SETTINGS.length) return;
    for (const name of missing)
      context.addIssue({ code: 'custom', path: [name], message: 'is required with the other Square settings' });
  });

export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** An empty setting counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, environment = process.env): Settings {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
}
