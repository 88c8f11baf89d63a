import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AcademyExamList } from '../../components/exams/AcademyExamList';
import { ExamSearchResults } from '../../components/exams/ExamSearchResults';
import { ManagedExamList } from '../../components/exams/ManagedExamList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useExamsAwaitingOutcomes } from '../../hooks/exams/useManagedExams';

const STAGES = ['upcoming', 'awaiting', 'past'] as const;

type Stage = (typeof STAGES)[number];

export function StaffExamsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [stage, setStage] = useState<Stage>('upcoming');
  const [searchText, setSearchText] = useState('');
  const awaitingExams = useExamsAwaitingOutcomes();
  const awaitingCount = awaitingExams.data?.length;
  const isSearching = searchText.trim() !== '';
  const addAction = {
    label: t('examManagement.newSession'),
    onPress: () => navigation.navigate('ExamSessionForm'),
  };

  function formatOverline(): string {
    if (!awaitingCount) return t('common.roles.staff');
    const total = awaitingExams.loadNextPage ? `${awaitingCount}+` : String(awaitingCount);
    return t('examManagement.awaitingTotal', { total });
  }

  function renderList(): ReactNode {
    if (isSearching) {
      return <ExamSearchResults searchText={searchText} onClear={() => setSearchText('')} />;
    }
    const emptyState = (
      <EmptyState
        illustration="exams"
        title={t(`examManagement.empty.${stage}.title`)}
        message={t(`examManagement.empty.${stage}.message`)}
        action={
          stage === 'upcoming'
            ? addAction
            : { label: t('examManagement.showUpcoming'), onPress: () => setStage('upcoming') }
        }
      />
    );
    return stage === 'awaiting' ? (
      <ManagedExamList exams={awaitingExams} grouping="month" emptyState={emptyState} />
    ) : (
      <AcademyExamList key={stage} period={stage} emptyState={emptyState} />
    );
  }

  return (
    <Screen
      title={t('examManagement.title')}
      overline={formatOverline()}
      headerActions={<IconButton icon="add" {...addAction} />}
      headerContent={
        <>
          <SearchBar
            placement="header"
            label={t('examManagement.search')}
            value={searchText}
            onChange={setSearchText}
          />
          {!isSearching && (
            <SegmentedControl
              placement="header"
              options={STAGES.map((value) => ({
                value,
                label: t(`examManagement.stages.${value}`),
              }))}
              value={stage}
              onChange={setStage}
            />
          )}
        </>
      }
    >
      {renderList()}
    </Screen>
  );
}
