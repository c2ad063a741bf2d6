import {hasPermission, type ItemSummary} from '@lendcrate/domain';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useGroup} from '../../hooks/useGroups';
import {hasActiveFilters, useItemFilters} from '../../hooks/useItemFilters';
import {useItemList} from '../../hooks/useItems';
import {useRefetchActiveQueries} from '../../hooks/useRefetchActiveQueries';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {layoutStyles, sizes, spacing} from '../../theme';
import {FloatingButton} from '../common/FloatingButton';
import {LoadingIndicator} from '../common/LoadingIndicator';
import {PagedList} from '../common/PagedList';
import {EmptyItemList} from './EmptyItemList';
import {ItemFilterBar} from './ItemFilterBar';
import {ItemRow} from './ItemRow';

/** Each window width adds a column. */
const COLUMN_BREAKPOINTS = [sizes.wideLayoutBreakpoint, 1240];
const GRID_THUMBNAIL_SIZE = 88;

interface ItemListProps {
  groupId: string;
  /** Scrolls with the list, above the filters. */
  header?: ReactElement;
}

export function ItemList({groupId, header}: ItemListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width} = useWindowDimensions();
  const canAddItems = hasPermission(useGroup(groupId)?.role, 'manageItems');
  const {filters} = useItemFilters(groupId);
  const query = useItemList(groupId, filters);
  const isGroupEmpty =
    query.data?.length === 0 &&
    !query.isPlaceholderData &&
    !hasActiveFilters(filters);
  const refetchActiveQueries = useRefetchActiveQueries();
  const columnCount =
    1 + COLUMN_BREAKPOINTS.filter(breakpoint => width >= breakpoint).length;
  const isGrid = columnCount > 1;

  const openItem = useCallback(
    (item: ItemSummary) =>
      navigation.navigate('ItemDetail', {itemId: item.id, groupId}),
    [navigation, groupId],
  );

  function renderRow(item: ItemSummary): ReactElement {
    return isGrid ? (
      <View style={[styles.gridCell, {width: `${100 / columnCount}%`}]}>
        <ItemRow
          item={item}
          onPress={openItem}
          thumbnailSize={GRID_THUMBNAIL_SIZE}
        />
      </View>
    ) : (
      <ItemRow item={item} onPress={openItem} />
    );
  }

  return (
    <View style={layoutStyles.fill}>
      <PagedList
        // FlatList cannot change numColumns while mounted.
        key={columnCount}
        numColumns={columnCount}
        columnWrapperStyle={isGrid ? styles.gridRow : undefined}
        windowSize={7}
        // react-native-web would also dismiss it when typing changes the scroll offset.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        wide={isGrid}
        hasFloatingButton={canAddItems}
        query={query}
        renderRow={renderRow}
        onRefresh={refetchActiveQueries}
        header={
          <>
            {header}
            {!isGroupEmpty && (
              <ItemFilterBar
                groupId={groupId}
                isLoading={query.isPlaceholderData}
              />
            )}
          </>
        }
        empty={
          query.isPlaceholderData ? (
            <LoadingIndicator />
          ) : (
            <EmptyItemList groupId={groupId} canAddItems={canAddItems} />
          )
        }
      />
      {canAddItems && (
        <FloatingButton
          label={t('items.list.addItem')}
          aboveTabBar={!isGrid}
          onPress={() => navigation.navigate('ItemEditor', {groupId})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gridRow: {marginHorizontal: -spacing.xs},
  gridCell: {paddingHorizontal: spacing.xs},
});
