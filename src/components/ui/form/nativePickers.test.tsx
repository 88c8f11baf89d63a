import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { pressButton } from '../../../../tests/support/interactions';
import { LocaleProvider } from '../../../contexts/LocaleContext';
import { ServicesContext } from '../../../contexts/ServicesContext';
import { DateTimeField } from './DateTimeField';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeOptionPicker } from './NativeOptionPicker';
import { SelectField } from './SelectField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const ROOM_OPTIONS = [
  { value: 'room-1', label: 'Aula 4' },
  { value: 'room-2', label: 'Gipsoteca' },
];

function TestForm() {
  const { control } = useForm({
    defaultValues: { startsAt: Date.parse('2027-03-22T08:30:00Z'), roomId: '' },
  });
  return (
    <ServicesContext
      value={{ DateTimePicker: NativeDateTimePicker, OptionPicker: NativeOptionPicker }}
    >
      <LocaleProvider locale="en">
        <DateTimeField control={control} name="startsAt" mode="date" label="Date" />
        <DateTimeField control={control} name="startsAt" mode="time" label="Start" />
        <SelectField control={control} name="roomId" label="Room" options={ROOM_OPTIONS} />
      </LocaleProvider>
    </ServicesContext>
  );
}

/** Returns the options of Android's dialog, or the props of the iOS view. */
function getDatePickerOptions() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

/** Android's dialogs have their own buttons; the iOS views are inside a sheet. */
async function confirmSelection() {
  if (Platform.OS === 'ios') await pressButton('Done');
}

async function pickTime(label, isoTime) {
  await pressButton(label);
  act(() => getDatePickerOptions().onValueChange({}, new Date(isoTime)));
  await confirmSelection();
}

function getField(name) {
  return screen.getByRole('button', { name });
}

beforeEach(() => render(<TestForm />));

it('opens the date picker in the academy’s time zone', async () => {
  await pressButton('Date');

  expect(getDatePickerOptions()).toMatchObject({ mode: 'date', timeZoneName: 'Europe/Rome' });
});

it('keeps the clock time when the new date is after a clock change', async () => {
  await pickTime('Date', '2027-03-28T22:00:00Z');

  expect(getField('Date')).toHaveAccessibilityValue({ text: 'Monday 29 March 2027' });
  expect(getField('Start')).toHaveAccessibilityValue({ text: '09:30' });
});

it('keeps the date when the time picker reports another day', async () => {
  await pickTime('Start', '2027-01-08T13:15:00Z');

  expect(getField('Date')).toHaveAccessibilityValue({ text: 'Monday 22 March 2027' });
  expect(getField('Start')).toHaveAccessibilityValue({ text: '14:15' });
});

it.each([
  [0, 'Aula 4'],
  [1, 'Gipsoteca'],
])('selects option %i in the native option picker', async (index, text) => {
  await pressButton('Room');

  act(() => screen.UNSAFE_getByType(Picker).props.onValueChange(index, index));
  await confirmSelection();

  expect(getField('Room')).toHaveAccessibilityValue({ text });
});
