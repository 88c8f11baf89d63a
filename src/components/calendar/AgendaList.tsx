import { type AgendaEntry, listDays, listStartingIn } from '@cavalletto/domain/calendar/agenda';
import type { TimeRange } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { Agenda } from '../../hooks/calendar/calendarData';
import type { CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { type ListSection, ScreenList } from '../ui/ScreenList';
import { SectionFallback } from '../ui/SectionFallback';
import { CalendarExamCard } from './CalendarExamCard';
import { DayHeading } from './DayHeading';
import { EmptyAgenda } from './EmptyAgenda';
import { FLOATING_ACTIONS_HEIGHT } from './FloatingActions';
import { LessonCard } from './LessonCard';
import { WeekStepper } from './WeekStepper';

interface AgendaListProps {
  agenda: Agenda;
  selection: CalendarSelection;
  /** Controls above the entries. */
  toolbar?: ReactNode;
}

export function AgendaList({ agenda, selection, toolbar }: AgendaListProps): ReactNode {
  const { colors } = useTheme();
  const { entries, references, referencesError, loadMore } = agenda;
  const { now, mode, range } = selection;
  const hasHeader = Boolean(toolbar || mode === 'week' || referencesError);

  function buildDaySection(day: TimeRange): ListSection<AgendaEntry> {
    const items = listStartingIn(entries, day);
    const isPartial = loadMore !== undefined && items.at(-1) === entries.at(-1);
    return {
      key: String(day.startsAt),
      header: (
        <DayHeading dayStartsAt={day.startsAt} now={now} entries={items} isPartial={isPartial} />
      ),
      items,
    };
  }

  return (
    <ScreenList
      sections={listDays(range).map(buildDaySection)}
      getItemKey={({ kind, id }) => `${kind}/${id}`}
      renderItem={(entry) =>
        entry.kind === 'lesson' ? (
          <LessonCard lesson={entry.lesson} references={references} now={now} />
        ) : (
          <CalendarExamCard entry={entry} references={references} />
        )
      }
      header={
        hasHeader && (
          <>
            {toolbar}
            {mode === 'week' && <WeekStepper selection={selection} />}
            {referencesError && <SectionFallback error={referencesError} />}
          </>
        )
      }
      footer={
        <View style={styles.footer}>
          {loadMore && <ActivityIndicator aria-hidden color={colors.primary} />}
        </View>
      }
      emptyState={<EmptyAgenda agenda={agenda} selection={selection} />}
      onEndReached={loadMore}
    />
  );
}

const styles = StyleSheet.create({ footer: { height: FLOATING_ACTIONS_HEIGHT } });
