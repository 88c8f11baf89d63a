import type { ReactNode } from 'react';
import { CalendarView } from '../../components/calendar/CalendarView';
import { useCalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { useStudentCalendar } from '../../hooks/calendar/useStudentCalendar';

export function StudentCalendarScreen(): ReactNode {
  const selection = useCalendarSelection();
  const calendar = useStudentCalendar(selection);
  return <CalendarView selection={selection} calendar={calendar} />;
}
