import { useState, type ReactNode } from 'react';
import { Button, Dialog } from '@/components/ui';
import type { DateTimePickerProps } from '@/services/device';

export function DateTimePicker({ mode, label, value, minimumDate, onPick, onDismiss }: DateTimePickerProps): ReactNode {
  const [draft, setDraft] = useState(value);
  return (
    <Dialog title={`Choose a ${mode}`} onClose={onDismiss}>
      <input
        autoFocus
        type={mode}
        aria-label={label}
        min={minimumDate}
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
        className="mb-2 h-14 w-full rounded-xl border border-line-strong px-4 font-onest text-body text-ink outline-brand"
      />
      <Button label="Done" disabled={draft === ''} onPress={() => onPick(draft)} />
      <Button label="Cancel" variant="plain" onPress={onDismiss} />
    </Dialog>
  );
}
