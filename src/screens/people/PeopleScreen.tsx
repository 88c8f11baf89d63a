import { DEFAULT_PEOPLE_FILTER } from '@cavalletto/domain/people/filter';
import type { Profile } from '@cavalletto/domain/people/types';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DirectoryList } from '../../components/people/DirectoryList';
import { PeopleToolsButton } from '../../components/people/PeopleToolsButton';
import { SelectionBar } from '../../components/people/SelectionBar';
import { SelectionList } from '../../components/people/SelectionList';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { useAndroidBack } from '../../hooks/common/useAndroidBack';

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(DEFAULT_PEOPLE_FILTER);
  // Null outside selection mode.
  const [selection, setSelection] = useState<Profile[] | null>(null);

  function startSelection(): void {
    setFilter({ ...filter, role: 'student' });
    setSelection([]);
  }

  function endSelection(): void {
    setSelection(null);
  }

  useAndroidBack(selection !== null, endSelection);

  return (
    <Screen
      title={t('common.tabs.People')}
      overline={t(selection ? 'people.selection.start' : 'people.overline')}
      headerActions={
        selection ? (
          <IconButton icon="close" label={t('people.selection.end')} onPress={endSelection} />
        ) : (
          <IconButton
            icon="add"
            label={t('people.form.add')}
            onPress={() => navigation.navigate('PersonForm', { role: filter.role ?? 'student' })}
          />
        )
      }
      headerContent={
        <Row gap="sm">
          <View style={styles.search}>
            <SearchBar
              placement="header"
              label={t('people.search')}
              value={filter.searchText}
              onChange={(searchText) => setFilter({ ...filter, searchText })}
            />
          </View>
          {!selection && <PeopleToolsButton />}
        </Row>
      }
      footer={selection && <SelectionBar students={selection} onDone={endSelection} />}
    >
      {selection ? (
        <SelectionList
          filter={filter}
          onChange={setFilter}
          selection={selection}
          onSelectionChange={setSelection}
        />
      ) : (
        <DirectoryList filter={filter} onChange={setFilter} onStartSelection={startSelection} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
