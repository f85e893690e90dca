import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarEntry } from '@/services/device';

export async function addToCalendar({ startsAt, endsAt, ...words }: CalendarEntry): Promise<void> {
  const formNeedsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (formNeedsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new Error('Allow Dancecard to use your calendar in Settings.');
  }
  await createEventInCalendarAsync({ ...words, startDate: new Date(startsAt), endDate: new Date(endsAt) });
}
