import { z } from 'zod';
import { packageSchema, settingsSchema } from './business';
import { contactSchema, eventFieldsSchema } from './events';
import { idField } from './fields';
import { typedAmount } from './money';

// The API's schemas, for numbers and amounts as people type them.

const PLAIN_NUMBER = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;
const typedNumber = z
  .string()
  .trim()
  .transform((typed) => (PLAIN_NUMBER.test(typed) ? parseFloat(typed.replace(/,/g, '')) : NaN));

const price = typedAmount.pipe(packageSchema.shape.price);
const deposit = typedAmount.pipe(packageSchema.shape.deposit);

export const agreedPriceFormSchema = z.object({ priceCents: price, depositCents: deposit });

/** The contact and the terms are there only when a provider books by phone. */
export const eventFormSchema = eventFieldsSchema.extend({
  guestCount: typedNumber.pipe(eventFieldsSchema.shape.guestCount),
  ...contactSchema.partial().shape,
  ...agreedPriceFormSchema.partial().shape,
  packageId: idField.optional(),
});

export const packageFormSchema = packageSchema.extend({
  price,
  deposit,
  hours: typedNumber.pipe(packageSchema.shape.hours),
});

export const settingsFormSchema = settingsSchema.extend({
  eventsPerDay: typedNumber.pipe(settingsSchema.shape.eventsPerDay),
});
