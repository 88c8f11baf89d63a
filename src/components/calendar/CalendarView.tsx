import { parseAcademyTime, toDateKey } from '@cavalletto/domain/common/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import type { CalendarData } from '../../hooks/calendar/calendarData';
import type { CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { AgendaList } from './AgendaList';
import { CalendarModeSwitch } from './CalendarModeSwitch';
import { FloatingActions } from './FloatingActions';
import { SwipePager } from './SwipePager';
import { WeekStrip } from './WeekStrip';

interface CalendarViewProps {
  selection: CalendarSelection;
  calendar: CalendarData;
  /** Controls above the entries. */
  toolbar?: ReactNode;
  onAdd?: () => void;
}

/** The Calendar tab of every role. */
export function CalendarView({
  selection,
  calendar,
  toolbar,
  onAdd,
}: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const formatDate = useFormatDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedTime = parseAcademyTime(selection.dateKey, '12:00');

  function jumpToDate(time: number): void {
    setIsPickerOpen(false);
    selection.selectDate(toDateKey(time));
  }

  return (
    <Screen
      title={t('common.tabs.Calendar')}
      overline={formatDate(selectedTime, 'monthYear')}
      titleAction={{ label: t('calendar.goToDate'), onPress: () => setIsPickerOpen(true) }}
      headerActions={<CalendarModeSwitch selection={selection} />}
      headerContent={<WeekStrip selection={selection} markers={calendar.markers} />}
    >
      <SwipePager onSwipe={selection.moveSelection}>
        <QueryView
          key={`${selection.mode}/${selection.range.startsAt}`}
          query={calendar.agenda}
          skeleton="cards"
        >
          {(agenda) => <AgendaList agenda={agenda} selection={selection} toolbar={toolbar} />}
        </QueryView>
      </SwipePager>
      <FloatingActions selection={selection} onAdd={onAdd} />
      {isPickerOpen && (
        <DateTimePicker
          title={t('calendar.goToDate')}
          mode="date"
          value={selectedTime}
          onConfirm={jumpToDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
