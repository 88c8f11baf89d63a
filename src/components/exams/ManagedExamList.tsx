import { getDayRange } from '@cavalletto/domain/common/time';
import { getSessionPhase } from '@cavalletto/domain/exams/sessionPhase';
import { useNavigation } from '@react-navigation/native';
import { groupBy, partition } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import type { ManagedExam, ManagedExams } from '../../hooks/exams/useManagedExams';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { ExamHeading } from './ExamHeading';
import { SessionProgress } from './SessionProgress';

interface ManagedExamListProps {
  exams: ManagedExams;
  /** `stage` takes exams ordered earliest first, and puts those awaiting outcomes on top. */
  grouping: 'month' | 'stage';
  header?: ReactNode;
  searchText?: string;
  emptyState: ReactElement;
}

/** The cards of the office's and the teacher's Exams tabs. Each opens its roster. */
export function ManagedExamList({
  exams,
  grouping,
  ...listProps
}: ManagedExamListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const now = useNow();
  const formatMonth = ({ session }: ManagedExam): string =>
    formatDate(session.startsAt, 'monthYear');

  function groupByTitle(data: ManagedExam[]): Record<string, ManagedExam[]> {
    if (grouping === 'month') return groupBy(data, formatMonth);
    const today = getDayRange(now);
    const [awaiting, others] = partition(
      data,
      (exam) => getSessionPhase(exam, now) === 'awaiting_outcomes',
    );
    const [upcoming, past] = partition(others, ({ session }) => session.startsAt >= today.startsAt);
    return {
      [t('examManagement.stages.awaiting')]: awaiting,
      [t('examManagement.stages.upcoming')]: upcoming,
      ...groupBy(
        past.reverse(),
        (exam) => `${t('examManagement.stages.past')} · ${formatMonth(exam)}`,
      ),
    };
  }

  return (
    <QueryView query={exams} skeleton="cards">
      {(data) => (
        <ScreenList
          {...listProps}
          sections={Object.entries(groupByTitle(data)).map(([title, items]) => ({
            key: title,
            header: <SectionHeader title={title} />,
            items,
          }))}
          getItemKey={({ session }) => session.id}
          renderItem={(exam) => (
            <Card>
              <ExamHeading
                exam={exam}
                onPress={() => navigation.navigate('Roster', { sessionId: exam.session.id })}
              />
              <SessionProgress exam={exam} />
            </Card>
          )}
          onEndReached={exams.loadNextPage}
        />
      )}
    </QueryView>
  );
}
