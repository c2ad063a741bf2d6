import {ITEM_SORTS} from '@lendcrate/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFolders} from '../../hooks/useFolders';
import {useItemFilters} from '../../hooks/useItemFilters';
import {layoutStyles, spacing, useIsWideLayout} from '../../theme';
import {Chip} from '../common/Chip';
import {ChipStrip} from '../common/ChipStrip';
import {SelectChip} from '../common/SelectChip';
import {buildFolderOptions} from './folders/folderOptions';
import {HashtagFilter} from './HashtagFilter';
import {ItemSearchField} from './ItemSearchField';

export function ItemFilterBar({
  groupId,
  isLoading,
}: {
  groupId: string;
  isLoading: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const isWideLayout = useIsWideLayout();
  const {filters, updateFilters} = useItemFilters(groupId);
  const {data: folders} = useFolders(groupId);
  const isFolderDeleted =
    filters.folderId !== null &&
    folders?.every(({id}) => id !== filters.folderId);

  useEffect(() => {
    if (isFolderDeleted) {
      updateFilters({folderId: null});
    }
  }, [isFolderDeleted, updateFilters]);

  return (
    <View>
      <View style={isWideLayout ? styles.wideBar : layoutStyles.compactColumn}>
        <View style={isWideLayout && styles.wideSearchField}>
          <ItemSearchField
            value={filters.searchText}
            isLoading={isLoading}
            onChange={searchText => updateFilters({searchText})}
          />
        </View>
        <View style={layoutStyles.shrink}>
          <ChipStrip>
            <Chip
              title={t('items.list.availableNow')}
              selected={filters.isAvailableOnly}
              onPress={() =>
                updateFilters({isAvailableOnly: !filters.isAvailableOnly})
              }
            />
            <SelectChip
              label={t('items.list.sort')}
              icon="sort"
              options={ITEM_SORTS.map(sort => ({
                value: sort,
                label: t(`items.list.sorts.${sort}`),
              }))}
              value={filters.sort}
              onChange={sort => updateFilters({sort})}
            />
            {folders && folders.length > 0 && (
              <SelectChip
                label={t('items.fields.folder')}
                icon={filters.folderId ? 'folder' : 'folder-open'}
                options={buildFolderOptions(
                  folders,
                  t('items.list.allFolders'),
                )}
                value={filters.folderId}
                onChange={folderId => updateFilters({folderId})}
              />
            )}
          </ChipStrip>
        </View>
      </View>
      <HashtagFilter
        groupId={groupId}
        selectedHashtags={filters.hashtags}
        onChange={hashtags => updateFilters({hashtags})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wideBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  wideSearchField: {flex: 1, minWidth: 220},
});
