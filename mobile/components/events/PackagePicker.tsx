import type { Package } from '@dancecard/domain/business';
import { checkPackageChoice, type EventDetail } from '@dancecard/domain/events';
import { formatPrice } from '@dancecard/domain/money';
import { formatDate } from '@dancecard/domain/time';
import { useState, type ReactNode } from 'react';
import { AgreedPriceSheet } from '@/components/bookings/AgreedPriceSheet';
import { QueuedMark } from '@/components/offline/QueuedMark';
import { PaySheet } from '@/components/payments/PaySheet';
import { Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useAwaitedPayment } from '@/hooks/useAwaitedPayment';
import { useConfirm } from '@/hooks/useConfirm';
import { useDateFree } from '@/hooks/useDateFree';
import { useEditor } from '@/hooks/useEditor';
import { useGiveWayToEvent } from '@/hooks/useGiveWayToEvent';
import { useSubmit } from '@/hooks/useSubmit';
import { eventHref } from '@/utils/eventHref';
import { toast } from '@/utils/toast';
import { BookingStep } from './BookingStep';
import { PackageChoices } from './PackageChoices';
import { UnavailableDate } from './UnavailableDate';

/** A client chooses and goes on to the deposit. A provider chooses and sets the agreed price. */
export function PackagePicker({ event }: { event: EventDetail }): ReactNode {
  const { role } = useAccount();
  const submit = useSubmit();
  const confirm = useConfirm();
  const pricing = useEditor<Package>();
  const [savingId, setSavingId] = useState<string | null>(null);
  const [isPaying, setPaying] = useState(false);
  const isFree = useDateFree(event.date, event.id) && !event.holdsDate;
  const day = formatDate(event.date, 'weekday');
  const { awaitedCents } = useAwaitedPayment(event);
  useGiveWayToEvent(!isPaying && (awaitedCents > 0 || checkPackageChoice(event, role) !== null));

  async function maySwitchTo(chosen: Package) {
    if (!event.bookedByProvider || !event.packageId || chosen.id === event.packageId) return true;
    return confirm({
      title: `Switch to ${chosen.name}?`,
      message: `You’ll give up the ${formatPrice(event.priceCents)} agreed with your DJ for ${event.packageName}.`,
      confirmLabel: 'Switch',
    });
  }

  async function chooseAndPay(chosen: Package) {
    if (!(await maySwitchTo(chosen))) return;
    setSavingId(chosen.id);
    const body = { packageId: chosen.id };
    const refusal = await submit({ type: 'event.choosePackage', eventId: event.id, body, chosen });
    setSavingId(null);
    if (refusal) toast.error(refusal.message);
    else setPaying(true);
  }

  return (
    <Screen
      back={eventHref(event.id)}
      title="Choose a package"
      subtitle={isFree ? `${day} is available` : `${event.name} · ${day}`}
      actions={
        <>
          <QueuedMark subject={event.id} />
          {role === 'client' && <BookingStep step={2} />}
        </>
      }
    >
      {!event.holdsDate && <UnavailableDate event={event} />}
      <PackageChoices event={event} savingId={savingId} onChoose={role === 'client' ? chooseAndPay : pricing.edit} />
      <PaySheet event={event} open={isPaying} onClose={() => setPaying(false)} />
      {pricing.props && <AgreedPriceSheet key={pricing.key} event={event} {...pricing.props} />}
    </Screen>
  );
}
