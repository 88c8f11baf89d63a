import { DEFAULT_PEOPLE_FILTER } from '@cavalletto/domain/people/filter';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeopleQuery } from '../../hooks/people/usePeople';
import { EmptyState } from '../ui/EmptyState';
import { NoSearchResults } from '../ui/NoSearchResults';
import { QueryFallback } from '../ui/QueryFallback';
import type { FilterProps } from './PeopleFilterBar';

interface PeopleEmptyStateProps extends FilterProps {
  people: PeopleQuery;
  /** Called before the form opens, to close the sheet that holds the list. */
  onNavigate?: () => void;
}

/** The reason why a list of people has no rows, with the next action. */
export function PeopleEmptyState({
  people,
  filter,
  onChange,
  onNavigate,
}: PeopleEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = filter.role === 'teacher' ? 'teacher' : 'student';

  function clearFilter(): void {
    onChange({ ...DEFAULT_PEOPLE_FILTER, role: filter.role });
  }

  function openForm(): void {
    onNavigate?.();
    navigation.navigate('PersonForm', { role });
  }

  if (!people.data) return <QueryFallback error={people.error} skeleton="rows" />;
  if (filter.searchText.trim() !== '') return <NoSearchResults onClear={clearFilter} />;
  if (filter.year || filter.programmeId || !filter.isActive) {
    return (
      <EmptyState
        illustration="search"
        title={t('people.empty.filtered.title')}
        message={t('people.empty.filtered.message')}
        action={{ label: t('common.search.showAll'), onPress: clearFilter }}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title={t(`people.empty.${role}.title`)}
      message={t(`people.empty.${role}.message`)}
      action={{ label: t(`people.empty.${role}.action`), onPress: openForm }}
    />
  );
}
