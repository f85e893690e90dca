import { useState } from 'react';
import { useNote } from './useNote';

// Android can't read back a stored value over 2 MB.
const MAX_KEPT_LENGTH = 200_000;

export interface PastedList {
  text: string;
  setText(text: string): void;
  /** False for a text too long to store, which lasts only while the screen is open. */
  isKept: boolean;
}

/** An event's pasted songs, which wait on the phone until they are added. */
export function usePastedList(eventId: string): PastedList {
  const [kept, keep] = useNote<string>(`import/${eventId}`);
  const [text, setText] = useState(kept ?? '');
  return {
    text,
    isKept: text.length <= MAX_KEPT_LENGTH,
    setText(next) {
      setText(next);
      if (next.length <= MAX_KEPT_LENGTH) keep(next || undefined);
    },
  };
}
