import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useRef } from "react";
import { View, YStack } from "tamagui";

import { Button } from "./Button";
import { InlineError } from "./InlineError";
import { QueryView } from "./QueryView";

import { SCREEN_MARGIN } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

interface PagedListProps<Row> {
  /** An infinite query with `select: flattenPages`. */
  query: UseInfiniteQueryResult<Row[]>;
  renderRow: (row: Row) => ReactNode;
  emptyState: ReactElement;
  skeleton?: ReactNode;
  /** Scrolls with the rows, and is left out when there are none. */
  header?: ReactElement;
  gap?: number;
}

/** The body of a screen that lists a paged query, with infinite scroll and pull to refresh. */
export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  emptyState,
  skeleton,
  header,
  gap = 0,
}: PagedListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Row>>(null);
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  useScrollToTop(listRef);

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const nextPageFooter = (
    <YStack gap={8}>
      <InlineError error={query.isFetchNextPageError ? query.error : null} />
      <Button
        label={query.isFetchNextPageError ? "Retry" : "Show more"}
        variant="neutral"
        isLoading={query.isFetching}
        onPress={fetchNextPage}
      />
    </YStack>
  );

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(rows) => (
        <FlashList
          {...refreshProps}
          ref={listRef}
          testID="paged-list"
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View paddingBottom={gap}>{renderRow(item)}</View>}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={fetchNextPage}
          onEndReachedThreshold={2}
          // New first rows come into view at the top, and do not move a list that is scrolled.
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: SCREEN_MARGIN }}
          ListHeaderComponent={rows.length > 0 ? header : null}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.hasNextPage ? nextPageFooter : null}
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: SCREEN_MARGIN + bottomInset,
          }}
        />
      )}
    </QueryView>
  );
}
