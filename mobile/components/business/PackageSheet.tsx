import { packageFormSchema } from '@dancecard/domain/bookingForms';
import { checkDeposit, type Package } from '@dancecard/domain/business';
import { changedFields } from '@dancecard/domain/changedFields';
import { formatDollars } from '@dancecard/domain/money';
import type { ReactNode } from 'react';
import { PriceFields } from '@/components/bookings/PriceFields';
import { EditorSheet, Field, SwitchRow } from '@/components/ui';
import type { EditorProps } from '@/hooks/useEditor';
import { useSubmit } from '@/hooks/useSubmit';
import { useZodForm } from '@/hooks/useZodForm';

export function PackageSheet({ item, ...sheet }: EditorProps<Package>): ReactNode {
  const submit = useSubmit();
  const form = useZodForm({
    schema: packageFormSchema,
    initialValues: {
      ...item,
      price: formatDollars(item.price),
      deposit: formatDollars(item.deposit),
      hours: String(item.hours),
    },
    onSubmit: async (fields) =>
      checkDeposit(fields) ??
      (await submit({ type: 'package.edit', itemId: item.id, body: changedFields(item, fields) })) ??
      sheet.onClose(),
  });
  return (
    <EditorSheet {...sheet} form={form} title={`Edit ${item.name}`} subtitle="Existing bookings keep their terms">
      <Field label="Package name" autoCapitalize="words" {...form.field('name')} />
      <PriceFields priceLabel="Price" price={form.field('price')} deposit={form.field('deposit')} />
      <Field label="Hours included" inputMode="decimal" returnKeyType="done" {...form.field('hours')} />
      <Field label="Description" hint="One service on each line" multiline {...form.field('description')} />
      <SwitchRow title="Active" subtitle="Clients can choose it" {...form.field('active')} />
    </EditorSheet>
  );
}
