import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { DialogContext, type Question } from '@/contexts/DialogContext';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { OverlayHost } from './Overlay';

interface OpenQuestion extends Question {
  resolve(value: string | null): void;
}

/** Shows the questions of useConfirm and useChoice. A new question, or a new `scope`, closes one that is still open. */
export function DialogProvider({ scope, children }: PropsWithChildren<{ scope?: unknown }>): ReactNode {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  useEffect(() => () => setOpen(null), [scope]);
  const ask = useCallback(
    <Value extends string>(question: Question<Value>) =>
      new Promise<Value | null>((resolve) =>
        setOpen((earlier) => {
          earlier?.resolve(null);
          return { ...question, resolve: (value) => resolve(value as Value | null) };
        }),
      ),
    [],
  );

  function answer(value: string | null) {
    open?.resolve(value);
    setOpen(null);
  }

  return (
    <DialogContext value={ask}>
      <OverlayHost>
        {children}
        {open && (
          <Dialog title={open.title} message={open.message} onClose={() => answer(null)}>
            {open.choices.map(({ value, label, variant = 'outline' }) => (
              <Button key={value} label={label} variant={variant} onPress={() => answer(value)} />
            ))}
            <Button label={open.cancelLabel ?? 'Cancel'} variant="plain" onPress={() => answer(null)} />
          </Dialog>
        )}
      </OverlayHost>
    </DialogContext>
  );
}
