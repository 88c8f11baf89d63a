import { ACADEMY_TIME_ZONE } from '@cavalletto/domain/common/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../../contexts/LocaleContext';
import { useTheme } from '../../../contexts/ThemeContext';
import type { DateTimePickerProps } from '../../../services/device/pickers';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

const MONDAY = 1;
/** Both have a 24-hour clock and weeks that start on Monday. */
const IOS_LOCALES = { it: 'it-IT', en: 'en-GB' };

function IosDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(new Date(value));
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(date.getTime())} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        timeZoneName={ACADEMY_TIME_ZONE}
        locale={IOS_LOCALES[locale]}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </Sheet>
  );
}

/** Uses the imperative API: the component form resets its dialog whenever the parent renders. */
function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      timeZoneName: ACADEMY_TIME_ZONE,
      onValueChange: (_event, date) => onConfirm(date.getTime()),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
