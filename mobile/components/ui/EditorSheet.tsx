import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ZodForm } from '@/hooks/useZodForm';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  open: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  tall?: boolean;
  form: Pick<ZodForm<unknown>, 'dirty' | 'error' | 'invalid' | 'submitting' | 'submit'>;
  submitLabel?: string;
  /** The tap alternative to swiping the row. */
  onDelete?: (() => void) | null;
  children: ReactNode;
}

/** A form in a sheet. */
export function EditorSheet({ form, submitLabel = 'Save', onDelete, ...sheet }: Props): ReactNode {
  const problem = form.error ?? (form.invalid && 'Check the marked fields above');
  const footer = (
    <>
      {problem !== false && <Banner tone="danger" message={problem} />}
      <View className="flex-row gap-3">
        {onDelete && (
          <Button
            label="Delete"
            variant="dangerOutline"
            className="flex-1"
            onPress={() => {
              sheet.onClose();
              onDelete();
            }}
          />
        )}
        <Button label={submitLabel} loading={form.submitting} onPress={form.submit} className="flex-[2]" />
      </View>
    </>
  );
  return <Sheet {...sheet} dirty={form.dirty} footer={footer} />;
}
