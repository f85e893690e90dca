import type { EventDetail } from '@dancecard/domain/events';
import { formatDollars, formatMoney } from '@dancecard/domain/money';
import type { OffAppMethod } from '@dancecard/domain/payments';
import { venmoLink } from '@dancecard/domain/paymentWords';
import { formatDate } from '@dancecard/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Banner, Button, Card, Text, TextLink } from '@/components/ui';
import { useResource } from '@/hooks/useResource';
import { settings } from '@/stores/resources';
import { copyText } from '@/utils/clipboard';
import { eventHref } from '@/utils/eventHref';
import { toast } from '@/utils/toast';

const DETAILS = {
  venmo: { label: 'Venmo handle', setting: 'venmoHandle' },
  zelle: { label: 'Zelle instructions', setting: 'zelleInstructions' },
  cash: { label: 'From your DJ', setting: 'cashNote' },
} as const;

function Copyable({ label, text, copied = text }: { label: string; text: string; copied?: string }) {
  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
      <TextLink label="Copy" aria-label={`Copy ${label}`} onPress={() => copyText(copied)} />
    </View>
  );
}

interface Props {
  event: EventDetail;
  method: OffAppMethod;
  amountCents: number;
}

/** Where to send money outside the app. */
export function SendingDetails({ event, method, amountCents }: Props): ReactNode {
  const { label, setting } = DETAILS[method];
  const details = useResource(settings).data?.[setting];
  if (!details) {
    const openChat = () => router.push(eventHref(event.id, 'chat'));
    return <Banner message="Message your DJ for details" action={{ label: 'Open messages', onPress: openChat }} />;
  }
  const note = `${event.name}, ${formatDate(event.date, 'medium')}`;
  const openVenmo = () =>
    Linking.openURL(venmoLink(details, amountCents, note)).catch(() =>
      toast.error('Couldn’t open Venmo. Copy the handle instead.'),
    );
  return (
    <Card className="gap-3">
      <Copyable label={label} text={details} />
      {method !== 'cash' && (
        <Copyable label="Amount" text={formatMoney(amountCents)} copied={formatDollars(amountCents)} />
      )}
      {method === 'venmo' && (
        <Button label="Open Venmo" icon="open-outline" variant="outline" size="small" onPress={openVenmo} />
      )}
    </Card>
  );
}
