import { useNote } from './useNote';

/** What the user has typed in a thread and not yet sent. */
export function useDraft(eventId: string): [string, (text: string) => void] {
  const [draft = '', keep] = useNote<string>(`draft/${eventId}`);
  return [draft, (text) => keep(text || undefined)];
}
