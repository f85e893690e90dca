import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '@/components/ui';
import { KitProvider } from '@/components/ui/KitProvider';
import { DeviceContext } from '@/contexts/DeviceContext';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const systemPicker = () =>
  Platform.OS === 'ios' ? screen.UNSAFE_getByType('NativePicker').props : DateTimePickerAndroid.open.mock.lastCall[0];

async function openField(props) {
  const onChange = jest.fn();
  render(
    <DeviceContext value={{ DateTimePicker }}>
      <KitProvider>
        <DateTimeField label="When" format={String} onChange={onChange} {...props} />
      </KitProvider>
    </DeviceContext>,
  );
  await press(/When/);
  return onChange;
}

async function moveTo(date, button) {
  await act(async () => systemPicker().onChange({ type: button === 'Done' ? 'set' : 'dismissed' }, date));
  if (Platform.OS === 'ios') await press(button);
}

test('a date goes in and comes out as the day on the phone’s calendar', async () => {
  const onChange = await openField({ mode: 'date', value: '2027-06-12', minimumDate: '2027-01-08' });
  expect(systemPicker().value.toDateString()).toBe('Sat Jun 12 2027');
  expect(systemPicker().minimumDate).toEqual(new Date(2027, 0, 8));
  await moveTo(new Date(2027, 5, 19, 23, 30), 'Done');
  expect(onChange.mock.calls).toEqual([['2027-06-19']]);
});

test('a time opens on the suggestion and comes out in 24 hours', async () => {
  const onChange = await openField({ mode: 'time', value: '', suggested: '23:00' });
  expect(systemPicker().value.getHours()).toBe(23);
  await moveTo(new Date(2027, 5, 12, 0, 30), 'Done');
  expect(onChange.mock.calls).toEqual([['00:30']]);
});

test('backing out changes nothing', async () => {
  const onChange = await openField({ mode: 'date', value: '2027-06-12' });
  await moveTo(new Date(2027, 5, 19), 'Close');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'When, 2027-06-12' })).toBeOnTheScreen();
});
