import { DEFAULT_PEOPLE_FILTER } from '@cavalletto/domain/people/filter';
import type { Profile } from '@cavalletto/domain/people/types';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../hooks/people/usePeople';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { ScreenList } from '../ui/ScreenList';
import { PeopleEmptyState } from './PeopleEmptyState';
import type { FilterProps } from './PeopleFilterBar';

interface PeopleListProps extends FilterProps {
  header: ReactNode;
  renderProfile: (profile: Profile) => ReactNode;
}

function FirstPeoplePrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        illustration="people"
        title={t('people.empty.academy.title')}
        message={t('people.empty.academy.message')}
        action={{
          label: t('people.empty.teacher.action'),
          onPress: () => navigation.navigate('PersonForm', { role: 'teacher' }),
        }}
      />
      <Button
        isCompact
        variant="text"
        label={t('people.tools.importPeople.title')}
        onPress={() => navigation.navigate('Import', { kind: 'people' })}
      />
    </>
  );
}

export function PeopleList({
  filter,
  onChange,
  header,
  renderProfile,
}: PeopleListProps): ReactNode {
  const people = usePeople(filter);
  const isOnlyAccount =
    isEqual(filter, DEFAULT_PEOPLE_FILTER) && !people.isPartial && people.data?.length === 1;
  return (
    <ScreenList
      isGrouped
      sections={[{ key: 'people', items: people.data ?? [] }]}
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
      onEndReached={people.loadMore}
    />
  );
}
