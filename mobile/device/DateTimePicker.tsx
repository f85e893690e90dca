import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { DateTimePickerProps } from '@/services/device';

type Mode = DateTimePickerProps['mode'];

// The pickers work in the phone's zone. Noon, and a day on which no clocks changed, exist in every zone.
const toDate = (mode: Mode, value: string) =>
  dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-10T${value}`).toDate();
const toValue = (mode: Mode, date: Date) => dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
const startOf = (day?: string) => (day ? dayjs(day).toDate() : undefined);

function AndroidPicker({ mode, value, minimumDate, onPick, onDismiss }: DateTimePickerProps): ReactNode {
  const finish = useStableCallback((picked?: Date) => (picked ? onPick(toValue(mode, picked)) : onDismiss()));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toDate(mode, value),
      minimumDate: startOf(minimumDate),
      onChange: (event, date) => finish(event.type === 'set' ? date : undefined),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, minimumDate, finish]);

  return null;
}

function IosPicker({ mode, label, value, minimumDate, onPick, onDismiss }: DateTimePickerProps): ReactNode {
  // The calendar shows an earlier value as the minimum, so Done must mean that day.
  const [draft, setDraft] = useState(minimumDate && value < minimumDate ? minimumDate : value);
  return (
    <Sheet open title={label} onClose={onDismiss} footer={<Button label="Done" onPress={() => onPick(draft)} />}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={toDate(mode, draft)}
        minimumDate={startOf(minimumDate)}
        themeVariant="light"
        accentColor={colors.brand.DEFAULT}
        style={{ alignSelf: 'center' }}
        onChange={(_, date) => date && setDraft(toValue(mode, date))}
      />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
