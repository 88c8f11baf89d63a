import { matchesSearch } from '@cavalletto/domain/common/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NoSearchResults } from './NoSearchResults';
import type { Option } from './option';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';

/** A longer list of options gets a search bar. */
export const MAX_UNSEARCHED_OPTION_COUNT = 12;

const SELECTION_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[];
  /** Keeps the sheet open after a selection, and adds a Done button. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValues,
  isMultiple = false,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const role = isMultiple ? 'checkbox' : 'radio';

  function renderOption({ value, label, description }: Option<Value>): ReactElement {
    const isSelected = selectedValues.includes(value);
    return (
      <ListRow
        key={String(value)}
        role={role}
        aria-checked={isSelected}
        aria-label={label}
        accessibilityHint={description}
        title={label}
        subtitle={description}
        trailing={
          <Icon
            name={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
            size={24}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        onPress={() => {
          onSelect(value);
          if (!isMultiple) onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isFullHeight={isSearchable}
      footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      {isSearchable ? (
        <>
          <SearchBar label={t('common.search.label')} value={searchText} onChange={setSearchText} />
          <FlatList
            data={options.filter(({ label, description = '' }) =>
              matchesSearch(`${label} ${description}`, searchText),
            )}
            keyExtractor={({ value }) => String(value)}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={<NoSearchResults onClear={() => setSearchText('')} />}
            keyboardShouldPersistTaps="handled"
          />
        </>
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}
