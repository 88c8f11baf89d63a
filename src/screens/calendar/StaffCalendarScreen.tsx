import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { PendingAttendanceLink } from '../../components/attendance/PendingAttendanceLink';
import { CalendarView } from '../../components/calendar/CalendarView';
import { LessonFilterBar } from '../../components/calendar/LessonFilterBar';
import { SetupView } from '../../components/calendar/SetupView';
import { useCalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { useNeedsSetup } from '../../hooks/calendar/useCompletedSetupSteps';
import { useStaffCalendar } from '../../hooks/calendar/useStaffCalendar';
import type { LessonFilter } from '../../services/calendar/lessonQueries';

export function StaffCalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const selection = useCalendarSelection();
  const [filter, setFilter] = useState<LessonFilter | null>(null);
  const calendar = useStaffCalendar(selection, filter);
  const needsSetup = useNeedsSetup();

  if (needsSetup) return <SetupView />;
  return (
    <CalendarView
      selection={selection}
      calendar={calendar}
      toolbar={
        <>
          <LessonFilterBar filter={filter} onChange={setFilter} />
          <PendingAttendanceLink />
        </>
      }
      onAdd={() => navigation.navigate('LessonForm', { dateKey: selection.dateKey })}
    />
  );
}
