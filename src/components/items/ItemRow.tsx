import type {ItemSummary} from '@lendcrate/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Thumbnail} from '../common/Thumbnail';
import {Touchable} from '../common/Touchable';
import {AvailabilityBadge} from './AvailabilityBadge';
import {ItemPrice} from './ItemPrice';

interface ItemRowProps {
  item: ItemSummary;
  onPress: (item: ItemSummary) => void;
  /** When defined, the role is checkbox instead of button. */
  selected?: boolean;
  thumbnailSize?: number;
}

function ItemRowContent({
  item,
  onPress,
  selected,
  thumbnailSize,
}: ItemRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSelectable = selected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() => onPress(item)}
      style={[
        styles.row,
        isSelectable && styles.selectable,
        selected && styles.selected,
      ]}>
      <Thumbnail
        url={item.thumbnailUrl}
        icon={item.author ? 'menu-book' : undefined}
        size={thumbnailSize}
      />
      <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
        <View>
          <Text variant="label" numberOfLines={2}>
            {item.name}
          </Text>
          {item.author ? (
            <Text variant="caption" numberOfLines={1}>
              {item.author}
            </Text>
          ) : null}
        </View>
        <View style={[layoutStyles.wrappingRow, styles.figures]}>
          <AvailabilityBadge item={item} />
          <ItemPrice item={item} />
        </View>
      </View>
      {isSelectable && (
        <Icon
          name={selected ? 'check-circle' : 'radio-button-unchecked'}
          color={selected ? 'primary' : 'secondaryText'}
        />
      )}
      {!isSelectable && item.likeCount > 0 && (
        <View
          role="img"
          aria-label={t('items.likeCount', {count: item.likeCount})}
          style={styles.likeCount}>
          <Icon name="favorite-border" size={16} color="secondaryText" />
          <Text variant="caption">{item.likeCount}</Text>
        </View>
      )}
    </Touchable>
  );
}

// Typing in the search field renders the list again.
export const ItemRow = memo(ItemRowContent);

const useStyles = createThemedStyles(colors => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  selectable: {borderWidth: 1, borderColor: colors.divider},
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  figures: {rowGap: spacing.xs},
  likeCount: {alignItems: 'center'},
}));
