import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { OfflineBanner } from './OfflineBanner';
import { GroupedRow } from './RowGroup';
import { useScreenLayout } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** Fills the tallest phone with the shortest rows. */
const INITIAL_ENTRY_COUNT = 16;

export interface ListSection<Item> {
  key: string;
  /** Normally a SectionHeader. A section without items is omitted with its header. */
  header?: ReactElement;
  items: Item[];
}

interface ScreenListProps<Item> {
  sections: ListSection<Item>[];
  getItemKey: (item: Item) => string;
  /** An item is unmounted outside the viewport, so its component must keep no state. */
  renderItem: (item: Item) => ReactNode;
  /** Joins the items of each section into one card. Otherwise each item draws its own card. */
  isGrouped?: boolean;
  header?: ReactNode;
  footer?: ReactElement;
  /** Shown without items: an EmptyState, or a QueryFallback while the items load. */
  emptyState?: ReactElement;
  onEndReached?: () => void;
  /** The list returns to its top when the text of a search bar above it changes. */
  searchText?: string;
}

type ListEntry<Item> = { key: string } & (
  | { type: 'header'; header: ReactElement }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

function flattenSection<Item>(
  { key, header, items }: ListSection<Item>,
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  const itemEntries = items.map((item, index): ListEntry<Item> => ({
    type: 'item',
    key: `${key}/${getItemKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header && items.length > 0
    ? [{ type: 'header', key, header }, ...itemEntries]
    : itemEntries;
}

/** A virtualised list with sections, the offline banner and pull to refresh. */
export function ScreenList<Item>({
  sections,
  getItemKey,
  renderItem,
  isGrouped = false,
  header,
  footer,
  emptyState,
  onEndReached,
  searchText,
}: ScreenListProps<Item>): ReactNode {
  const { contentPadding, handleScroll } = useScreenLayout();
  const refreshControl = useRefreshControl();
  const list = useRef<FlatList>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchText]);

  function renderEntry(entry: ListEntry<Item>): ReactElement {
    if (entry.type === 'header') return <View style={styles.entry}>{entry.header}</View>;
    if (!isGrouped) return <View style={styles.entry}>{renderItem(entry.item)}</View>;
    return (
      <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </GroupedRow>
    );
  }

  return (
    <FlatList<ListEntry<Item>>
      ref={list}
      data={sections.flatMap((section) => flattenSection(section, getItemKey))}
      keyExtractor={(entry) => entry.key}
      renderItem={({ item: entry }) => renderEntry(entry)}
      ListHeaderComponent={
        <>
          <OfflineBanner style={styles.entry} />
          {Boolean(header) && <View style={styles.entry}>{header}</View>}
        </>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      initialNumToRender={INITIAL_ENTRY_COUNT}
      // Android's default detaches a search bar in the header as it scrolls, which ends its focus.
      removeClippedSubviews={false}
      onScroll={handleScroll}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({ entry: { gap: spacing.md, paddingBottom: spacing.md } });
