import { matchesSearch } from '@cavalletto/domain/common/search';
import type { Roster, RosterEntry, WaitingStudent } from '@cavalletto/domain/exams/roster';
import { getSessionPhase, hasExamStarted } from '@cavalletto/domain/exams/sessionPhase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow';
import { EmptyState } from '../ui/EmptyState';
import { NoSearchResults } from '../ui/NoSearchResults';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { BookedStudentRow, WaitingStudentRow } from './RosterRows';
import { RosterSummaryCard } from './RosterSummaryCard';

type RosterItem = RosterEntry | WaitingStudent;

function EmptyRoster({ roster }: { roster: Roster }): ReactNode {
  const { t } = useTranslation();
  const phase = getSessionPhase(roster, useNow());
  const bookingState = phase === 'open' || phase === 'not_yet_open' ? 'bookable' : 'unbooked';
  const state = phase === 'cancelled' ? phase : bookingState;
  return (
    <EmptyState
      illustration="people"
      title={t(`examManagement.empty.${state}.title`)}
      message={t(`examManagement.empty.${state}.message`)}
    />
  );
}

interface RosterListProps {
  roster: Roster;
  searchText: string;
  onClearSearch: () => void;
  /** Omitted, with `onSelectEntry`, for the teacher, whose roster is read-only. */
  sessionActions?: ReactNode;
  onSelectEntry?: (entry: RosterEntry) => void;
}

export function RosterList({
  roster,
  searchText,
  onClearSearch,
  sessionActions,
  onSelectEntry,
}: RosterListProps): ReactNode {
  const { t } = useTranslation();
  const { session, entries, waitingStudents } = roster;
  const isOutcomeDue = hasExamStarted(session, useNow());
  const isSearching = searchText !== '';
  const matchesItem = ({ student }: RosterItem): boolean =>
    matchesSearch(`${student.fullName} ${student.studentNumber ?? ''}`, searchText);

  return (
    <ScreenList<RosterItem>
      isGrouped
      searchText={searchText}
      header={
        !isSearching && <RosterSummaryCard roster={roster}>{sessionActions}</RosterSummaryCard>
      }
      sections={[
        {
          key: 'booked',
          header: (
            <SectionHeader title={t('examManagement.roster.booked', { count: entries.length })} />
          ),
          items: entries.filter(matchesItem),
        },
        {
          key: 'waiting',
          header: (
            <SectionHeader
              title={t('examManagement.roster.waitingList')}
              caption={t('examManagement.waitingCount', { count: waitingStudents.length })}
            />
          ),
          items: waitingStudents.filter(matchesItem),
        },
      ]}
      getItemKey={({ student }) => student.id}
      renderItem={(item) =>
        'booking' in item ? (
          <BookedStudentRow entry={item} isOutcomeDue={isOutcomeDue} onSelect={onSelectEntry} />
        ) : (
          <WaitingStudentRow {...item} />
        )
      }
      emptyState={
        isSearching ? <NoSearchResults onClear={onClearSearch} /> : <EmptyRoster roster={roster} />
      }
    />
  );
}
