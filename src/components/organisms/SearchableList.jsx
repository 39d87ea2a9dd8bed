import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { SearchField } from '@components/molecules/SearchField';
import { spacing } from '@themes/tokens';

// An item that changes its position in the order must not take the scroll position with it.
const FIXED_SCROLL_POSITION = { disabled: true };

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  searchField: { flex: 1 },
  cell: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

/**
 * A virtualised list of `items` that have an `id`, under a search field and a button that toggles options.
 *
 * @param {object} props
 * @param {{label: string, value: string, onChangeText: Function}} props.search The SearchField's props.
 * @param {{icon: string, label: string}} props.optionsButton
 * @param {(showsOptions: boolean) => import('react').ReactNode} props.renderHeader
 */
export function SearchableList({ items, search, optionsButton, renderHeader, renderItem, emptyState }) {
  const listRef = useRef(null);
  const [showsOptions, setShowsOptions] = useState(false);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [search.value, showsOptions]);

  return (
    <>
      <Row style={styles.searchRow}>
        <SearchField {...search} style={styles.searchField} />
        <IconButton
          variant="primary"
          icon={showsOptions ? 'chevron-up' : optionsButton.icon}
          label={optionsButton.label}
          aria-expanded={showsOptions}
          onPress={() => setShowsOptions(!showsOptions)}
        />
      </Row>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
        ListHeaderComponent={<View style={styles.cell}>{renderHeader(showsOptions)}</View>}
        ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
