import type { EventRecord } from '@dancecard/domain/events';
import { checkPlanEditable } from '@dancecard/domain/locks';
import type { Refusal } from '@dancecard/domain/refusal';
import { useAccount } from '@/contexts/AppContext';
import { useNow } from './useNow';

/** Why this user can't change the music or the timeline. It goes by the phone's clock; the server's has the last word. */
export function usePlanLock(event: EventRecord): Refusal | null {
  return checkPlanEditable(event, useAccount().role, useNow());
}
