import type { Refusal } from '@dancecard/domain/refusal';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { useStableCallback } from './useStableCallback';

type Create = (id: string) => Promise<Refusal | null>;

/**
 * Gives every try of a form the same id, so that a retry after a lost reply makes nothing twice. `onMade` is called when
 * the server says yes, or when a record whose reply was lost turns up in `existing`.
 */
export function useCreateOnce(
  existing: { id: string }[],
  onMade: () => void,
): (create: Create) => Promise<Refusal | null> {
  const { newId } = useAccount();
  const [id, setId] = useState(newId);
  const [hasFailed, setFailed] = useState(false);
  const isFinished = useRef(false);
  const finish = useStableCallback(() => {
    if (!isFinished.current) onMade();
    isFinished.current = true;
  });

  const hasTurnedUp = hasFailed && existing.some((record) => record.id === id);
  useEffect(() => {
    if (hasTurnedUp) finish();
  }, [hasTurnedUp, finish]);

  return async (create) => {
    setFailed(false);
    const refusal = await create(id);
    if (!refusal) finish();
    // The server keeps a refund that Square refused, so its id is used up.
    else if (refusal.code === 'refund_refused') setId(newId());
    else setFailed(true);
    return refusal;
  };
}
