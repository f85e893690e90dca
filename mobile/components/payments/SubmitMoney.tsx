import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import type { ZodForm } from '@/hooks/useZodForm';
import { NEEDS_CONNECTION } from '@/services/apiError';
import { MoneyButton } from './MoneyButton';

interface Props {
  eventId: string;
  form: Pick<ZodForm<unknown>, 'error' | 'submitting' | 'submit'>;
  label: string;
  disabled?: boolean;
}

const NO_ANSWER = 'The connection dropped. It’s safe to try again: this won’t be made twice.';

/** The foot of a money form: why the last try failed, and the button. */
export function SubmitMoney({ form: { error, submitting, submit }, ...button }: Props): ReactNode {
  return (
    <>
      {error !== undefined && <Banner tone="danger" message={error === NEEDS_CONNECTION ? NO_ANSWER : error} />}
      <MoneyButton {...button} loading={submitting} onPress={submit} />
    </>
  );
}
