import { formatMoney } from '@dancecard/domain/money';
import { formatDate } from '@dancecard/domain/time';
import { excerpt } from '@dancecard/domain/words';
import type { ReactNode } from 'react';
import { Banner, Button, Field, Sheet } from '@/components/ui';
import type { Declining } from '@/hooks/useStatusMoves';

export function DeclineSheet({ event, form, close }: Declining): ReactNode {
  return (
    <Sheet
      open={event !== null}
      onClose={close}
      dirty={form.dirty}
      title="Decline this request"
      subtitle={event ? `${excerpt(event.name, 60)} · ${formatDate(event.date, 'full')}` : ''}
      footer={<Button label="Decline booking" variant="danger" loading={form.submitting} onPress={form.submit} />}
    >
      <Field label="Reason" hint="The client will read this." multiline {...form.field('reason')} />
      {event !== null && event.paidCents > 0 && (
        <Banner message={`You will owe the client the ${formatMoney(event.paidCents)} they have paid.`} />
      )}
      {form.error !== undefined && <Banner tone="danger" message={form.error} />}
    </Sheet>
  );
}
