import type { ReactNode } from 'react';
import { CalendarView } from '../../components/calendar/CalendarView';
import { useCalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { useTeacherCalendar } from '../../hooks/calendar/useTeacherCalendar';

export function TeacherCalendarScreen(): ReactNode {
  const selection = useCalendarSelection();
  const calendar = useTeacherCalendar(selection);
  return <CalendarView selection={selection} calendar={calendar} />;
}
