import type { DayMarker } from '@cavalletto/domain/calendar/agenda';
import { countDaysBetween, DAYS_PER_WEEK } from '@cavalletto/domain/calendar/series';
import { getWeekRange, toDateKey } from '@cavalletto/domain/common/time';
import { mapValues } from 'es-toolkit';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type CalendarProps,
  CalendarProvider,
  type DateData,
  WeekCalendar,
} from 'react-native-calendars';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pigments, sizes, spacing } from '../../constants/theme';
import type { CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { DAY_HEIGHT, WeekStripDay } from './WeekStripDay';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent' };
/** WeekCalendar cannot jump more than 50 weeks from its first date, so it is remounted sooner. */
const WEEKS_PER_MOUNT = 26;

interface WeekStripProps {
  selection: CalendarSelection;
  markers: Record<string, DayMarker>;
}

function buildMarkedDates({ selection, markers }: WeekStripProps): CalendarProps['markedDates'] {
  const todayKey = toDateKey(selection.now);
  const markedDates: CalendarProps['markedDates'] = mapValues(markers, (marker) => ({
    marked: true,
    dotColor: marker === 'changed' ? pigments.gold : undefined,
  }));
  markedDates[todayKey] = { ...markedDates[todayKey], today: true };
  if (selection.mode === 'day') {
    markedDates[selection.dateKey] = { ...markedDates[selection.dateKey], selected: true };
  }
  return markedDates;
}

/** The library works in the device's time zone, so it is given date keys and never a time. */
export function WeekStrip({ selection, markers }: WeekStripProps): ReactNode {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const padding = Math.min(spacing.lg, (width - DAYS_PER_WEEK * sizes.touchTarget) / 2);
  const weekOffset =
    countDaysBetween(getWeekRange(selection.now).startsAt, selection.week.startsAt) / DAYS_PER_WEEK;
  const { selectDate, setMode } = selection;
  // Every day of the strip renders again when this callback changes.
  const showDay = useCallback(
    ({ dateString }: DateData) => {
      selectDate(dateString);
      setMode('day');
    },
    [selectDate, setMode],
  );

  return (
    <View style={styles.strip}>
      <CalendarProvider
        key={`${width}/${Math.round(weekOffset / WEEKS_PER_MOUNT)}`}
        date={toDateKey(selection.week.startsAt)}
        onDateChanged={selection.selectWeek}
      >
        <WeekCalendar
          firstDay={MONDAY}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          calendarHeight={DAY_HEIGHT}
          markedDates={buildMarkedDates({ selection, markers })}
          dayComponent={WeekStripDay}
          onDayPress={showDay}
          theme={THEME}
          style={[styles.week, { paddingLeft: padding, paddingRight: padding }]}
        />
      </CalendarProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: DAY_HEIGHT, marginHorizontal: -spacing.xl },
  week: { marginTop: 0, marginBottom: 0 },
});
