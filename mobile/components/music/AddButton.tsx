import type { Refusal } from '@dancecard/domain/refusal';
import type { ReactNode } from 'react';
import { Button, Text, type IconName } from '@/components/ui';

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  /** LockNotice explains this one. */
  lock: Refusal | null;
  full: Refusal | null;
}

export function AddButton({ lock, full, ...button }: Props): ReactNode {
  return (
    <>
      {full && !lock && (
        <Text variant="detail" tone="muted" className="text-center">
          {full.message}
        </Text>
      )}
      <Button {...button} icon={lock ? 'lock-closed-outline' : button.icon} disabled={Boolean(lock ?? full)} />
    </>
  );
}
