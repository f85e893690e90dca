import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useDevice } from '@/contexts/DeviceContext';
import { PickerField, type PickerFieldProps } from './PickerField';

interface Props extends Omit<PickerFieldProps, 'text' | 'icon' | 'onPress'> {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm; empty until chosen. */
  value: string;
  onChange(value: string): void;
  format(value: string): string;
  minimumDate?: string;
  /** Where the picker opens while the value is empty. */
  suggested?: string;
}

export function DateTimeField({ mode, value, onChange, format, minimumDate, suggested, ...field }: Props): ReactNode {
  const { DateTimePicker } = useDevice();
  const [open, setOpen] = useState(false);
  const fallback = mode === 'time' ? '18:00' : (minimumDate ?? dayjs().format('YYYY-MM-DD'));

  return (
    <>
      <PickerField
        {...field}
        text={value && format(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateTimePicker
          mode={mode}
          label={field.label}
          value={value || suggested || fallback}
          minimumDate={minimumDate}
          onDismiss={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
