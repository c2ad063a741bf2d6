import {hasPermission, type Group, type Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {layoutStyles} from '../../../theme';
import {Pill} from '../../common/Pill';

interface ItemAdminActionsProps {
  item: Item;
  /** Undefined for a non-member. */
  group: Group | undefined;
}

/** An admin of the owner group edits the item; an admin of any group that lists it prints its label and reads its loans. */
export function ItemAdminActions({
  item,
  group,
}: ItemAdminActionsProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canPrint =
    item.archivedAt === null &&
    (item.canEdit || hasPermission(group?.role, 'manageItems'));
  const params = {
    itemId: item.id,
    groupId: item.canEdit || !group ? item.ownerGroupId : group.id,
  };

  if (!item.canEdit && !canPrint) {
    return null;
  }
  return (
    <View style={layoutStyles.wrappingRow}>
      {item.canEdit && (
        <Pill
          icon="edit"
          title={t('common.edit')}
          onPress={() => navigation.navigate('ItemEditor', params)}
        />
      )}
      {canPrint && (
        <Pill
          icon="qr-code"
          title={t('items.detail.printQr')}
          onPress={() => navigation.navigate('PrintLabels', params)}
        />
      )}
      <Pill
        icon="history"
        title={t('items.detail.loanHistory')}
        onPress={() => navigation.navigate('GroupLoans', params)}
      />
    </View>
  );
}
