import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import ErrorState from './ErrorState';
import SkeletonCards from './SkeletonCards';

interface ItemListProps<Item> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement | null;
  failure?: { error: unknown; onRetry: () => void } | null;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  onEndReached?: () => void;
}

/** A virtualised list with its loading, failed and empty states. */
export default function ItemList<Item>({
  items,
  getKey,
  renderItem,
  emptyState,
  header,
  failure,
  onRefresh,
  isRefreshing = false,
  onEndReached,
}: ItemListProps<Item>) {
  const placeholder = items === undefined ? <SkeletonCards /> : emptyState;

  return (
    <FlatList
      data={items ?? []}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={failure ? <ErrorState {...failure} /> : placeholder}
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} colors={[colors.accent]} />
      }
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
