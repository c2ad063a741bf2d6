import {normalizeHashtag, type Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CLEARED_FILTERS,
  useItemFilters,
  type ItemFilters,
} from '../../../hooks/useItemFilters';
import {openHome} from '../../../navigation/navigationRef';
import {layoutStyles, spacing} from '../../../theme';
import {Chip} from '../../common/Chip';

const BOOK_TAGS = [
  {field: 'author', icon: 'person'},
  {field: 'publisher', icon: 'business'},
] as const;

/** Each tag searches the tab of groupId. Without groupId they are plain text. */
export function ItemTags({
  item,
  groupId,
}: {
  item: Item;
  groupId?: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {updateFilters} = useItemFilters(groupId ?? item.ownerGroupId);

  function createSearchHandler(
    filters: Partial<ItemFilters>,
  ): (() => void) | undefined {
    if (groupId === undefined) {
      return undefined;
    }
    return () => {
      updateFilters({...CLEARED_FILTERS, ...filters});
      openHome(groupId);
    };
  }

  if (!item.author && !item.publisher && item.hashtags.length === 0) {
    return null;
  }
  return (
    <View style={[layoutStyles.wrappingRow, !groupId && styles.staticTags]}>
      {BOOK_TAGS.map(({field, icon}) => {
        const value = item[field];
        return value ? (
          <Chip
            key={field}
            icon={icon}
            title={value}
            label={t('common.labelledValue', {
              label: t(`items.fields.${field}`),
              value,
            })}
            onPress={createSearchHandler({searchText: value})}
          />
        ) : null;
      })}
      {item.hashtags.map(hashtag => (
        <Chip
          key={hashtag}
          title={`#${hashtag}`}
          onPress={createSearchHandler({hashtags: [normalizeHashtag(hashtag)]})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({staticTags: {rowGap: spacing.sm}});
