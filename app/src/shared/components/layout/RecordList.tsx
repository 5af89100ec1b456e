import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import type { Action } from '../../hooks/useAction';
import { messageOf } from '../../utils/messageOf';
import { EmptyState, ErrorState, type EmptyStateProps } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Stack } from './Stack';
import { useScrolledTo } from './useScrolledTo';

export interface RecordListProps<Item> {
  items: readonly Item[] | undefined;
  /** Usually a `Card`. Rows are recycled, so keep no state in one. */
  renderItem: (item: Item) => ReactElement;
  /** The prompt to add the first record. */
  empty: EmptyStateProps;
  /** A heading is drawn wherever this changes from one item to the next. */
  groupOf?: (item: Item) => string;
  /** A search or filter is on, so no items means no match. */
  filtered?: boolean;
  /** What was searched for. Another search starts again from one page of items. */
  query?: string;
  onClearFilters?: Action;
  loading?: boolean;
  error?: unknown;
  onRetry?: Action;
  onEndReached?: () => void;
  /** These scroll with the list, and also show when it has no items. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
}

/** Pixels drawn beyond those in view. Few at the top, where each key of a search draws them all again. */
const drawnAhead = { atTop: 80, scrolled: 500 };

export function RecordList<Item extends { id: string }>(
  props: RecordListProps<Item>,
) {
  const { items, renderItem, groupOf, loading, error, onRetry } = props;
  const { shown, showMore } = useScrolledTo(items, props.query);
  const [isScrolled, setIsScrolled] = useState(false);

  if (!items?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.blank}
      >
        {props.listHeader}
        <NoItems {...props} />
        {props.listFooter}
      </ScrollView>
    );
  }

  const headingAt = (item: Item, before: Item | undefined) =>
    groupOf && (!before || groupOf(before) !== groupOf(item)) ? (
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        tone="muted"
        style={styles.group}
      >
        {groupOf(item)}
      </Text>
    ) : null;

  return (
    <FlashList
      data={shown}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {headingAt(item, items[index - 1])}
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        props.listHeader ? (
          <Stack style={styles.header}>{props.listHeader}</Stack>
        ) : null
      }
      ListFooterComponent={
        <Stack>
          {loading && <Skeleton rows={1} />}
          {!!error && (
            <Notice
              tone="danger"
              message={messageOf(error)}
              action={onRetry && { label: 'Try again', onPress: onRetry }}
            />
          )}
          {props.listFooter}
        </Stack>
      }
      drawDistance={isScrolled ? drawnAhead.scrolled : drawnAhead.atTop}
      onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      onEndReached={showMore ?? props.onEndReached}
      // Otherwise a record added at the top lands above the visible part.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

function NoItems<Item>({
  items,
  empty,
  filtered,
  onClearFilters,
  loading,
  error,
  onRetry,
}: RecordListProps<Item>) {
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  if (loading || !items) return <Skeleton />;
  if (!filtered) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="Nothing matches"
      message="Check the spelling, or try another filter."
      action={
        onClearFilters && {
          label: 'Start over',
          variant: 'secondary',
          onPress: onClearFilters,
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  blank: { flexGrow: 1, gap: space.md, padding: space.lg },
  header: { paddingBottom: space.md },
  item: { paddingBottom: space.sm },
  group: { paddingVertical: space.sm, paddingHorizontal: space.xs },
});
