import { agreedPriceFormSchema } from '@dancecard/domain/bookingForms';
import { checkDeposit, type Package } from '@dancecard/domain/business';
import type { EventSummary } from '@dancecard/domain/events';
import { formatDollars, formatMoney } from '@dancecard/domain/money';
import type { ReactNode } from 'react';
import { Banner, EditorSheet } from '@/components/ui';
import type { EditorProps } from '@/hooks/useEditor';
import { useSubmit } from '@/hooks/useSubmit';
import { useZodForm } from '@/hooks/useZodForm';
import { leaveTo } from '@/utils/eventHref';
import { PriceFields } from './PriceFields';

export function AgreedPriceSheet({
  event,
  item: chosen,
  ...sheet
}: EditorProps<Package> & { event: EventSummary }): ReactNode {
  const submit = useSubmit();
  const form = useZodForm({
    schema: agreedPriceFormSchema,
    initialValues: { priceCents: formatDollars(chosen.price), depositCents: formatDollars(chosen.deposit) },
    async onSubmit(agreed) {
      const body = { packageId: chosen.id, ...agreed };
      const refusal =
        checkDeposit({ price: agreed.priceCents, deposit: agreed.depositCents }, 'depositCents') ??
        (await submit({ type: 'event.choosePackage', eventId: event.id, body, chosen }));
      return refusal ?? leaveTo(event.id);
    },
  });
  return (
    <EditorSheet {...sheet} form={form} title={chosen.name} subtitle="The price for this booking only">
      <PriceFields priceLabel="Agreed price" price={form.field('priceCents')} deposit={form.field('depositCents')} />
      {event.paidCents > 0 && (
        <Banner message={`${formatMoney(event.paidCents)} is already paid, and counts toward the new price.`} />
      )}
    </EditorSheet>
  );
}
