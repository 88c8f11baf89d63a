import { DEFAULT_PEOPLE_FILTER } from '@cavalletto/domain/people/filter';
import { isActiveStudent } from '@cavalletto/domain/people/profile';
import type { Profile } from '@cavalletto/domain/people/types';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../hooks/people/usePeople';
import { Button } from '../ui/Button';
import { QueryFallback } from '../ui/QueryFallback';
import { ScreenList } from '../ui/ScreenList';
import { PeopleEmptyState } from './PeopleEmptyState';
import type { FilterProps } from './PeopleFilterBar';
import { PromptCard } from './PromptCard';

interface PeopleListProps extends FilterProps {
  header: ReactNode;
  /** Shown between `header` and the rows, when they include a student. */
  studentsHeader?: ReactElement;
  renderProfile: (profile: Profile) => ReactNode;
}

function FirstPeoplePrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PromptCard title={t('people.empty.academy.title')} message={t('people.empty.academy.message')}>
      <Button
        isCompact
        variant="tinted"
        label={t('people.empty.teacher.action')}
        onPress={() => navigation.navigate('PersonForm', { role: 'teacher' })}
      />
      <Button
        isCompact
        variant="text"
        label={t('people.tools.importPeople.title')}
        onPress={() => navigation.navigate('Import', { kind: 'people' })}
      />
    </PromptCard>
  );
}

export function PeopleList({
  filter,
  onChange,
  header,
  studentsHeader,
  renderProfile,
}: PeopleListProps): ReactNode {
  const people = usePeople(filter);
  const isOnlyAccount =
    isEqual(filter, DEFAULT_PEOPLE_FILTER) && !people.isPartial && people.data?.length === 1;
  const hasStudents = people.data?.some(isActiveStudent);
  return (
    <ScreenList
      isGrouped
      sections={[
        {
          key: 'people',
          header: hasStudents ? studentsHeader : undefined,
          items: people.data ?? [],
        },
      ]}
      getItemKey={({ id }) => id}
      renderItem={renderProfile}
      header={header}
      footer={
        <>
          {people.isPartial && <QueryFallback error={people.error} skeleton="rows" />}
          {isOnlyAccount && <FirstPeoplePrompt />}
        </>
      }
      emptyState={<PeopleEmptyState people={people} filter={filter} onChange={onChange} />}
      searchText={filter.searchText}
      onEndReached={people.loadMore}
    />
  );
}
