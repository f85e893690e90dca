import { formatDollars } from '@dancecard/domain/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChips, Field, SectionTitle } from '@/components/ui';
import type { EventFieldsProps } from '@/hooks/useEventForm';
import { useResource } from '@/hooks/useResource';
import { packages } from '@/stores/resources';
import { PriceFields } from './PriceFields';

export function ContactFields({ form, anchor }: EventFieldsProps): ReactNode {
  const hint = form.asksForTerms
    ? 'They get an e-mail, and find the booking when they sign in'
    : 'Correcting it moves the booking, and the old address loses access';
  return (
    <View {...anchor('clientEmail', 'clientName', 'clientPhone')} className="gap-3">
      <SectionTitle title="Client" />
      <Field
        label="Client’s e-mail"
        hint={hint}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('clientEmail')}
      />
      <Field label="Client’s name" autoCapitalize="words" autoComplete="off" {...form.field('clientName')} />
      <Field
        label="Client’s phone"
        hint="Name and phone are optional, and show until they give their own"
        inputMode="tel"
        autoComplete="off"
        {...form.field('clientPhone')}
      />
    </View>
  );
}

export function TermsFields({ form, anchor }: EventFieldsProps): ReactNode {
  const offers = useResource(packages).data?.filter(({ active }) => active) ?? [];
  const options = [...offers.map(({ id, name }) => ({ value: id, label: name })), { value: '', label: 'Later' }];

  function choose(id: string) {
    const offer = offers.find((candidate) => candidate.id === id);
    if (id === form.values.packageId) return;
    form.setValues({
      packageId: id,
      priceCents: offer ? formatDollars(offer.price) : '',
      depositCents: offer ? formatDollars(offer.deposit) : '',
    });
  }

  return (
    <View {...anchor('packageId', 'priceCents', 'depositCents')} className="mt-3 gap-2">
      <SectionTitle title="Package" subtitle="Next you record the deposit, paid or promised" />
      <ChoiceChips label="Package" options={options} {...form.field('packageId')} onChange={choose} />
      {form.values.packageId !== '' && (
        <PriceFields priceLabel="Agreed price" price={form.field('priceCents')} deposit={form.field('depositCents')} />
      )}
    </View>
  );
}
