import { dateAvailability } from '@/stores/resources';
import { useResource } from './useResource';

/** Whether the date has a place for this event. Undefined until the server has said. */
export function useDateFree(date: string, eventId?: string): boolean | undefined {
  const { data } = useResource(dateAvailability(date, eventId));
  return data && data.unavailable.length === 0;
}
