import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CLEARED_FILTERS,
  hasActiveFilters,
  useItemFilters,
} from '../../hooks/useItemFilters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

export function EmptyItemList({
  groupId,
  canAddItems,
}: {
  groupId: string;
  canAddItems: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {filters, updateFilters} = useItemFilters(groupId);

  if (hasActiveFilters(filters)) {
    return (
      <EmptyState
        icon="search-off"
        title={t('items.list.noMatchesTitle')}
        message={t('items.list.noMatchesMessage')}
        action={{
          title: t('items.list.clearFilters'),
          variant: 'outlined',
          onPress: () => updateFilters(CLEARED_FILTERS),
        }}
      />
    );
  }
  if (!canAddItems) {
    return (
      <EmptyState
        icon="inventory-2"
        title={t('items.list.emptyTitle')}
        message={t('items.list.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="inventory-2"
      title={t('items.list.emptyTitle')}
      message={t('items.list.emptyAdminMessage')}
      action={{
        title: t('items.list.addFirstItem'),
        onPress: () => navigation.navigate('ItemEditor', {groupId}),
      }}>
      <Button
        variant="text"
        title={t('items.list.importSpreadsheet')}
        onPress={() => navigation.navigate('ImportExport', {groupId})}
      />
    </EmptyState>
  );
}
