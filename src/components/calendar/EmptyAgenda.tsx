import { isInRange } from '@cavalletto/domain/calendar/agenda';
import { countDaysBetween, DAYS_PER_WEEK } from '@cavalletto/domain/calendar/series';
import { toDateKey } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import type { Agenda } from '../../hooks/calendar/calendarData';
import type { CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { EmptyState } from '../ui/EmptyState';

interface EmptyAgendaProps {
  agenda: Agenda;
  selection: CalendarSelection;
}

/** A day or week without entries, which points to the next lesson. */
export function EmptyAgenda({
  agenda: { nextLesson, references },
  selection: { mode, range, now, selectDate },
}: EmptyAgendaProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { role } = useProfile();
  const dayKind = isInRange(now, range) ? 'today' : 'day';
  const title = t(`calendar.empty.titles.${mode === 'week' ? mode : dayKind}`, {
    weekday: formatDate(range.startsAt, 'weekday'),
  });

  if (!nextLesson) {
    return (
      <EmptyState illustration="logo" title={title} message={t(`calendar.empty.noNext.${role}`)} />
    );
  }

  const isWithinWeek = countDaysBetween(range.startsAt, nextLesson.startsAt) < DAYS_PER_WEEK;
  const day = formatDate(nextLesson.startsAt, isWithinWeek ? 'weekday' : 'longDate');
  return (
    <EmptyState
      illustration="logo"
      title={title}
      message={t(role === 'staff' ? 'calendar.empty.next' : 'calendar.empty.ownNext', {
        module: references.modules.get(nextLesson.moduleId)?.title,
        day,
        time: formatDate(nextLesson.startsAt, 'time'),
      })}
      action={{
        label: t('calendar.empty.goTo', { day }),
        onPress: () => selectDate(toDateKey(nextLesson.startsAt)),
      }}
    />
  );
}
