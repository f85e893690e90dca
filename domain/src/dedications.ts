import { z } from 'zod';
import { idField, optionalText, requiredText } from './fields';
import { MAX_COUNT, MAX_LENGTH } from './limits';
import { refuse, type Refusal } from './refusal';

export interface Dedication {
  id: string;
  eventId: string;
  songId: string | null;
  fromName: string;
  toName: string;
  message: string;
}

export const dedicationSchema = z.object({
  songId: idField.nullish(),
  fromName: requiredText('From', MAX_LENGTH.name),
  toName: requiredText('To', MAX_LENGTH.name),
  message: optionalText('Message', MAX_LENGTH.dedication).optional(),
});

export const newDedicationSchema = dedicationSchema.extend({ id: idField.optional() });
export type NewDedication = z.infer<typeof newDedicationSchema>;

export const dedicationEditSchema = dedicationSchema.partial();
export type DedicationEdit = z.infer<typeof dedicationEditSchema>;

export function checkRoomForDedication(count: number): Refusal | null {
  if (count < MAX_COUNT.dedications) return null;
  return refuse('list_full', `An event can have at most ${MAX_COUNT.dedications} dedications`);
}
