import { useEffect, useState, type ReactNode } from 'react';
import { Button, Dialog, Text } from '@/components/ui';

interface Shared {
  text: string;
  title: string;
}

const SHARED = 'dancecard:share';

export async function shareText(text: string, title: string): Promise<void> {
  window.dispatchEvent(new CustomEvent<Shared>(SHARED, { detail: { text, title } }));
}

/** Stands in for the phone's share sheet by showing what would be shared. */
export function ShareDialog(): ReactNode {
  const [shared, setShared] = useState<Shared | null>(null);

  useEffect(() => {
    const show = (event: Event) => setShared((event as CustomEvent<Shared>).detail);
    window.addEventListener(SHARED, show);
    return () => window.removeEventListener(SHARED, show);
  }, []);

  if (!shared) return null;
  return (
    <Dialog title="Share" message={shared.title} onClose={() => setShared(null)}>
      <Text selectable testID="shared-text" variant="detail" className="mb-2 rounded-xl bg-quiet p-3">
        {shared.text}
      </Text>
      <Button label="Done" onPress={() => setShared(null)} />
    </Dialog>
  );
}
