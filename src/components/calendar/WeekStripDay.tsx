import { parseAcademyTime } from '@cavalletto/domain/common/time';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { radius } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export const DAY_HEIGHT = 62;

type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

interface WeekStripDayProps {
  date?: DateData;
  /** `dotColor` is set only on a day with changes. */
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

/** Ignores the library's `state` and label, whose "today" follows the device's time zone. */
export function WeekStripDay({ date, marking = {}, onPress }: WeekStripDayProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const styles = useStyles();
  if (!date) return null;

  const time = parseAcademyTime(date.dateString);
  const {
    selected: isSelected = false,
    today: isToday = false,
    marked: hasEntries,
    dotColor,
  } = marking;
  const hasChanges = dotColor !== undefined;
  const label = compact([
    formatDate(time, 'longDate'),
    isToday && t('calendar.today'),
    hasEntries && t(hasChanges ? 'calendar.markers.changed' : 'calendar.markers.scheduled'),
  ]).join(', ');

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        variant="overline"
        color={isSelected ? 'onAccent' : 'onHeaderSecondary'}
        allowFontScaling={false}
        style={styles.weekday}
      >
        {formatDate(time, 'shortWeekday')}
      </AppText>
      <AppText
        variant="heading"
        color={isSelected ? 'onAccent' : 'onHeader'}
        allowFontScaling={false}
        style={styles.dayOfMonth}
      >
        {formatDate(time, 'dayOfMonth')}
      </AppText>
      <View
        style={[
          styles.marker,
          hasEntries && (isSelected ? styles.selectedMarker : styles.scheduledMarker),
          hasChanges && [styles.changedMarker, { backgroundColor: dotColor }],
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    day: {
      width: '100%',
      maxWidth: 46,
      height: DAY_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    today: { backgroundColor: colors.headerControl },
    selected: { backgroundColor: colors.onHeader },
    weekday: { letterSpacing: 0.2 },
    dayOfMonth: { fontSize: 17 },
    marker: { width: 5, height: 5, marginTop: 3, borderRadius: radius.pill },
    scheduledMarker: { backgroundColor: colors.onHeaderSecondary },
    selectedMarker: { backgroundColor: colors.headerEnd },
    // Wider as well as gold, so that it does not depend on colour alone.
    changedMarker: { width: 12 },
  }),
);
