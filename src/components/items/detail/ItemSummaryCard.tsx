import {hasPermission, type Group, type Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layoutStyles} from '../../../theme';
import {Callout} from '../../common/Callout';
import {Card} from '../../common/Card';
import {Text} from '../../common/Text';
import {AvailabilityBadge} from '../AvailabilityBadge';
import {ItemPrice} from '../ItemPrice';
import {RestoreItemButton} from '../RestoreItemButton';
import {ItemPhoto} from './ItemPhoto';
import {LikeButton} from './LikeButton';

interface ItemSummaryCardProps {
  item: Item;
  /** Undefined for a non-member. */
  group: Group | undefined;
}

export function ItemSummaryCard({
  item,
  group,
}: ItemSummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const isListed = item.archivedAt === null;

  return (
    <Card>
      {item.photoUrl ? <ItemPhoto url={item.photoUrl} /> : null}
      <View style={layoutStyles.row}>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          selectable
          style={layoutStyles.fill}>
          {item.name}
        </Text>
        {isListed && hasPermission(group?.role, 'like') && (
          <LikeButton item={item} />
        )}
      </View>
      {isListed ? (
        <View style={[layoutStyles.wrappingRow, layoutStyles.compactColumn]}>
          <AvailabilityBadge item={item} />
          <ItemPrice item={item} />
        </View>
      ) : (
        <Callout
          tone="warning"
          icon="archive"
          message={t('items.errors.item_archived')}
          action={item.canEdit && <RestoreItemButton item={item} />}
        />
      )}
    </Card>
  );
}
