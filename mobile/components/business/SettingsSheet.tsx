import { settingsFormSchema } from '@dancecard/domain/bookingForms';
import type { Settings } from '@dancecard/domain/business';
import { changedFields } from '@dancecard/domain/changedFields';
import type { ReactNode } from 'react';
import { EditorSheet, Field } from '@/components/ui';
import type { EditorProps } from '@/hooks/useEditor';
import { useSubmit } from '@/hooks/useSubmit';
import { useZodForm } from '@/hooks/useZodForm';
import type { SettingsGroup } from './settingsGroups';

export interface SettingsPart {
  group: SettingsGroup;
  business: Settings;
}

export function SettingsSheet({ item: { group, business }, ...sheet }: EditorProps<SettingsPart>): ReactNode {
  const submit = useSubmit();
  const form = useZodForm({
    schema: settingsFormSchema,
    initialValues: { ...business, eventsPerDay: String(business.eventsPerDay) },
    onSubmit: async (fields) =>
      (await submit({ type: 'settings.edit', body: changedFields(business, fields) })) ?? sheet.onClose(),
  });
  return (
    <EditorSheet {...sheet} form={form} title={group.title} subtitle={group.subtitle}>
      {group.fields.map(({ name, ...field }) => (
        <Field key={name} {...field} {...form.field(name)} />
      ))}
    </EditorSheet>
  );
}
