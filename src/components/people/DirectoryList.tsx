import { getSearchToken } from '@cavalletto/domain/people/search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { type FilterProps, PeopleFilterBar } from './PeopleFilterBar';
import { PeopleList } from './PeopleList';
import { PersonRow } from './PersonRow';

export function DirectoryList({
  filter,
  onChange,
  onStartSelection,
}: FilterProps & { onStartSelection: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A search also finds deactivated profiles, so that nobody tries to add them again.
  const isSearchingAll = filter.isActive && getSearchToken(filter.searchText) !== null;
  return (
    <PeopleList
      filter={isSearchingAll ? { ...filter, isActive: null } : filter}
      onChange={onChange}
      header={<PeopleFilterBar filter={filter} onChange={onChange} />}
      studentsHeader={
        <SectionHeader title={t('people.sortOrder')}>
          <Button
            isCompact
            variant="text"
            label={t('people.selection.start')}
            onPress={onStartSelection}
          />
        </SectionHeader>
      }
      renderProfile={(profile) => (
        <PersonRow
          profile={profile}
          onPress={() => navigation.navigate('Person', { profileId: profile.id })}
        />
      )}
    />
  );
}
