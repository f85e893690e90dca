import { currentDate } from '@dancecard/domain/business';
import dayjs from 'dayjs';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AppContext';
import { settings } from '@/stores/resources';

/** The business's date, or the phone's until the server has been reached once. */
export function useToday(): string {
  const { cache } = useAccount();
  const business = useStore(cache.store, () => cache.read(settings));
  return business ? currentDate(business, new Date()) : dayjs().format('YYYY-MM-DD');
}
