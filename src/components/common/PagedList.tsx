import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View, type FlatListProps} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {spacing} from '../../theme';
import {InlineError} from './InlineError';
import {LoadingIndicator} from './LoadingIndicator';
import {QueryFallback} from './QueryFallback';
import {RowSeparator} from './RowSeparator';
import {useContentStyle, type ContentLayout} from './useContentStyle';
import {useRefreshControl} from './useRefreshControl';

interface PagedListProps<Row>
  extends
    ContentLayout,
    Omit<FlatListProps<Row>, 'data' | 'renderItem' | 'onRefresh'> {
  query: PagedQuery<Row>;
  renderRow: (row: Row, index: number) => ReactElement;
  /** Shown when the query has loaded no rows. */
  empty: ReactElement;
  /** Stays mounted in every query state. */
  header?: ReactElement;
  /** Runs on pull to refresh, in addition to the refetch of query. */
  onRefresh?: () => unknown;
}

export function PagedList<Row extends {id: string}>({
  query,
  renderRow,
  empty,
  header,
  onRefresh,
  wide,
  hasFloatingButton,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const isOnline = useIsOnline();
  const contentStyle = useContentStyle({wide, hasFloatingButton});
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), onRefresh?.()]),
  );
  const hasRefetchError = isOnline && query.isRefetchError;

  function handleEndReached(): void {
    if (!query.isFetchNextPageError) {
      query.loadMore();
    }
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return <LoadingIndicator compact />;
    }
    return query.isFetchNextPageError ? (
      <InlineError error={query.error} onRetry={() => query.fetchNextPage()} />
    ) : null;
  }

  return (
    <FlatList
      data={query.rows}
      keyExtractor={row => row.id}
      renderItem={({item, index}) => renderRow(item, index)}
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        header || hasRefetchError ? (
          <View style={styles.header}>
            {header}
            {hasRefetchError && (
              <InlineError
                error={query.error}
                onRetry={() => query.refetch()}
              />
            )}
          </View>
        ) : null
      }
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} />}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
  footer: {paddingTop: spacing.sm},
});
