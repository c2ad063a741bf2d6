import type {ItemSummary} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useItemList} from '../../hooks/useItems';
import {spacing} from '../../theme';
import {PagedList} from '../common/PagedList';
import {Text} from '../common/Text';
import {ItemRow} from './ItemRow';
import {ItemSearchField} from './ItemSearchField';

const THUMBNAIL_SIZE = 44;

interface ItemPickerProps {
  groupId: string;
  selectedIds: string[];
  /** Also called for an item that is already selected. */
  onSelect: (item: ItemSummary) => void;
}

/** A searchable list that scrolls by itself, so its parent must not scroll. */
export function ItemPicker({
  groupId,
  selectedIds,
  onSelect,
}: ItemPickerProps): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useItemList(groupId, {searchText, sort: 'name'});
  return (
    <View style={styles.picker}>
      <ItemSearchField
        value={searchText}
        onChange={setSearchText}
        isLoading={query.isPlaceholderData}
      />
      <PagedList
        query={query}
        extraData={selectedIds}
        contentContainerStyle={styles.rows}
        renderRow={item => (
          <ItemRow
            item={item}
            selected={selectedIds.includes(item.id)}
            thumbnailSize={THUMBNAIL_SIZE}
            onPress={onSelect}
          />
        )}
        empty={
          <Text color="secondaryText" centered>
            {t(searchText ? 'common.noMatches' : 'items.list.emptyTitle')}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field in position while the results change.
  picker: {height: 480, flexGrow: 1, flexShrink: 1, gap: spacing.md},
  rows: {paddingTop: 0, paddingBottom: 0, paddingLeft: 0, paddingRight: 0},
});
