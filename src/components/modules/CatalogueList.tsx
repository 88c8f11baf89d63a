import { compareText, matchesSearch } from '@cavalletto/domain/common/search';
import { groupBy, partition } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { NoSearchResults } from '../ui/NoSearchResults';
import { type ListSection, ScreenList } from '../ui/ScreenList';
import { SearchBar } from '../ui/SearchBar';
import { SectionHeader } from '../ui/SectionHeader';

/** One row. A search matches its `title` and `subtitle`. */
export interface CatalogueItem {
  id: string;
  title: string;
  subtitle: string;
  sectionTitle: string;
  isArchived: boolean;
  leading: ReactNode;
  onPress: () => void;
}

interface CatalogueListProps {
  items: CatalogueItem[];
  searchLabel: string;
  emptyState: ReactElement;
}

function buildSection(title: string, items: CatalogueItem[]): ListSection<CatalogueItem> {
  return {
    key: title,
    header: <SectionHeader title={title} caption={String(items.length)} />,
    items,
  };
}

/** A searchable list in alphabetical order, with the archived items in a last section. */
export function CatalogueList({ items, searchLabel, emptyState }: CatalogueListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingItems = items
    .filter(({ title, subtitle }) => matchesSearch(`${title} ${subtitle}`, searchText))
    .sort((first, second) => compareText(first.title, second.title));
  const [archivedItems, activeItems] = partition(matchingItems, ({ isArchived }) => isArchived);
  const sections = Object.entries(groupBy(activeItems, ({ sectionTitle }) => sectionTitle))
    .map(([title, sectionItems]) => buildSection(title, sectionItems))
    .sort((first, second) => compareText(first.key, second.key));
  const hasItems = items.length > 0;

  return (
    <ScreenList
      isGrouped
      header={
        hasItems && <SearchBar label={searchLabel} value={searchText} onChange={setSearchText} />
      }
      sections={[...sections, buildSection(t('modules.archive.section'), archivedItems)]}
      getItemKey={({ id }) => id}
      renderItem={({ title, subtitle, leading, onPress }) => (
        <ListRow
          aria-label={`${title}, ${subtitle}`}
          title={title}
          subtitle={subtitle}
          leading={leading}
          onPress={onPress}
        />
      )}
      emptyState={hasItems ? <NoSearchResults onClear={() => setSearchText('')} /> : emptyState}
    />
  );
}
