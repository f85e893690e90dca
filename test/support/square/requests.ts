import { z } from 'zod';

/** One entry of Square's `errors`, with its HTTP status. */
export class SquareError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly field?: string,
  ) {
    super(detail);
  }
}

const text = (max: number) => z.string().min(1).max(max);
const flag = z.boolean().optional();
const money = (min: number) => z.strictObject({ amount: z.int().min(min).max(5_000_000), currency: z.literal('USD') });
const instant = z.iso.datetime({ offset: true });

// Square's documented fields and limits. Any other field is refused, so that a misspelt one is noticed.
export const linkRequest = z.strictObject({
  idempotency_key: text(192).optional(),
  quick_pay: z.strictObject({ name: text(255), price_money: money(100), location_id: z.string() }),
  payment_note: text(500).optional(),
  checkout_options: z
    .strictObject({
      redirect_url: z.url().max(2048).optional(),
      allow_tipping: flag,
      enable_coupon: flag,
      enable_loyalty: flag,
      phone_collection: z.enum(['OPTIONAL', 'REQUIRED']).optional(),
      accepted_payment_methods: z
        .strictObject({
          apple_pay: flag,
          google_pay: flag,
          cash_app_pay: flag,
          afterpay_clearpay: flag,
          bank_account: flag,
        })
        .optional(),
    })
    .optional(),
});
export type LinkRequest = z.infer<typeof linkRequest>;

export const refundRequest = z.strictObject({
  idempotency_key: text(45),
  payment_id: z.string(),
  amount_money: money(1),
  reason: text(192).optional(),
});

export const eventsRequest = z.strictObject({
  cursor: text(256).optional(),
  limit: z.int().min(1).max(100).default(100),
  query: z.strictObject({
    filter: z.strictObject({
      event_types: z.array(z.string()),
      created_at: z.strictObject({ start_at: instant, end_at: instant }),
    }),
  }),
});
export type EventsRequest = z.infer<typeof eventsRequest>;

export function readRequest<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const parsed = schema.safeParse(body);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new SquareError(400, 'INVALID_VALUE', message, path.join('.'));
}
