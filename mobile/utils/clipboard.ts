import { setStringAsync } from 'expo-clipboard';
import { haptics } from './haptics';
import { toast } from './toast';

/** Copies the text and tells the user whether that worked. */
export async function copyText(text: string, confirmation = 'Copied'): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (!copied) return toast.error('Couldn’t copy. Try again.');
  haptics.tap();
  toast.success(confirmation);
}
