import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Column, Divider } from './layout';
import { getUsableData, QueryFallback } from './query-view';
import { SCREEN_MARGIN, useTheme } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Page, Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  getItems: (page: Page) => Item[];
  emptyState: ReactElement;
  skeleton?: ReactNode;
}

/** A virtualised list with every query state. Place it in a Screen with `isScrollable={false}`. */
export function PagedList<Page, Item>({
  query,
  getItems,
  emptyState,
  skeleton,
  ...listProps
}: PagedListProps<Page, Item>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pages = getUsableData(query)?.pages;
  const loadNextPage = (): void => void query.fetchNextPage();
  return (
    <FlashList
      data={pages?.flatMap(getItems) ?? []}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
      keyboardShouldPersistTaps="handled"
      // New rows at the top must appear, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={() => query.hasNextPage && !query.isFetching && loadNextPage()}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <Column style={{ paddingTop: 12 }}>
          {pages ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </Column>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colors.textMuted} style={{ padding: 16 }} />
          )}
          {query.isFetchNextPageError && <Button label="Load more" variant="link" onPress={loadNextPage} />}
        </>
      }
      {...listProps}
    />
  );
}
