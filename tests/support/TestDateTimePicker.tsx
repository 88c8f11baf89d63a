import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/device/pickers';

/** Receives a selection from `selectTime`. The native pickers have their own tests. */
export function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
