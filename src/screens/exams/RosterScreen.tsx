import { findNextPendingEntry, type RosterEntry } from '@cavalletto/domain/exams/roster';
import { getSessionPhase } from '@cavalletto/domain/exams/sessionPhase';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterEntrySheet } from '../../components/exams/RosterEntrySheet';
import { RosterExportSheet } from '../../components/exams/RosterExportSheet';
import { RosterList } from '../../components/exams/RosterList';
import { SessionActions } from '../../components/exams/SessionActions';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { useProfile } from '../../contexts/ProfileContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { useRoster } from '../../hooks/exams/useRoster';
import type { StackScreenProps } from '../../navigation/types';

/** A longer roster gets a search bar. */
const MAX_UNSEARCHED_BOOKING_COUNT = 15;

export function RosterScreen({ route }: StackScreenProps<'Roster'>): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useNow();
  const isStaff = useProfile().role === 'staff';
  const { exam, bookedCount, ...roster } = useRoster(route.params.sessionId);
  const [searchText, setSearchText] = useState('');
  const [selectedEntry, setSelectedEntry] = useState<RosterEntry | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const firstPendingEntry =
    roster.data &&
    getSessionPhase(roster.data, now) === 'awaiting_outcomes' &&
    findNextPendingEntry(roster.data.entries, null);

  /** A late reply to a sheet that was closed must not change the student of a newer sheet. */
  function replaceSelectedEntry(entry: RosterEntry | null): void {
    setSelectedEntry((currentEntry) => (currentEntry === selectedEntry ? entry : currentEntry));
  }

  return (
    <Screen
      title={exam?.module.title ?? t('examManagement.title')}
      overline={
        exam
          ? `${t('examManagement.roster.title')} · ${formatDate(exam.session.startsAt, 'shortDate')}`
          : t('examManagement.roster.title')
      }
      headerActions={
        bookedCount > 0 && (
          <IconButton
            icon="share-outline"
            label={t('examManagement.export.action')}
            isDisabled={!roster.data}
            onPress={() => setIsExportOpen(true)}
          />
        )
      }
      headerContent={
        (bookedCount > MAX_UNSEARCHED_BOOKING_COUNT || searchText !== '') && (
          <SearchBar
            placement="header"
            label={t('examManagement.roster.search')}
            value={searchText}
            onChange={setSearchText}
          />
        )
      }
      footer={
        isStaff &&
        firstPendingEntry && (
          <Button
            label={t('examManagement.outcome.recordAll')}
            onPress={() => setSelectedEntry(firstPendingEntry)}
          />
        )
      }
    >
      <QueryView query={roster} skeleton="detail">
        {(data) => (
          <>
            <RosterList
              roster={data}
              searchText={searchText}
              onClearSearch={() => setSearchText('')}
              sessionActions={isStaff && <SessionActions exam={data} />}
              onSelectEntry={isStaff ? setSelectedEntry : undefined}
            />
            {selectedEntry && (
              <RosterEntrySheet
                roster={data}
                entry={selectedEntry}
                onSelectEntry={replaceSelectedEntry}
              />
            )}
            {isExportOpen && (
              <RosterExportSheet roster={data} onClose={() => setIsExportOpen(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
