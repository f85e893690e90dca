import type { Settings, SettingsEdit } from '@dancecard/domain/business';
import type { Queries } from '../platform/database';
import type { Services, Work } from '../platform/services';

export async function readBusinessSettings(services: Services, db: Queries): Promise<Settings> {
  const stored = await db.one<Omit<Settings, 'cardPayments' | 'timeZone'>>(
    `select business_name as "businessName", venmo_handle as "venmoHandle", zelle_instructions as "zelleInstructions",
       cash_note as "cashNote", events_per_day as "eventsPerDay", $1::date as today, ($1::date + 1)::timestamptz as "todayEndsAt"
     from settings`,
    [services.today()],
  );
  return { ...stored, timeZone: services.timeZone, cardPayments: Boolean(services.payments) };
}

export async function editBusinessSettings({ services, tx }: Work, edit: SettingsEdit): Promise<Settings> {
  await tx.run(
    `update settings set business_name = coalesce($1, business_name), venmo_handle = coalesce($2, venmo_handle),
       zelle_instructions = coalesce($3, zelle_instructions), cash_note = coalesce($4, cash_note),
       events_per_day = coalesce($5, events_per_day)`,
    [edit.businessName, edit.venmoHandle, edit.zelleInstructions, edit.cashNote, edit.eventsPerDay],
  );
  return readBusinessSettings(services, tx);
}
