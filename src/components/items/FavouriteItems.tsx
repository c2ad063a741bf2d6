import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFavouriteItems} from '../../hooks/useItems';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {EmptyState} from '../common/EmptyState';
import {PagedList} from '../common/PagedList';
import {ItemRow} from './ItemRow';

export function FavouriteItems(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useFavouriteItems();
  return (
    <PagedList
      query={query}
      renderRow={item => (
        <ItemRow
          item={item}
          onPress={() =>
            navigation.navigate('ItemDetail', {
              itemId: item.id,
              groupId: item.groupId,
            })
          }
        />
      )}
      empty={
        <EmptyState
          icon="favorite-border"
          title={t('items.favourites.emptyTitle')}
          message={t('items.favourites.emptyMessage')}
        />
      }
    />
  );
}
