import { usePushRegistration } from '@/hooks/usePushRegistration';
import { usePushTaps } from '@/hooks/usePushTaps';

/** Mounted for as long as somebody is signed in. */
export function PushListener(): null {
  usePushRegistration();
  usePushTaps();
  return null;
}
