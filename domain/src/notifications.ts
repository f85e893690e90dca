import { z } from 'zod';
import { idField } from './fields';

/** A push's data: whom it was for, and where a tap on it leads. */
export const pushTargetSchema = z.object({
  userId: idField,
  eventId: idField,
  screen: z.enum(['event', 'payments', 'chat']),
});
export type PushTarget = z.infer<typeof pushTargetSchema>;
