import {hasPermission, type Group, type Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {layoutStyles} from '../../../theme';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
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
  const navigation = useAppNavigation();
  const isListed = item.archivedAt === null;
  const adminParams = {
    itemId: item.id,
    groupId: item.canEdit || !group ? item.ownerGroupId : group.id,
  };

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
        <View style={layoutStyles.wrappingRow}>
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
      {(item.canEdit ||
        (isListed && hasPermission(group?.role, 'manageItems'))) && (
        <ButtonRow>
          {item.canEdit && (
            <Button
              variant="outlined"
              compact
              icon="edit"
              title={t('common.edit')}
              onPress={() => navigation.navigate('ItemEditor', adminParams)}
            />
          )}
          {isListed && (
            <Button
              variant="outlined"
              compact
              icon="qr-code"
              title={t('items.detail.printQr')}
              onPress={() => navigation.navigate('PrintLabels', adminParams)}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
