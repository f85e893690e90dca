import { amountDue, checkPayable, takesDate } from '@dancecard/domain/paying';
import { isCheckoutMethod, OFF_APP_METHODS, PAYMENT_METHODS } from '@dancecard/domain/payments';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui';
import { useCheckout } from '@/hooks/useCheckout';
import { useDateFree } from '@/hooks/useDateFree';
import { usePayForm } from '@/hooks/usePayForm';
import { useResource } from '@/hooks/useResource';
import { settings } from '@/stores/resources';
import { eventHref } from '@/utils/eventHref';
import { haptics } from '@/utils/haptics';
import { HostedCheckout } from './HostedCheckout';
import type { PaySheetProps } from './paySheetProps';
import { choosingStep, confirmingStep, nothingDueStep, resumingStep, sendingStep, type PayStep } from './paySteps';

export function ClientPaySheet({ event, open, onClose }: PaySheetProps): ReactNode {
  const business = useResource(settings).data;
  const isOnPayments = usePathname() === eventHref(event.id, 'payments');
  const isDateTaken = useDateFree(event.date, event.id) === false && takesDate(event, amountDue(event).kind);
  const takesCards = business?.cardPayments !== false && event.checkout?.state !== 'closing';
  const methods = takesCards ? PAYMENT_METHODS : OFF_APP_METHODS;
  const checkout = useCheckout(event, onPaid);
  const form = usePayForm(event, { methods, startCheckout: checkout.start, onPaid });

  function onPaid(): void {
    haptics.success();
    onClose();
    if (!isOnPayments) router.push(eventHref(event.id, 'payments'));
  }

  function currentStep(): PayStep {
    const { method, sendingCents } = form;
    const isResumable = event.checkout?.state === 'open' ? !form.submitting : checkout.isCancelling;
    const nothingDue = checkPayable(event);
    if (checkout.awaitedCents > 0) return confirmingStep(checkout.awaitedCents);
    if (nothingDue) return nothingDueStep(nothingDue);
    if (event.checkout && isResumable) return resumingStep(event.checkout, checkout);
    if (sendingCents !== null && !isCheckoutMethod(method))
      return sendingStep({ event, method, amountCents: sendingCents }, form, isDateTaken);
    return choosingStep({ event, form, methods }, isDateTaken);
  }

  return (
    <>
      <Sheet open={open} onClose={onClose} dirty={form.values.externalRef !== ''} {...currentStep()} />
      {checkout.shown && <HostedCheckout checkout={checkout.shown} flow={checkout} />}
    </>
  );
}
